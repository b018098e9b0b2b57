import type { Database } from '@/database/database';
import type { Subscribe } from '@/lib/emitter';
import type { Clock } from '@/services/clock';
import type { Localization } from '@/services/localization';
import type { Network } from '@/services/network';
import type { Notifier } from '@/services/notifier';
import type { PhotoPicker } from '@/services/photoPicker';
import type { Services } from '@/services/services';

import type { DevSettingsStore } from './devSettings';
import { DAY_MS } from './fakes/FakeClock';
import { toDeviceLocale } from './fakes/FakeLocalization';

// Each function wraps a service so that it follows the dev menu's settings.

export function subscribeToBoth<Event>(
  first: Subscribe<Event>,
  second: Subscribe<Event>,
): Subscribe<Event> {
  return (listener) => {
    const unsubscribeFirst = first(listener);
    const unsubscribeSecond = second(listener);
    return () => {
      unsubscribeFirst();
      unsubscribeSecond();
    };
  };
}

export function overrideClock(clock: Clock, store: DevSettingsStore): Clock {
  return {
    getNowMs: () => clock.getNowMs() + store.getSettings().clockOffsetDays * DAY_MS,
    getTimeZone: clock.getTimeZone,
    subscribe: subscribeToBoth(clock.subscribe, store.subscribe),
  };
}

export function overrideNetwork(network: Network, store: DevSettingsStore): Network {
  return {
    isOnline: () => !store.getSettings().isOffline && network.isOnline(),
    subscribe: subscribeToBoth(network.subscribe, store.subscribe),
  };
}

export function overrideLocalization(
  localization: Localization,
  store: DevSettingsStore,
): Localization {
  return {
    getLocales() {
      const { localeTag } = store.getSettings();
      return localeTag ? [toDeviceLocale(localeTag)] : localization.getLocales();
    },
    subscribe: subscribeToBoth(localization.subscribe, store.subscribe),
  };
}

export function overridePhotoPicker(
  photoPicker: PhotoPicker,
  store: DevSettingsStore,
): PhotoPicker {
  return {
    ...photoPicker,
    takePhoto: async () =>
      store.getSettings().isCameraDenied ? { status: 'denied' } : photoPicker.takePhoto(),
  };
}

function overrideDatabase(database: Database, store: DevSettingsStore): Database {
  const runTransaction = database.transaction.bind(database);
  database.transaction = (callback, config) => {
    if (store.getSettings().shouldSavesFail) throw new Error('Simulated failure of a transaction');
    return runTransaction(callback, config);
  };
  return database;
}

export function overrideOpenDatabase(
  openDatabase: Services['openDatabase'],
  store: DevSettingsStore,
): Services['openDatabase'] {
  let shouldFail = store.getSettings().shouldNextLaunchFail;
  if (shouldFail) store.updateSettings({ shouldNextLaunchFail: false });
  return () => {
    if (!shouldFail) return overrideDatabase(openDatabase(), store);
    shouldFail = false;
    throw new Error('Simulated failure to open the database');
  };
}

export function overrideNotifier(notifier: Notifier, store: DevSettingsStore): Notifier {
  const isDenied = (): boolean => store.getSettings().areNotificationsDenied;
  return {
    ...notifier,
    permission: async () => (isDenied() ? 'denied' : notifier.permission()),
    requestPermission: async () => (isDenied() ? 'denied' : notifier.requestPermission()),
  };
}
