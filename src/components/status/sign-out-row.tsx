import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { describeSignOutLoss } from '../../core/runtime/lifecycle/describe-unsent-change-loss';
import { recordError } from '../../core/runtime/logging/error-log';
import { signOut } from '../../core/runtime/lifecycle/sign-out';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { ListRow } from '../../ui/lists/list-row';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';

export function SignOutRow(): ReactElement {
  const runtime = useRuntime();
  const { confirmAction } = useServices().controls;
  const { mutate } = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeSignOutLoss(runtime);
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: `This removes every budget from this phone, and erases the backups in the app too. ${warning}`,
        confirmLabel: 'Sign Out',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const { isTokenRevoked } = await signOut(runtime);
      if (!isTokenRevoked) {
        showToast('Signed out on this phone. The server didn’t confirm that it ended the session.');
      }
    },
    onError(error) {
      recordError(runtime, 'Sign-out', error);
      showErrorToast(describeError(error));
    },
  });
  return (
    <ListRow
      title="Sign Out"
      titleColor="negative"
      icon={{ ios: 'rectangle.portrait.and.arrow.right', material: 'logout' }}
      accessory={null}
      onPress={mutate}
    />
  );
}
