import { removeInvocation } from '../../device';
import type { NativeHost } from '../../native-host';

export function installNotificationCapture(host: NativeHost): void {
  let allowedPackageNames: string[] = [];
  const members = {
    hasAccess: async () => false,
    listApps: async () => [],
    listAllowedPackageNames: async () => allowedPackageNames,
    setAllowedPackageNames: async (packageNames: string[]) => void (allowedPackageNames = packageNames),
    listCaptures: async () => host.device.invocations.map((invocation) => JSON.stringify(invocation)),
    removeCapture: async (captureId: string) => removeInvocation(host.device, captureId),
  };
  host.defineExpoModule('NotificationCapture', members, 'android');
}
