import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppLock } from '../../core/runtime/auth/app-lock';
import { useRequiredContext } from '../../hooks/runtime/use-required-context';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { ToastHost } from '../../ui/feedback/toast-host';
import { LockScreen } from './lock-screen';

const AppLockContext = createContext<AppLock | null>(null);

/**
 * Covers `children` with the lock screen while the app is locked. They stay mounted, so a form keeps its input and a
 * link's screen appears after the unlock. Without a mounted navigator, the router would open a link without the tabs
 * under it. Toasts are hosted here, because iOS would draw them above the lock screen.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const [appLock] = useState(() => new AppLock(runtime));
  const { isLocked } = useStore(appLock.state);
  useEffect(() => appLock.start(), [appLock]);
  return (
    <AppLockContext value={appLock}>
      {/* A collapsable view exists natively only while it is hidden, and creating it would reparent the navigator. */}
      <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked ? <LockScreen onUnlock={() => appLock.requestUnlock()} /> : <ToastHost />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
