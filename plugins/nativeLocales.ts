import { CATALOGUES } from '../locales/catalogues';

/** Info.plist values and Android string resources, by language. */
export const NATIVE_LOCALES = Object.fromEntries(
  Object.entries(CATALOGUES).map(([language, { system, widget }]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: system.cameraPermission,
        NSPhotoLibraryUsageDescription: system.photosPermission,
      },
      android: { widget_small_label: widget.quickAdd, widget_medium_label: widget.mediumName },
    },
  ]),
);
