import { useMemo, useState } from 'react';

import { getYear } from '@/domain/dates/calendarDate';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import type { Facets } from '@/domain/gallery/gallery';
import { listYearCounts } from '@/repositories/exhibitRepository';

import { useMuseum } from '../useMuseum';
import { useMuseumChangeListener } from '../useMuseumChangeListener';
import { useToday } from '../useToday';
import { useNewExhibitListener } from './useNewExhibitListener';

interface ViewState {
  /** Null for all years. Undefined follows the current year. */
  year?: number | null;
  facets: Facets;
  /** Null while the search field is closed. */
  searchText: string | null;
  newExhibitId?: string;
}

const INITIAL_STATE: ViewState = { facets: {}, searchText: null };

export interface GalleryView extends ViewState {
  year: number | null;
  currentYear: number;
  filter: ExhibitFilter;
  updateView: (changes: Partial<ViewState>) => void;
  /** Also closes the search and clears the facets. */
  showYear: (year: number) => void;
}

export function useGalleryView(): GalleryView {
  const { database } = useMuseum();
  const currentYear = getYear(useToday());
  const [state, setState] = useState(INITIAL_STATE);
  const { year = currentYear, facets, searchText } = state;

  // Storing the current year would keep the Gallery on it after New Year.
  function createYearState(nextYear: number): ViewState {
    return { ...INITIAL_STATE, year: nextYear === currentYear ? undefined : nextYear };
  }

  useNewExhibitListener(({ id, letGoAt }) => {
    setState({ ...createYearState(getYear(letGoAt)), newExhibitId: id });
  });

  // The search and filters of an erased museum would hide the exhibits of the next one.
  useMuseumChangeListener(() => {
    if (listYearCounts(database).length === 0) setState(INITIAL_STATE);
  });

  // A search covers all years.
  const filter = useMemo(
    () =>
      searchText === null ? { ...facets, year: year ?? undefined } : { ...facets, searchText },
    [facets, searchText, year],
  );

  return {
    ...state,
    year,
    currentYear,
    filter,
    updateView: (changes) => setState((previousState) => ({ ...previousState, ...changes })),
    showYear: (nextYear) =>
      setState(({ newExhibitId }) => ({ ...createYearState(nextYear), newExhibitId })),
  };
}
