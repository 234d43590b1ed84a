import { Alert } from 'react-native';
import type { ConfirmationDialog } from '../../ui/controls/controls';
import { recordSystemTap } from '../../ui/controls/use-tap-filter';

/** Shows a system alert, and resolves with whether the user pressed the button `confirmLabel`. */
export function confirmWithAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmationDialog): Promise<boolean> {
  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      recordSystemTap();
      resolve(isConfirmed);
    }

    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => closeDialog(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => closeDialog(true) },
      ],
      { cancelable: true, onDismiss: () => closeDialog(false) },
    );
  });
}
