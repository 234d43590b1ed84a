import { useEffect, useState } from 'react';
import { useTranslator } from '../../ui/use-translator';
import { useServices } from './use-services';

interface NotificationPermission {
  /** Null until the first read has finished. */
  isGranted: boolean | null;
  requestPermission: () => Promise<void>;
}

/** Returns the permission, and reads it again in the foreground, because it can change in the system Settings. */
export function useNotificationPermission(): NotificationPermission {
  const t = useTranslator();
  const { notificationScheduler, appLifecycle } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    async function readPermission(): Promise<void> {
      setIsGranted((await notificationScheduler.getPermissionStatus()) === 'granted');
    }
    void readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [notificationScheduler, appLifecycle]);
  return { isGranted, requestPermission: async () => setIsGranted(await notificationScheduler.requestPermission(t)) };
}
