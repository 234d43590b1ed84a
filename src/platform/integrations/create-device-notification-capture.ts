import { Linking } from 'react-native';
import { installedAppSchema, type NotificationCapture } from '../../core/integrations/shortcuts/notification-capture';
import { requireOptionalNativeModule } from 'expo';

export function createDeviceNotificationCapture(): NotificationCapture | null {
  const nativeModule = findNotificationCaptureModule();
  return (
    nativeModule && {
      hasAccess: () => nativeModule.hasAccess(),
      openAccessSettings: () => Linking.sendIntent('android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS'),
      listApps: async () => installedAppSchema.array().assert(await nativeModule.listApps()),
      listAllowedPackageNames: () => nativeModule.listAllowedPackageNames(),
      setAllowedPackageNames: (packageNames) => nativeModule.setAllowedPackageNames(packageNames),
    }
  );
}

/** The native module in modules/notification-capture. */
export interface NotificationCaptureModule {
  hasAccess(): Promise<boolean>;
  listApps(): Promise<unknown>;
  listAllowedPackageNames(): Promise<string[]>;
  setAllowedPackageNames(packageNames: string[]): Promise<void>;
  /** Each capture is the JSON text of an `Invocation`. The order is undefined. */
  listCaptures(): Promise<string[]>;
  removeCapture(captureId: string): Promise<void>;
}

export function findNotificationCaptureModule(): NotificationCaptureModule | null {
  return requireOptionalNativeModule<NotificationCaptureModule>('NotificationCapture');
}
