import { Alert } from 'react-native';
import type { Confirmation } from '../../ui/controls/controls';
import { recordSystemTap } from '../../ui/controls/use-tap-filter';

export function confirmWithAlert({ title, message, confirmLabel, isDestructive }: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      recordSystemTap();
      resolve(isConfirmed);
    }

    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => closeDialog(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => closeDialog(true) },
      ],
      { cancelable: true, onDismiss: () => closeDialog(false) },
    );
  });
}
