import type { ExpoConfig } from 'expo/config';

const ACCESS_REASONS_BY_CATEGORY = {
  // The app's own defaults, and those that it shares with the share extension.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's containers, and files that the user chose.
  FileTimestamp: ['C617.1', '3B52.1'],
  // React Native measures elapsed time.
  SystemBootTime: ['35F9.1'],
  // SQLite and expo-file-system check for free space.
  DiskSpace: ['E174.1'],
};

// The backup holds the owner's id, photos, text, and prices with their purchase dates.
const COLLECTED_DATA_TYPES = ['UserID', 'PhotosorVideos', 'OtherUserContent', 'PurchaseHistory'];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS_BY_CATEGORY).map(
    ([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    }),
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
