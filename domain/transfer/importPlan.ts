import type { ArchivedExhibit } from '@/domain/archive/manifest';

import { deriveId } from './deriveId';

export interface MuseumIds {
  exhibitIds: ReadonlySet<string>;
  tombstoneIds: ReadonlySet<string>;
  photoIds: ReadonlySet<string>;
}

export interface ImportPlan {
  newExhibits: ArchivedExhibit[];
  /** Exhibits that the user deleted, under the ids that restoring gives them. */
  deletedExhibits: ArchivedExhibit[];
  existingCount: number;
}

/** Deletion is permanent for an id, so each restoration moves one step along a chain of ids. */
function resolveExhibitId(exhibitId: string, tombstoneIds: ReadonlySet<string>): string {
  let resolvedId = exhibitId;
  while (tombstoneIds.has(resolvedId)) resolvedId = deriveId('restored', resolvedId);
  return resolvedId;
}

export function planImport(exhibits: readonly ArchivedExhibit[], museumIds: MuseumIds): ImportPlan {
  const plan: ImportPlan = { newExhibits: [], deletedExhibits: [], existingCount: 0 };
  const usedExhibitIds = new Set(museumIds.exhibitIds);
  const usedPhotoIds = new Set(museumIds.photoIds);

  for (const exhibit of exhibits) {
    const id = resolveExhibitId(exhibit.id, museumIds.tombstoneIds);
    if (usedExhibitIds.has(id)) {
      plan.existingCount += 1;
      continue;
    }
    usedExhibitIds.add(id);

    // Exhibits never share a photo id, because deleting one of them deletes the photo's files.
    const isDeleted = id !== exhibit.id;
    let { photoRemoteId } = exhibit;
    if (photoRemoteId !== null) {
      if (isDeleted || usedPhotoIds.has(photoRemoteId)) photoRemoteId = deriveId('photo', id);
      usedPhotoIds.add(photoRemoteId);
    }
    (isDeleted ? plan.deletedExhibits : plan.newExhibits).push({ ...exhibit, id, photoRemoteId });
  }
  return plan;
}

/** Returns the exhibits to add, in the order of their numbers. */
export function selectExhibits(plan: ImportPlan, shouldRestoreDeleted: boolean): ArchivedExhibit[] {
  return [...plan.newExhibits, ...(shouldRestoreDeleted ? plan.deletedExhibits : [])].sort(
    (left, right) => left.number - right.number,
  );
}

export function isAlreadyImported({
  existingCount,
  newExhibits,
  deletedExhibits,
}: ImportPlan): boolean {
  return existingCount > 0 && newExhibits.length + deletedExhibits.length === 0;
}
