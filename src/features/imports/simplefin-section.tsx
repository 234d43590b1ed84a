import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { Banner } from '../../ui/feedback/banner';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { LinkBankAccountSheet } from './link-bank-account-sheet';
import { SetupTokenSheet } from './setup-token-sheet';

interface SimpleFinSectionProps {
  onConnected: () => void;
  onLinked: (accountId: string) => void;
}

export function SimpleFinSection({ onConnected, onLinked }: SimpleFinSectionProps): ReactElement {
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { bankSyncClient, controls } = useServices();
  const [openSheet, setOpenSheet] = useState<'token' | 'link' | null>(null);
  const {
    data: connection,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['simpleFinConnection', session.localBudget.directory],
    queryFn: async () => bankSyncClient.getSimpleFinConnection(await getBankSyncServer(runtime, session)),
  });
  const disconnection = useExclusiveMutation({ mutationFn: disconnectAfterConfirmation });
  const closeSheet = (): void => setOpenSheet(null);

  async function disconnectAfterConfirmation(): Promise<void> {
    const isConfirmed = await controls.confirmAction({
      title: 'Disconnect SimpleFIN?',
      message:
        'This ends the connection for every device and can’t be undone. Your accounts stay linked, and sync again with a new setup token.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) {
      await bankSyncClient.saveSimpleFinToken(await getBankSyncServer(runtime, session), null);
      await refetch();
    }
  }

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
        {disconnection.error && (
          <Banner tone="negative" icon={ICONS.error} message={describeError(disconnection.error)} />
        )}
        {(connection === 'own' || connection === 'shared') && (
          <ListRow title="Link Account" icon={ICONS.add} onPress={() => setOpenSheet('link')} />
        )}
        {(connection === 'none' || connection === 'shared') && (
          <ListRow
            title="Enter Setup Token"
            subtitle={connection === 'shared' ? 'This budget uses your server’s shared connection.' : undefined}
            icon={{ ios: 'key', material: 'key' }}
            onPress={() => setOpenSheet('token')}
          />
        )}
        {connection === 'own' && (
          <ListRow
            title="Disconnect"
            titleColor="negative"
            icon={{ ios: 'minus.circle', material: 'link_off' }}
            accessory={null}
            onPress={disconnection.mutate}
          />
        )}
      </Section>
      {openSheet === 'token' && <SetupTokenSheet onConnected={handleConnection} onClose={closeSheet} />}
      {openSheet === 'link' && <LinkBankAccountSheet onLinked={onLinked} onClose={closeSheet} />}
    </>
  );
}
