import fs from 'node:fs/promises';
import path from 'node:path';

import { hasErrorCode } from '../../errors.js';
import type { MediaStore } from './mediaStore.js';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    async writeFile(key, content): Promise<void> {
      const filePath = path.join(rootDirectory, key);
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await fs.writeFile(filePath, content, { flush: true, mode: 0o600 });
    },
    async readFile(key): Promise<Buffer | undefined> {
      try {
        return await fs.readFile(path.join(rootDirectory, key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return undefined;
        throw error;
      }
    },
    async deleteFile(key): Promise<void> {
      await fs.rm(path.join(rootDirectory, key), { force: true });
    },
  };
}
