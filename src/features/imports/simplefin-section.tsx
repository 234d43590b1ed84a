import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { LinkBankAccountSheet } from './link-bank-account-sheet';
import { SetupTokenSheet } from './setup-token-sheet';

interface SimpleFinSectionProps {
  onConnected: () => void;
  onLinked: (accountId: string) => void;
}

export function SimpleFinSection({ onConnected, onLinked }: SimpleFinSectionProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { bankSyncClient } = useServices();
  const confirmAction = useConfirmAction();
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
    const isConfirmed = await confirmAction({
      title: t('Disconnect SimpleFIN?'),
      message: t(
        'This ends the connection for every device and can’t be undone. Your accounts stay linked, and sync again with a new setup token.',
      ),
      confirmLabel: t('Disconnect'),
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
      <Section title={t('SimpleFIN')} footer={t('Accounts that you link to another provider in Actual sync here too.')}>
        {isPending && <ListRow title={t('Checking your server…')} titleColor="textSecondary" />}
        {error && (
          <Banner
            tone="warning"
            icon={ICONS.warning}
            message={describeError(t, error)}
            action={{ label: t('Retry'), onPress: refetch }}
          />
        )}
        {disconnection.error && (
          <Banner tone="negative" icon={ICONS.error} message={describeError(t, disconnection.error)} />
        )}
        {(connection === 'own' || connection === 'shared') && (
          <ListRow title={t('Link Account')} icon={ICONS.add} onPress={() => setOpenSheet('link')} />
        )}
        {(connection === 'none' || connection === 'shared') && (
          <ListRow
            title={t('Enter Setup Token')}
            subtitle={connection === 'shared' ? t('This budget uses your server’s shared connection.') : undefined}
            icon={{ ios: 'key', material: 'key' }}
            onPress={() => setOpenSheet('token')}
          />
        )}
        {connection === 'own' && (
          <ListRow
            title={t('Disconnect')}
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
