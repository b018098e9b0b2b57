import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CATEGORY_COLORS, type ColorName, COLORS, type ColorScheme } from '../constants/theme';
import { CATEGORIES } from '../domain/categories/category';
import { createBellJarSvg, createLogoSvg, createPedestalSvg } from '../widgets/widgetArtwork';
import { WIDGET_FONT_PATHS } from '../widgets/widgetConfig';

const OUTPUT_DIRECTORY = 'targets/widget/Resources';

// Wider than the picture area on any iPhone, so that filling the area crops only the sides.
const PICTURE_SIZE = { width: 240, height: 120 };

const COLOR_NAMES: ColorName[] = [
  'background',
  'surface',
  'textPrimary',
  'textSecondary',
  'emphasis',
  'primary',
  'onPrimary',
];

const APPEARANCES = [
  { colorScheme: 'light', appearances: undefined },
  { colorScheme: 'dark', appearances: [{ appearance: 'luminosity', value: 'dark' }] },
] as const;

type SchemeValue = (colorScheme: ColorScheme) => string;

function writeContents(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'Contents.json'), json);
}

// The `colors` option of @bacons/apple-targets would label these sRGB values as Display P3.
function writeColorSet(catalogueDirectory: string, name: string, getColor: SchemeValue): void {
  const colors = APPEARANCES.map(({ colorScheme, appearances }) => {
    const hex = getColor(colorScheme);
    const [red, green, blue] = [1, 3, 5].map((index) => `0x${hex.slice(index, index + 2)}`);
    const components = { red, green, blue, alpha: '1.000' };
    return { idiom: 'universal', appearances, color: { 'color-space': 'srgb', components } };
  });
  writeContents(path.join(catalogueDirectory, `${name}.colorset`), { colors });
}

function writeImageSet(catalogueDirectory: string, name: string, createSvg: SchemeValue): void {
  const directory = path.join(catalogueDirectory, `${name}.imageset`);
  const images = APPEARANCES.map(({ colorScheme, appearances }) => ({
    idiom: 'universal',
    appearances,
    filename: `${colorScheme}.svg`,
  }));
  writeContents(directory, { images });
  for (const { colorScheme } of APPEARANCES) {
    writeFileSync(path.join(directory, `${colorScheme}.svg`), createSvg(colorScheme));
  }
}

function writeAssetCatalogue(directory: string): void {
  writeContents(directory, {});
  // The target's build settings name these two colours.
  writeColorSet(directory, '$accent', (scheme) => COLORS[scheme].primary);
  writeColorSet(directory, '$widgetBackground', (scheme) => COLORS[scheme].background);
  for (const name of COLOR_NAMES) {
    writeColorSet(directory, `theme-${name}`, (scheme) => COLORS[scheme][name]);
  }

  writeImageSet(directory, 'logo', createLogoSvg);
  writeImageSet(directory, 'pedestal', () => createPedestalSvg(PICTURE_SIZE));
  for (const category of CATEGORIES) {
    writeColorSet(
      directory,
      `foreground-${category}`,
      (scheme) => CATEGORY_COLORS[scheme][category].foreground,
    );
    writeImageSet(directory, `artwork-${category}`, (scheme) =>
      createBellJarSvg(PICTURE_SIZE, category, scheme),
    );
  }
}

/** Generates the widget's colours, artwork and fonts from the app's, so that each has one source. */
const withIosWidgetAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(projectRoot, OUTPUT_DIRECTORY);
      rmSync(outputDirectory, { recursive: true, force: true });
      writeAssetCatalogue(path.join(outputDirectory, 'Assets.xcassets'));
      for (const fontPath of WIDGET_FONT_PATHS) {
        cpSync(
          path.join(projectRoot, fontPath),
          path.join(outputDirectory, path.basename(fontPath)),
        );
      }
      return modConfig;
    },
  ]);

export default withIosWidgetAssets;
