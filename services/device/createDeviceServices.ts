import type { Services } from '../services';
import { getApiUrl } from './apiUrl';
import { createDeviceAppLifecycle } from './appLifecycle';
import { createDeviceClock } from './clock';
import { createDeviceCrypto } from './crypto';
import { createDeviceDatabaseOpener } from './database';
import { createDeviceDatePicker } from './datePicker';
import { createDeviceDocumentPicker } from './documentPicker';
import { createDeviceFileStore } from './fileStore';
import { createDeviceHaptics } from './haptics';
import { createDeviceIdentityProviders } from './identityProviders';
import { createDeviceImageEncoder } from './imageEncoder';
import { createDeviceIncomingShares } from './incomingShares';
import { createDeviceLocalization } from './localization';
import { createDeviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { createDevicePhotoPicker } from './photoPicker';
import { createDevicePrinter } from './printer';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceSystemSettings } from './systemSettings';
import { createDeviceTokenStore } from './tokenStore';
import { createDeviceViewCapture } from './viewCapture';
import { createDeviceWidget } from './widget';

export function createDeviceServices(): Services {
  const fileStore = createDeviceFileStore();
  return {
    apiUrl: getApiUrl(),
    openDatabase: createDeviceDatabaseOpener(),
    appLifecycle: createDeviceAppLifecycle(),
    clock: createDeviceClock(),
    crypto: createDeviceCrypto(),
    datePicker: createDeviceDatePicker(),
    documentPicker: createDeviceDocumentPicker(),
    fileStore,
    haptics: createDeviceHaptics(),
    identityProviders: createDeviceIdentityProviders({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    imageEncoder: createDeviceImageEncoder(),
    incomingShares: createDeviceIncomingShares(),
    localization: createDeviceLocalization(),
    network: createDeviceNetwork(),
    notifier: createDeviceNotifier(),
    photoPicker: createDevicePhotoPicker(),
    printer: createDevicePrinter(),
    shareSheet: createDeviceShareSheet(),
    systemSettings: createDeviceSystemSettings(),
    tokenStore: createDeviceTokenStore(),
    viewCapture: createDeviceViewCapture(),
    widget: createDeviceWidget(fileStore),
  };
}
