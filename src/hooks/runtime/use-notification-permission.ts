import { useEffect, useState } from 'react';
import { useServices } from './use-services';

interface NotificationPermission {
  /** Null until the device has answered. */
  isGranted: boolean | null;
  requestPermission: () => Promise<void>;
}

/** It is read again on each return to the foreground, because the user can change it in the system Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notificationScheduler, appLifecycle } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    async function readPermission(): Promise<void> {
      setIsGranted((await notificationScheduler.getPermissionStatus()) === 'granted');
    }
    void readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [notificationScheduler, appLifecycle]);
  return { isGranted, requestPermission: async () => setIsGranted(await notificationScheduler.requestPermission()) };
}
