import { CrashScreen } from '../../../../features/support/crash-screen';

export { TabStack as default } from '../../../../ui/navigation/tab-stack';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { anchor: 'index' };
