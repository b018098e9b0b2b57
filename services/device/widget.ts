import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { FileStore } from '../fileStore';
import type { Widget } from '../widget';
import { createAndroidWidget, createWidgetTaskHandler } from './androidWidget';
import { createDeviceFileStore } from './fileStore';
import { createIosWidget } from './iosWidget';

export function createDeviceWidget(fileStore: FileStore): Widget {
  return Platform.OS === 'ios' ? createIosWidget(fileStore) : createAndroidWidget(fileStore);
}

/** Android evaluates the entry file to redraw a widget while the app is closed. */
export function registerWidgetTask(): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(createWidgetTaskHandler(createDeviceFileStore()));
}
