import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

/** Also announces `message`, because iOS has no live regions. */
export function showToast(message: string): void {
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  toast.error(message);
  AccessibilityInfo.announceForAccessibility(message);
}
