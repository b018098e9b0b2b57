import { Storage } from 'expo-sqlite/kv-store';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerWidgetTask } from '@/services/device/widget';

import { addDevControls, type DevEnvironment } from './devEnvironment';
import { createDevSettingsStore } from './devSettings';

export async function createDevEnvironment(): Promise<DevEnvironment> {
  registerWidgetTask();
  const settingsStore = createDevSettingsStore({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  return addDevControls(createDeviceServices(), settingsStore);
}
