import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';
import { hasErrorCode } from './hasErrorCode';

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied' };
      try {
        const [uri] = listUris(await launchCameraAsync({ mediaTypes: 'images' }));
        return uri ? { status: 'taken', uri } : { status: 'cancelled' };
      } catch (error) {
        // Before Android 10 the camera also asks for storage access.
        if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
        throw error;
      }
    },
    async pickPhotos(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      // Android's fallback picker ignores `selectionLimit`.
      return listUris(result).slice(0, maxCount);
    },
    async recoverPendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? listUris(result) : [];
    },
  };
}
