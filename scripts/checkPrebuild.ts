import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { CATALOGUES } from '../locales/catalogues';
import { dependencies } from '../package.json';
import { PROJECT_DIRECTORY } from './expoCli';
import { runPrebuild } from './prebuildOutput';

const XCODE_PROJECT = 'ios/Vitrine.xcodeproj/project.pbxproj';
const APP_INFO = 'ios/Vitrine/Info.plist';
const APP_ENTITLEMENTS = 'ios/Vitrine/Vitrine.entitlements';
const SHARE_INFO = 'ios/ShareExtension/ShareExtension-Info.plist';
const WIDGET_RESOURCES = 'targets/widget/Resources';
const ANDROID_MAIN = 'android/app/src/main';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const LANGUAGES = ['en', 'es', 'ja', 'ko'];

const { readText, listMatches, listPlistStrings } = runPrebuild();

/** Registers a test that `listActual` returns `expected`, in any order. */
function testList(name: string, listActual: () => string[], expected: string[]): void {
  void test(name, () => assert.deepEqual(listActual().sort(), [...expected].sort()));
}

testList(
  'iOS has the app and two extensions',
  () => [...new Set(listMatches(XCODE_PROJECT, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)/g))],
  ['org.example.museum', 'org.example.museum.share-extension', 'org.example.museum.widget'],
);

testList(
  'iOS embeds both extensions',
  () => listMatches(XCODE_PROJECT, /(\w+\.appex) in [\w ]+ \*\/,/g),
  ['ShareExtension.appex', 'VitrineWidget.appex'],
);

testList(
  'iOS is entitled to Sign in with Apple and the App Group, and not to push',
  () => listMatches(APP_ENTITLEMENTS, /<key>(.*?)</g),
  ['com.apple.developer.applesignin', 'com.apple.security.application-groups'],
);

for (const entitlementsPath of [
  APP_ENTITLEMENTS,
  'ios/ShareExtension/ShareExtension.entitlements',
  'ios/.targets/VitrineWidget/generated.entitlements',
]) {
  testList(
    `${entitlementsPath} lists the App Group once`,
    () => listPlistStrings(entitlementsPath, 'com.apple.security.application-groups'),
    ['group.org.example.museum'],
  );
}

testList(
  'iOS opens the schemes of the app and of Google Sign-In',
  () => listPlistStrings(APP_INFO, 'CFBundleURLSchemes'),
  ['vitrine', 'exp+vitrine', 'org.example.museum', 'com.googleusercontent.apps.ios'],
);

// expo-dev-launcher removes the local network text from release builds.
testList(
  'iOS has usage texts for the camera, photos and the local network only',
  () => listMatches(APP_INFO, /NS(\w+)UsageDescription/g),
  ['Camera', 'PhotoLibrary', 'LocalNetwork'],
);

testList(
  'iOS allows HTTP on the local network only',
  () => listMatches(APP_INFO, /<key>(NSAllows\w+)<\/key>\s*<true/g),
  ['NSAllowsLocalNetworking'],
);

testList(
  'iOS lists four languages',
  () => listPlistStrings(APP_INFO, 'CFBundleLocalizations'),
  LANGUAGES,
);

testList(
  'the privacy manifest gives a reason for each API',
  () => listPlistStrings('ios/Vitrine/PrivacyInfo.xcprivacy', 'NSPrivacyAccessedAPITypeReasons'),
  ['CA92.1', '1C8F.1', 'C617.1', '3B52.1', '35F9.1', 'E174.1'],
);

testList(
  'the privacy manifest declares the backed-up data',
  () =>
    listMatches(
      'ios/Vitrine/PrivacyInfo.xcprivacy',
      /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g,
    ),
  ['UserID', 'PhotosorVideos', 'OtherUserContent', 'PurchaseHistory'],
);

testList(
  'the share extension declares its use of shared defaults',
  () =>
    listPlistStrings('ios/ShareExtension/PrivacyInfo.xcprivacy', 'NSPrivacyAccessedAPITypeReasons'),
  ['1C8F.1'],
);

testList(
  'the share extension is named Vitrine',
  () => listPlistStrings(SHARE_INFO, 'CFBundleDisplayName'),
  ['Vitrine'],
);

testList(
  'the share extension accepts images and files',
  () => listMatches(SHARE_INFO, /NSExtensionActivationSupports(\w+)/g),
  ['ImageWithMaxCount', 'MovieWithMaxCount', 'FileWithMaxCount'],
);

testList(
  'the share extension awaits each image instead of starting a task for it',
  () =>
    listMatches(
      'ios/ShareExtension/ShareViewController.swift',
      /func handleImages\(.*\s+(\S+) \{/g,
    ),
  ['do'],
);

testList(
  'the iOS widget has its fonts',
  () =>
    listPlistStrings('targets/widget/Info.plist', 'UIAppFonts').filter((fileName) =>
      readText(`${WIDGET_RESOURCES}/${fileName}`),
    ),
  ['MateSC-Regular.ttf', 'CrimsonText_400Regular.ttf', 'CrimsonText_600SemiBold.ttf'],
);

void test('the iOS widget has a dark variant of each colour that it names', () => {
  const colorNames = listMatches('targets/widget/WidgetTheme.swift', /Color\("(.*?)"\)/g);
  assert.notEqual(colorNames.length, 0);
  for (const name of colorNames) {
    assert.match(
      readText(`${WIDGET_RESOURCES}/Assets.xcassets/${name}.colorset/Contents.json`),
      /"dark"/,
    );
  }
});

/** Merges the manifests of the app and its npm dependencies, as Gradle does. */
function listAndroidPermissions(): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(PROJECT_DIRECTORY, manifestPath)));
  const requested = [MANIFEST, ...libraryManifests].flatMap((manifestPath) =>
    listMatches(manifestPath, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g),
  );
  const blocked = listMatches(MANIFEST, /\.(\w+)" tools:node="remove"/g);
  return [...new Set(requested)].filter((permission) => !blocked.includes(permission));
}

testList('Android requests only the permissions in use', listAndroidPermissions, [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);

for (const [action, expectedData] of Object.entries({
  VIEW: ['vitrine', 'exp+vitrine'],
  SEND: [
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
  SEND_MULTIPLE: ['image/*'],
})) {
  testList(
    `Android filters ${action} intents`,
    () =>
      listMatches(MANIFEST, /<intent-filter>(.*?)<\/intent-filter>/gs)
        .filter((filter) => filter.includes(`"android.intent.action.${action}"`))
        .flatMap((filter) => filter.match(/(?<=<data android:\w+=")[^"]+/g) ?? []),
    expectedData,
  );
}

testList(
  'Android has a receiver for each widget',
  () => listMatches(MANIFEST, /<receiver android:name="(.*?)"/g),
  ['.widget.QuickAddWidget', '.widget.LatestExhibitWidget'],
);

testList(
  'Android handles the intents of a restored task',
  () =>
    listMatches(
      `${ANDROID_MAIN}/java/org/example/museum/MainActivity.kt`,
      /(setIntent|setDataAndType)\(/g,
    ),
  ['setIntent', 'setDataAndType'],
);

testList(
  'Android lists four languages',
  () => listMatches(`${ANDROID_MAIN}/res/xml/locales_config.xml`, /android:name="(.*?)"/g),
  LANGUAGES,
);

function listWidgetLabels(resourceDirectory: string): string[] {
  return listMatches(
    `${ANDROID_MAIN}/res/${resourceDirectory}/strings.xml`,
    /"widget_\w+_label">"?(.*?)"?</g,
  );
}

testList('Android falls back to English widget labels', () => listWidgetLabels('values'), [
  'Quick add',
  'Latest exhibit',
]);

for (const [language, { system, widget }] of Object.entries(CATALOGUES)) {
  testList(
    `Android has widget labels in ${language}`,
    () => listWidgetLabels(`values-b+${language}`),
    [widget.quickAdd, widget.mediumName],
  );
  testList(
    `iOS has permission texts in ${language}`,
    () =>
      listMatches(
        `ios/Vitrine/Supporting/${language}.lproj/InfoPlist.strings`,
        /UsageDescription = "(.*)";/g,
      ),
    [system.cameraPermission, system.photosPermission],
  );
}
