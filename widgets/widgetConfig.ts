/** The class names of the Android receivers. Renaming one removes its widgets from home screens. */
export const WIDGET_NAMES = { small: 'QuickAddWidget', medium: 'LatestExhibitWidget' } as const;

/** In dp: two and four launcher cells. */
export const MIN_WIDGET_EDGE = 110;
export const MIN_MEDIUM_WIDGET_WIDTH = 250;

const CRIMSON_TEXT_DIRECTORY = './node_modules/@expo-google-fonts/crimson-text';

/** Android finds a widget's font by its file name. */
export const WIDGET_FONT_FAMILIES = {
  smallCaps: 'MateSC-Regular',
  regular: 'CrimsonText_400Regular',
  semibold: 'CrimsonText_600SemiBold',
} as const;

/** The files that prebuild embeds for both platforms' widgets. */
export const WIDGET_FONT_PATHS = [
  `./assets/fonts/${WIDGET_FONT_FAMILIES.smallCaps}.ttf`,
  `${CRIMSON_TEXT_DIRECTORY}/400Regular/${WIDGET_FONT_FAMILIES.regular}.ttf`,
  `${CRIMSON_TEXT_DIRECTORY}/600SemiBold/${WIDGET_FONT_FAMILIES.semibold}.ttf`,
] as const;
