import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../core/errors/describe-error';
import { getBankSyncServer } from '../../core/runtime/sync-banks';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../../ui/banner';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { LinkBankAccountSheet } from './link-bank-account-sheet';
import { SetupTokenSheet } from './setup-token-sheet';

interface SimpleFinSectionProps {
  onConnected: () => void;
  onLinked: (accountId: string) => void;
}

export function SimpleFinSection({ onConnected, onLinked }: SimpleFinSectionProps): ReactElement {
  const runtime = useRuntime();
  const session = useBudgetSession();
  const [openSheet, setOpenSheet] = useState<'token' | 'link' | null>(null);
  const {
    data: isConfigured,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['isSimpleFinConfigured', session.localBudget.directory],
    queryFn: async () =>
      runtime.services.bankSyncClient.isSimpleFinConfigured(await getBankSyncServer(runtime, session)),
  });
  const closeSheet = (): void => setOpenSheet(null);

  function handleConnection(): void {
    void refetch();
    onConnected();
  }

  return (
    <>
      <Section title="SimpleFIN" footer="Accounts that you link to another provider in Actual sync here too.">
        {isPending && <ListRow title="Checking your server…" titleColor="textSecondary" />}
        {error && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={describeError(error)}
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {isConfigured && <ListRow title="Link Account" icon={ICONS.add} onPress={() => setOpenSheet('link')} />}
        {isConfigured !== undefined && (
          <ListRow
            title={isConfigured ? 'Replace Setup Token' : 'Enter Setup Token'}
            icon={{ ios: 'key', material: 'key' }}
            onPress={() => setOpenSheet('token')}
          />
        )}
      </Section>
      {openSheet === 'token' && (
        <SetupTokenSheet isReplacing={isConfigured === true} onConnected={handleConnection} onClose={closeSheet} />
      )}
      {openSheet === 'link' && <LinkBankAccountSheet onLinked={onLinked} onClose={closeSheet} />}
    </>
  );
}
