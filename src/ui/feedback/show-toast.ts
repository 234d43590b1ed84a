import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

/** Shows `message` in a toast, and announces it because iOS has no live regions. */
export function showToast(message: string): void {
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  toast.error(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  toast.dismiss();
}
