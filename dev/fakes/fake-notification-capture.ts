import type { InstalledApp, NotificationCapture } from '../../src/core/integrations/shortcuts/notification-capture';

const INSTALLED_APPS = [
  { packageName: 'com.google.android.apps.messaging', name: 'Messages' },
  { packageName: 'com.google.android.apps.walletnfcrel', name: 'Google Wallet' },
  { packageName: 'com.google.android.gms', name: 'Google Play services' },
  { packageName: 'com.example.bank', name: 'Example Bank' },
];

/** The user grants access when the settings open. */
export class FakeNotificationCapture implements NotificationCapture {
  private isAccessGranted = false;
  private allowedPackageNames: string[] = [];

  async hasAccess(): Promise<boolean> {
    return this.isAccessGranted;
  }

  async openAccessSettings(): Promise<void> {
    this.isAccessGranted = true;
  }

  async listApps(): Promise<InstalledApp[]> {
    return INSTALLED_APPS;
  }

  async listAllowedPackageNames(): Promise<string[]> {
    return this.allowedPackageNames;
  }

  async setAllowedPackageNames(packageNames: string[]): Promise<void> {
    this.allowedPackageNames = packageNames;
  }
}
