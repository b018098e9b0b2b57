import { getLocales } from 'expo-localization';

import { createEmitter } from '@/lib/emitter';

import type { Localization } from '../localization';
import { createDeviceAppLifecycle } from './appLifecycle';

export function createDeviceLocalization(): Localization {
  const changes = createEmitter();
  let locales = getLocales();

  // iOS restarts the app after a language change; Android does not.
  createDeviceAppLifecycle().subscribeToForeground(() => {
    const currentLocales = getLocales();
    if (JSON.stringify(currentLocales) === JSON.stringify(locales)) return;
    locales = currentLocales;
    changes.emit();
  });

  return { getLocales: () => locales, subscribe: changes.subscribe };
}
