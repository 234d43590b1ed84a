import type { NativeHost } from '../../native-host';

/** Defines the modules behind `Share`. The user completes the share sheet. */
export function installShare(host: NativeHost): void {
  const showShareActionSheetWithOptions = (
    _options: object,
    _onError: unknown,
    onSuccess: (isShared: boolean) => void,
  ): void => onSuccess(true);
  host.defineTurboModule('ActionSheetManager', { showShareActionSheetWithOptions }, 'ios');
  host.defineTurboModule('ShareModule', { share: async () => ({ action: 'sharedAction' }) }, 'android');
}
