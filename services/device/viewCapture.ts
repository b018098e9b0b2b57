import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { moveToTemporary } from './temporaryFiles';

// The recipient of a shared image sees its file name.
const CAPTURE_FILE_NAME = 'Vitrine.png';

export function createDeviceViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef, { width, height }) {
      // iOS takes points and returns a path. Android takes pixels and returns a URI.
      const isIos = Platform.OS === 'ios';
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const location = await captureRef(viewRef, {
        format: 'png',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      return moveToTemporary(isIos ? `file://${location}` : location, CAPTURE_FILE_NAME);
    },
  };
}
