import { createContext } from 'react';
import type { AppLock } from '../../core/runtime/auth/app-lock';
import { useRequiredContext } from '../../hooks/runtime/use-required-context';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
