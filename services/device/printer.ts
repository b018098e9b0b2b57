import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { moveToTemporary } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export function createDevicePrinter(): Printer {
  return {
    async printToPdf(html, fileName) {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
      return moveToTemporary(uri, fileName);
    },
  };
}
