import { useEffect } from 'react';
import { useServices } from './use-services';

/** Prevents the screen lock while `isEnabled`. The system suspends a locked app, which would interrupt a download. */
export function useKeepScreenOn(isEnabled: boolean): void {
  const { keepScreenOn } = useServices();
  useEffect(() => (isEnabled ? keepScreenOn() : undefined), [isEnabled, keepScreenOn]);
}
