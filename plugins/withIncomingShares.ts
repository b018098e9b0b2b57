import { type ConfigPlugin, withFinalizedMod, withPlugins } from 'expo/config-plugins';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_PICKED_PHOTO_COUNT } from '../domain/capture/captureSession';

const SHARE_INTENT_OPTIONS = {
  iosActivationRules: {
    NSExtensionActivationSupportsImageWithMaxCount: MAX_PICKED_PHOTO_COUNT,
    NSExtensionActivationSupportsMovieWithMaxCount: 1,
    NSExtensionActivationSupportsFileWithMaxCount: 1,
  },
  // Not `text/plain`: links have that type too, and expo-share-intent 8 ignores a file that has it.
  androidIntentFilters: [
    'image/*',
    'video/*',
    'audio/*',
    'application/*',
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/markdown',
    'text/rtf',
  ],
  androidMultiIntentFilters: ['image/*'],
};

// The generated extension loads all images concurrently and opens the app when the last in the list
// has loaded, which loses any slower one. Without the detached task, its loop awaits each in turn.
const DETACHED_IMAGE_TASK_PATTERN = /(?<=func handleImages\(.*\) async \{\s+)Task\.detached/;

function replaceInFile(filePath: string, pattern: RegExp, replacementText: string): void {
  const text = readFileSync(filePath, 'utf8');
  if (!pattern.test(text)) throw new Error(`No match for pattern ${pattern} in ${filePath}`);
  writeFileSync(filePath, text.replace(pattern, replacementText));
}

/** Changes the generated extension where expo-share-intent 8 has no option. */
const withShareExtensionEdits: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const getPath = (fileName: string): string =>
        path.join(modConfig.modRequest.platformProjectRoot, 'ShareExtension', fileName);
      replaceInFile(getPath('ShareExtension-Info.plist'), / - Share Extension/, '');
      // CA92.1 covers an app's own defaults; the extension writes to those of the App Group.
      replaceInFile(getPath('PrivacyInfo.xcprivacy'), /CA92\.1/, '1C8F.1');
      replaceInFile(getPath('ShareViewController.swift'), DETACHED_IMAGE_TASK_PATTERN, 'do');
      return modConfig;
    },
  ]);

/** Also gives the app and the extension the App Group `group.<bundle identifier>`. */
const withIncomingShares: ConfigPlugin = (config) =>
  withPlugins(config, [['expo-share-intent', SHARE_INTENT_OPTIONS], withShareExtensionEdits]);

export default withIncomingShares;
