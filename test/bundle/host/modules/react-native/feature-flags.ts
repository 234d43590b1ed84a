import { readFileSync } from 'node:fs';
import type { NativeHost } from '../../native-host';

const DEFAULTS_PATH = 'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h';

/** Defines React Native's feature flags with the default values in its C++ source. */
export function installFeatureFlags(host: NativeHost): void {
  const matches = readFileSync(DEFAULTS_PATH, 'utf8').matchAll(/bool (\w+)\(\) override \{\s+return (true|false);/g);
  const getters = [...matches].map(([, name, value]) => [name, () => value === 'true']);
  host.defineTurboModule('NativeReactNativeFeatureFlagsCxx', Object.fromEntries(getters));
}
