import { AppState } from 'react-native';
import type { AppLifecycle } from '../core/runtime/services';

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
