import type { DocumentPicker } from '@/services/documentPicker';
import type { PhotoPicker } from '@/services/photoPicker';

import type { BrowserFileStore } from './BrowserFileStore';

function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function createBrowserPhotoPicker(fileStore: BrowserFileStore): PhotoPicker {
  async function pickPhotos(maxCount: number): Promise<string[]> {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.slice(0, maxCount).map((file) => fileStore.addFile(file));
  }

  return {
    pickPhotos,
    async takePhoto() {
      const [uri] = await pickPhotos(1);
      return uri ? { status: 'taken', uri } : { status: 'cancelled' };
    },
    recoverPendingPhotos: async () => [],
  };
}

export function createBrowserDocumentPicker(fileStore: BrowserFileStore): DocumentPicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles({});
      return file
        ? { uri: fileStore.addFile(file), name: file.name, mimeType: file.type || null }
        : null;
    },
  };
}
