import { useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { setUpSimpleFin } from '../../core/imports/sources/bank/set-up-simplefin';
import { getBankSyncServer } from '../../core/runtime/background/sync-banks';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { useSheetCancellation } from '../../hooks/input/use-sheet-cancellation';
import { Button } from '../../ui/controls/button';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { Text } from '../../ui/elements/text';
import { TextField } from '../../ui/controls/text-field';

interface SetupTokenSheetProps {
  onConnected: () => void;
  onClose: () => void;
}

export function SetupTokenSheet({ onConnected, onClose }: SetupTokenSheetProps): ReactElement {
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { bankSyncClient } = useServices();
  const [token, setToken] = useState('');
  const cancelSetup = useSheetCancellation(token !== '', onClose);
  const setup = useExclusiveMutation({
    mutationFn: async () => setUpSimpleFin(bankSyncClient, await getBankSyncServer(runtime, session), token),
    onSuccess(rejectionText) {
      if (rejectionText === null) {
        onClose();
        onConnected();
      }
    },
  });

  return (
    <Sheet title="SimpleFIN" onClose={cancelSetup}>
      <ScrollScreen>
        <Text variant="secondary" color="textSecondary">
          Create a setup token on the SimpleFIN Bridge website and paste it here. Your server keeps the connection, not
          this phone.
        </Text>
        <TextField
          label="Setup token"
          value={token}
          onChangeText={setToken}
          error={setup.error ? describeError(setup.error) : setup.data}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <Button label="Connect" isDisabled={token.trim() === ''} isLoading={setup.isPending} onPress={setup.mutate} />
      </ScrollScreen>
    </Sheet>
  );
}
