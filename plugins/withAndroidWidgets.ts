import { AndroidConfig, type ConfigPlugin, withPlugins, withStringsXml } from 'expo/config-plugins';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import {
  MIN_MEDIUM_WIDGET_WIDTH,
  MIN_WIDGET_EDGE,
  WIDGET_FONT_PATHS,
  WIDGET_NAMES,
} from '../widgets/widgetConfig';
import { NATIVE_LOCALES } from './nativeLocales';

// Catches New Year and a language change while the app is closed.
const UPDATE_PERIOD_MS = 60 * 60 * 1000;

function createWidget(
  size: keyof typeof WIDGET_NAMES,
  minWidth: number,
  columnCount: number,
): Widget {
  return {
    name: WIDGET_NAMES[size],
    label: `@string/widget_${size}_label`,
    previewImage: `./widgets/previews/${size}.png`,
    minWidth: `${minWidth}dp`,
    minHeight: `${MIN_WIDGET_EDGE}dp`,
    targetCellWidth: columnCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

/** The `locales` setting writes no default resources, which an unsupported language falls back to. */
const withDefaultLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(NATIVE_LOCALES.en?.android ?? {}).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withAndroidWidgets: ConfigPlugin = (config) => {
  const params: WithAndroidWidgetsParams = {
    fonts: [...WIDGET_FONT_PATHS],
    widgets: [
      createWidget('small', MIN_WIDGET_EDGE, 2),
      createWidget('medium', MIN_MEDIUM_WIDGET_WIDTH, 4),
    ],
  };
  return withPlugins(config, [['react-native-android-widget', params], withDefaultLabels]);
};

export default withAndroidWidgets;
