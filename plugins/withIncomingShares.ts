import { type ConfigPlugin, withFinalizedMod, withPlugins } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MAX_SHARED_IMAGE_COUNT = 30;

const SHARE_INTENT_OPTIONS = {
  iosActivationRules: {
    NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT,
    NSExtensionActivationSupportsMovieWithMaxCount: 1,
    NSExtensionActivationSupportsFileWithMaxCount: 1,
  },
  // `*/*` would also offer Vitrine for text and links, which carry no file.
  androidIntentFilters: ['image/*', 'video/*', 'audio/*', 'application/*'],
  androidMultiIntentFilters: ['image/*'],
};

function replaceInFile(filePath: string, searchText: string, replacementText: string): void {
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(searchText, replacementText));
}

/** expo-share-intent 8 has no option for the extension's display name or its privacy manifest. */
const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'ShareExtension');
      replaceInFile(path.join(directory, 'ShareExtension-Info.plist'), ' - Share Extension', '');
      // CA92.1 covers an app's own defaults; the extension writes to those of the App Group.
      replaceInFile(path.join(directory, 'PrivacyInfo.xcprivacy'), 'CA92.1', '1C8F.1');
      return modConfig;
    },
  ]);

/** Also gives the app and the extension the App Group `group.<bundle identifier>`. */
const withIncomingShares: ConfigPlugin = (config) =>
  withPlugins(config, [['expo-share-intent', SHARE_INTENT_OPTIONS], withShareExtensionMetadata]);

export default withIncomingShares;
