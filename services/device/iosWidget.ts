import { ExtensionStorage } from '@bacons/apple-targets';
import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';
import type { Widget } from '../widget';
import { deleteIfExists } from './temporaryFiles';

// targets/widget/WidgetSnapshot.swift reads these files from the App Group.
const SNAPSHOT_FILE_NAME = 'widget-snapshot.json';
const IMAGE_FILE_NAME = 'widget-image';

export function createIosWidget(fileStore: FileStore): Widget {
  return {
    async showSnapshot(snapshot) {
      const [container] = Object.values(Paths.appleSharedContainers);
      if (!container) throw new Error('Missing entitlement: expected one App Group');

      // Synchronous calls keep the image and the snapshot of overlapping updates paired.
      const imageFile = new File(container, IMAGE_FILE_NAME);
      const media = snapshot.latestExhibit?.media;
      const mediaFile = media && new File(fileStore.getMediaUri(media.fileName));
      deleteIfExists(imageFile);
      if (mediaFile?.exists) mediaFile.copySync(imageFile);
      new File(container, SNAPSHOT_FILE_NAME).write(JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}
