import { v5 as createNameBasedUuid } from 'uuid';

import type { Database } from '../../database/pool.js';
import { ApiError } from '../../errors.js';
import { withOwnerLock } from '../account/ownerLock.js';
import { type MediaDependencies, readMedia, storeMedia } from '../media/service.js';
import { findLiveExhibit } from '../sync/exhibitRepository.js';
import { setExhibitCutout } from '../sync/exhibitService.js';
import type { Exhibit } from '../sync/recordSchemas.js';
import type { BackgroundRemover } from './remover/backgroundRemover.js';
import type { Region } from './schemas.js';

export interface PedestalDependencies extends MediaDependencies {
  backgroundRemover: BackgroundRemover;
}

async function getExhibit(
  database: Database,
  ownerId: string,
  exhibitId: string,
): Promise<Exhibit> {
  const exhibit = await findLiveExhibit(database, ownerId, exhibitId);
  if (!exhibit) throw new ApiError('not_found', `Exhibit ${exhibitId} not found`);
  return exhibit;
}

/** The same photo and region always give the same id, which makes a request safe to repeat. */
function deriveCutoutId(photoId: string, { x, y, width, height }: Region): string {
  return createNameBasedUuid([x, y, width, height].join(), photoId);
}

/** Returns the id of the exhibit's cut-out. No lock or connection is held during inference. */
export async function createExhibitCutout(
  dependencies: PedestalDependencies,
  ownerId: string,
  exhibitId: string,
  region: Region,
): Promise<string> {
  const { pool, backgroundRemover } = dependencies;
  const { photoRemoteId, cutoutRemoteId } = await getExhibit(pool, ownerId, exhibitId);
  if (!photoRemoteId) throw new ApiError('photo_missing', `Exhibit ${exhibitId} has no photo`);

  const id = deriveCutoutId(photoRemoteId, region);
  if (id === cutoutRemoteId) return id;

  const photo = await readMedia(dependencies, ownerId, photoRemoteId, 'full');
  if (!photo) throw new ApiError('photo_missing', `Photo ${photoRemoteId} is not uploaded yet`);
  const cutout = await backgroundRemover.removeBackground(photo.content, region);

  await storeMedia(dependencies, ownerId, { id, ...cutout }, async (transaction) => {
    const exhibit = await getExhibit(transaction.client, ownerId, exhibitId);
    if (exhibit.photoRemoteId !== photoRemoteId) {
      throw new ApiError('photo_changed', `Photo ${photoRemoteId} was replaced during inference`);
    }
    await setExhibitCutout(transaction, exhibit, id);
  });
  return id;
}

export function deleteExhibitCutout(
  { pool }: PedestalDependencies,
  ownerId: string,
  exhibitId: string,
): Promise<void> {
  return withOwnerLock(pool, ownerId, async (transaction) => {
    const exhibit = await getExhibit(transaction.client, ownerId, exhibitId);
    if (exhibit.cutoutRemoteId) await setExhibitCutout(transaction, exhibit, null);
  });
}
