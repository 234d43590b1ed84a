// This import must come first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { AppProviders } from './components/app-shell/app-providers';
import { recordRuntimeErrors } from './core/runtime/logging/record-runtime-errors';
import { createRuntime } from './core/runtime/runtime';
import { startIntegrations } from './core/runtime/background/start-integrations';
import { startRuntime } from './core/runtime/lifecycle/start-runtime';
import type { Services } from './hooks/runtime/use-services';

export function startApp(services: Services, routes = require.context('./app')): void {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services);
  recordRuntimeErrors(runtime);
  startIntegrations(runtime);
  void startRuntime(runtime);
  registerRootComponent(() => (
    <AppProviders services={services} runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
