import { createNoOps, type NativeHost } from '../../native-host';

/** Defines the modules behind `AccessibilityInfo`, with the screen reader off. */
export function installAccessibilityInfo(host: NativeHost): void {
  const reportDisabled = (onSuccess: (isEnabled: boolean) => void): void => onSuccess(false);
  const members = createNoOps('announceForAccessibility');
  const androidMembers = {
    ...members,
    isTouchExplorationEnabled: reportDisabled,
    getRecommendedTimeoutMillis: (timeoutMs: number, onSuccess: (timeoutMs: number) => void) => onSuccess(timeoutMs),
  };
  host.defineTurboModule('AccessibilityManager', { ...members, getCurrentVoiceOverState: reportDisabled }, 'ios');
  host.defineTurboModule('AccessibilityInfo', androidMembers, 'android');
}
