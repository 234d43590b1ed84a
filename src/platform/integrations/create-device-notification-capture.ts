import { Linking } from 'react-native';
import { installedAppSchema, type NotificationCapture } from '../../core/integrations/shortcuts/notification-capture';
import { findNotificationCaptureModule } from './notification-capture-module';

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
