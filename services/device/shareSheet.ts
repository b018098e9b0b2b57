import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../shareSheet';

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
