import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { AppLifecycle, CoreServices } from '../../core/runtime/services';
import type { LocalNetworkPrompt } from '../../core/server/local-network-prompt';

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS also reports "inactive" for system prompts, while the app stays on screen.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const iosLocalNetworkPrompt: LocalNetworkPrompt = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'active'));
    return () => subscription.remove();
  },
};

export function createKeepScreenOn(): CoreServices['keepScreenOn'] {
  let tagCount = 0;
  return () => {
    // The screen stays on until every tag is deactivated.
    const tag = `screen-${++tagCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  };
}
