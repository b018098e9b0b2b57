import type { IncomingFile } from '@/services/documentPicker';
import type { Services } from '@/services/services';

import { loadSamplePhotoUri, type SamplePhotoName } from './samplePhotos';

const SHARED_PHOTO_EDGE_PIXELS = 1600;

export interface SampleShare {
  label: string;
  createFiles: (services: Services) => Promise<IncomingFile[]>;
}

function createSharedPhotos(
  { imageEncoder }: Services,
  photoNames: SamplePhotoName[],
): Promise<IncomingFile[]> {
  return Promise.all(
    photoNames.map(async (photoName) => ({
      uri: await imageEncoder.encodeJpeg(
        await loadSamplePhotoUri(photoName),
        SHARED_PHOTO_EDGE_PIXELS,
      ),
      name: `${photoName}.jpg`,
      mimeType: 'image/jpeg',
    })),
  );
}

async function createSharedDocument({ fileStore }: Services): Promise<IncomingFile[]> {
  const name = 'Thesis draft.pdf';
  return [{ uri: fileStore.createTemporaryFile(name).close(), name, mimeType: 'application/pdf' }];
}

export const SAMPLE_SHARES: SampleShare[] = [
  { label: 'One image', createFiles: (services) => createSharedPhotos(services, ['lamp']) },
  {
    label: 'Three images',
    createFiles: (services) => createSharedPhotos(services, ['sweater', 'mug', 'sneaker']),
  },
  { label: 'A file', createFiles: createSharedDocument },
];
