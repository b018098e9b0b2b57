import { createEmitter } from '@/lib/emitter';
import { createDeviceAppLifecycle } from '@/services/device/appLifecycle';
import { createDeviceClock } from '@/services/device/clock';
import { createDeviceCrypto } from '@/services/device/crypto';
import { getApiUrl } from '@/services/device/apiUrl';
import type { Network } from '@/services/network';
import type { Services } from '@/services/services';
import type { TokenStore } from '@/services/tokenStore';

import { BrowserDateInput } from './browser/BrowserDateInput';
import { BrowserFileStore } from './browser/BrowserFileStore';
import { loadBrowserDatabase } from './browser/database';
import { createBrowserImageEncoder } from './browser/imageEncoder';
import { preparePage } from './browser/page';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './browser/pickers';
import {
  createBrowserPrinter,
  createBrowserShareSheet,
  createBrowserViewCapture,
} from './browser/sharing';
import { addDevControls, type DevEnvironment } from './devEnvironment';
import { createDevSettingsStore } from './devSettings';
import { FakeLocalization, toDeviceLocale } from './fakes/FakeLocalization';
import { FakeNetwork } from './fakes/FakeNetwork';
import { FakeNotifier } from './fakes/FakeNotifier';
import { overrideClock } from './serviceOverrides';

const TOKEN_KEY = 'vitrine.token';

const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

function createBrowserNetwork(): Network {
  const network = new FakeNetwork();
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const fileStore = new BrowserFileStore();
  const [database] = await Promise.all([loadBrowserDatabase(), fileStore.loadMedia()]);
  const settingsStore = createDevSettingsStore(localStorage);
  const clock = createDeviceClock();
  const fakeNotifier = new FakeNotifier(overrideClock(clock, settingsStore));
  if (settingsStore.getSettings().isNotificationPromptPending)
    fakeNotifier.currentPermission = 'undetermined';

  const services: Services = {
    apiUrl: settingsStore.getSettings().apiUrl ?? getApiUrl(),
    openDatabase: () => database,
    appLifecycle: createDeviceAppLifecycle(),
    clock,
    crypto: createDeviceCrypto(),
    datePicker: { DateInput: BrowserDateInput },
    documentPicker: createBrowserDocumentPicker(fileStore),
    fileStore,
    haptics: { playFeedback: () => undefined },
    identityProviders: [],
    imageEncoder: createBrowserImageEncoder(fileStore),
    incomingShares: createEmitter(),
    localization: new FakeLocalization(navigator.languages.map(toDeviceLocale)),
    network: createBrowserNetwork(),
    notifier: fakeNotifier,
    photoPicker: createBrowserPhotoPicker(fileStore),
    printer: createBrowserPrinter(fileStore),
    shareSheet: createBrowserShareSheet(fileStore),
    systemSettings: {
      // Stands for the user allowing both permissions in Settings and returning.
      openAppSettings: () =>
        settingsStore.updateSettings({ isCameraDenied: false, areNotificationsDenied: false }),
    },
    tokenStore: browserTokenStore,
    viewCapture: createBrowserViewCapture(fileStore),
    widget: { showSnapshot: async () => undefined },
  };
  const environment = addDevControls(services, settingsStore);
  preparePage(environment.services.localization, settingsStore);
  return { ...environment, fakeNotifier };
}
