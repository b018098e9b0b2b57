import { useMemo, useState } from 'react';

import { getYear } from '@/domain/dates/calendarDate';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import type { Facets } from '@/domain/gallery/gallery';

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
  const currentYear = getYear(useToday());
  const [state, setState] = useState(INITIAL_STATE);
  const { year = currentYear, facets, searchText } = state;

  useNewExhibitListener(({ id, letGoAt }) => {
    setState({ ...INITIAL_STATE, year: getYear(letGoAt), newExhibitId: id });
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
      setState(({ newExhibitId }) => ({ ...INITIAL_STATE, year: nextYear, newExhibitId })),
  };
}
