import { toBlob } from 'html-to-image';

import type { Printer } from '@/services/printer';
import type { ShareSheet } from '@/services/shareSheet';
import type { ViewCapture } from '@/services/viewCapture';

import type { BrowserFileStore } from './BrowserFileStore';

/** Sharing downloads the file. */
export function createBrowserShareSheet(fileStore: BrowserFileStore): ShareSheet {
  function downloadFile(uri: string): void {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileStore.getFile(uri).name,
    }).click();
  }

  return {
    shareFile: async ({ uri }) => downloadFile(uri),
    shareText: async (text) => downloadFile(fileStore.addFile(new File([text], 'vitrine.txt'))),
  };
}

/** A page cannot write a PDF, so this returns the HTML, which the browser can print. */
export function createBrowserPrinter(fileStore: BrowserFileStore): Printer {
  return {
    printToPdf: async (html, fileName) => fileStore.addFile(new File([html], `${fileName}.html`)),
  };
}

export function createBrowserViewCapture(fileStore: BrowserFileStore): ViewCapture {
  return {
    async capturePng(viewRef, { width, height }) {
      const element: unknown = viewRef.current;
      if (!(element instanceof HTMLElement))
        throw new Error('Invalid viewRef: expected a mounted view');
      const png = await toBlob(element, {
        canvasWidth: width,
        canvasHeight: height,
        pixelRatio: 1,
      });
      if (!png) throw new Error('html-to-image returned no image');
      return fileStore.addFile(new File([png], 'vitrine.png', { type: png.type }));
    },
  };
}
