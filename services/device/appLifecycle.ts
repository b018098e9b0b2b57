import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
