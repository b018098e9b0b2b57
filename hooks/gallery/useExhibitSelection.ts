import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import { listGalleryExhibitIds } from '@/repositories/galleryRepository';

import { useMuseum } from '../useMuseum';
import { useMuseumChangeListener } from '../useMuseumChangeListener';

export interface ExhibitSelection {
  selectedIds: ReadonlySet<string>;
  isSelecting: boolean;
  toggleExhibit: (exhibitId: string) => void;
  selectExhibits: (exhibitIds: readonly string[]) => void;
  clearSelection: () => void;
}

/**
 * No action applies to exhibits out of view: a new `filter` clears the selection, and an exhibit
 * leaves it when it is deleted or stops matching.
 */
export function useExhibitSelection(filter: ExhibitFilter): ExhibitSelection {
  const { database } = useMuseum();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [selectionFilter, setSelectionFilter] = useState(filter);
  if (selectionFilter !== filter) {
    setSelectionFilter(filter);
    setSelectedIds(new Set());
  }

  useMuseumChangeListener(() => {
    if (selectedIds.size === 0) return;
    const matchingIds = listGalleryExhibitIds(database, filter).filter((id) => selectedIds.has(id));
    if (matchingIds.length < selectedIds.size) setSelectedIds(new Set(matchingIds));
  });

  const toggleExhibit = useCallback((exhibitId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(exhibitId)) nextIds.add(exhibitId);
      return nextIds;
    });
  }, []);

  return useMemo(
    () => ({
      selectedIds,
      isSelecting: selectedIds.size > 0,
      toggleExhibit,
      selectExhibits: (exhibitIds) => setSelectedIds(new Set(exhibitIds)),
      clearSelection: () => setSelectedIds(new Set()),
    }),
    [selectedIds, toggleExhibit],
  );
}

/** Reads the ids of every matching exhibit on demand, including those of pages not loaded. */
export function useReadExhibitIds(): UseMutationResult<string[], Error, ExhibitFilter> {
  const { database } = useMuseum();
  return useMutation({
    mutationFn: async (filter: ExhibitFilter) => listGalleryExhibitIds(database, filter),
  });
}
