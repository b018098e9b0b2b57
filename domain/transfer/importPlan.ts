import type { ArchivedExhibit } from '@/domain/archive/manifest';

import { deriveId } from './deriveId';

export interface ImportedExhibit extends ArchivedExhibit {
  /** The id that release 1.0.0 gave this CSV row, if it differs from `id`. */
  legacyId?: string;
}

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

function isKnownId(id: string, { exhibitIds, tombstoneIds }: MuseumIds): boolean {
  return exhibitIds.has(id) || tombstoneIds.has(id);
}

/** A row keeps its legacy id if the museum knows that id and no earlier row has it. */
function applyLegacyIds(
  exhibits: readonly ImportedExhibit[],
  museumIds: MuseumIds,
): ArchivedExhibit[] {
  const assignedIds = new Set<string>();
  return exhibits.map((exhibit) => {
    const { id, legacyId } = exhibit;
    const hasLegacyId = legacyId && isKnownId(legacyId, museumIds) && !assignedIds.has(legacyId);
    assignedIds.add(hasLegacyId ? legacyId : id);
    return hasLegacyId ? { ...exhibit, id: legacyId } : exhibit;
  });
}

export function planImport(exhibits: readonly ImportedExhibit[], museumIds: MuseumIds): ImportPlan {
  const plan: ImportPlan = { newExhibits: [], deletedExhibits: [], existingCount: 0 };
  const usedExhibitIds = new Set(museumIds.exhibitIds);
  const usedPhotoIds = new Set(museumIds.photoIds);

  for (const exhibit of applyLegacyIds(exhibits, museumIds)) {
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
