import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null } : null;
    },
  };
}
