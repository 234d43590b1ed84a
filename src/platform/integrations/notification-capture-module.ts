import { requireOptionalNativeModule } from 'expo';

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
