import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import { z } from 'zod';

import { reportError } from '@/lib/reportError';

import type { IncomingFile } from '../documentPicker';
import type { IncomingShares } from '../incomingShares';
import { isCacheUri, moveToTemporary } from './temporaryFiles';

const fileDetailsSchema = z.object({
  fileName: z.string().nullable().default(null),
  mimeType: z.string().nullable().default(null),
});
const iosFileSchema = fileDetailsSchema.extend({ path: z.string() });
const androidFileSchema = fileDetailsSchema.extend({
  contentUri: z.string(),
  filePath: z.string().nullish(),
});
const shareSchema = z.object({ files: z.array(z.unknown()).default([]) });

/** Android appends an entry that is not a file to a share of one file. */
function parseFiles<SharedFile>(share: unknown, fileSchema: z.ZodType<SharedFile>): SharedFile[] {
  return shareSchema.parse(share).files.flatMap((entry) => fileSchema.safeParse(entry).data ?? []);
}

/** Each `path` is the URI of a copy that the share extension made in the App Group. */
async function importIosFiles(shareJson: string): Promise<IncomingFile[]> {
  return Promise.all(
    parseFiles(JSON.parse(shareJson), iosFileSchema).map(async ({ path, fileName, mimeType }) => ({
      uri: await moveToTemporary(path, randomUUID()),
      name: fileName,
      mimeType,
    })),
  );
}

/**
 * `filePath` is usually a copy in the cache, which a later file of the same name overwrites. For a
 * document provider it is the user's original, or no real path. Those are read by `contentUri`.
 */
async function importAndroidFiles(share: unknown): Promise<IncomingFile[]> {
  const files = parseFiles(share, androidFileSchema);
  const fileUris = files.map(({ filePath }) => Paths.join('file:///', filePath ?? ''));
  return Promise.all(
    files.map(async ({ contentUri, fileName, mimeType }, index) => {
      const fileUri = fileUris[index] ?? '';
      const hasCopy = isCacheUri(fileUri) && fileUris.lastIndexOf(fileUri) === index;
      const uri = hasCopy ? await moveToTemporary(fileUri, randomUUID()) : contentUri;
      return { uri, name: fileName, mimeType };
    }),
  );
}

/** The iOS share extension announces a share by opening `<scheme>://dataUrl=…`. */
function requestIosShare(url: string | null): void {
  if (url?.includes('://dataUrl=')) ShareIntentModule?.getShareIntent(url);
}

export function createDeviceIncomingShares(): IncomingShares {
  const isIos = Platform.OS === 'ios';
  const importFiles = isIos ? importIosFiles : importAndroidFiles;
  return {
    subscribe(listener) {
      const subscriptions = [
        ShareIntentModule?.addListener('onChange', ({ value }) => {
          void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
          importFiles(value)
            .then((files) => {
              if (files.length > 0) listener(files);
            })
            .catch(reportError);
        }),
        ShareIntentModule?.addListener('onError', ({ value }) => reportError(new Error(value))),
        isIos ? addEventListener('url', ({ url }) => requestIosShare(url)) : undefined,
      ];

      // The module replies with `onChange` if a share arrived before this subscription.
      if (isIos) requestIosShare(getLinkingURL());
      else ShareIntentModule?.getShareIntent('');

      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}
