import { useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeSetupRejection } from '../../core/imports/sources/bank/describe-last-sync';
import { setUpSimpleFin } from '../../core/imports/sources/bank/set-up-simplefin';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { TextField } from '../../ui/controls/text-field';
import { Text } from '../../ui/elements/text';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { useTranslator } from '../../ui/use-translator';

interface SetupTokenSheetProps {
  onConnected: () => void;
  onClose: () => void;
}

export function SetupTokenSheet({ onConnected, onClose }: SetupTokenSheetProps): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { bankSyncClient } = useServices();
  const [token, setToken] = useState('');
  const { cancelForm } = useForm(token !== '', onClose);
  const setup = useExclusiveMutation({
    mutationFn: async () => setUpSimpleFin(bankSyncClient, await getBankSyncServer(runtime, session), token),
    onSuccess(result) {
      if (result.isOk) {
        onClose();
        onConnected();
      }
    },
  });

  const rejectionText = setup.data?.isOk === false ? describeSetupRejection(t, setup.data.rejection) : null;

  return (
    <Sheet title={t('SimpleFIN')} onClose={cancelForm}>
      <ScrollScreen>
        <Text variant="secondary" color="textSecondary">
          {t(
            'Create a setup token on the SimpleFIN Bridge website and paste it here. Your server keeps the connection, not this phone.',
          )}
        </Text>
        <TextField
          label={t('Setup token')}
          value={token}
          onChangeText={setToken}
          error={setup.error ? describeError(t, setup.error) : rejectionText}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </ScrollScreen>
      <SavePanel
        label={t('Connect')}
        isDisabled={token.trim() === ''}
        isLoading={setup.isPending}
        onSave={setup.mutate}
      />
    </Sheet>
  );
}
