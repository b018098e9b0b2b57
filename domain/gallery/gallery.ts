import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';

/** What a card shows. It has no full-size file names, so a card can only load thumbnails. */
export type GalleryExhibit = Pick<
  Exhibit,
  | 'id'
  | 'number'
  | 'name'
  | 'title'
  | 'isTitleEdited'
  | 'category'
  | 'letGoAt'
  | 'photoRemoteId'
  | 'photoThumbnailFileName'
  | 'cutoutThumbnailFileName'
>;

export interface GalleryResult {
  /** The filter that produced this result. It lags behind the selected one during a read. */
  filter: ExhibitFilter;
  exhibitCount: number;
  /** The pages read so far. */
  exhibits: GalleryExhibit[];
}

/** The part of a filter that is shown as chips. */
export type Facets = Omit<ExhibitFilter, 'year' | 'searchText'>;

export function hasFacets({ category, reasonCode, disposalMethod, needsName }: Facets): boolean {
  return Boolean(category ?? reasonCode ?? disposalMethod ?? needsName);
}

/** Returns the years with exhibits and `requiredYears`, latest first, then null for all years. */
export function listYearTabs(
  exhibitYears: readonly number[],
  requiredYears: readonly (number | null)[],
): (number | null)[] {
  const years = new Set([...exhibitYears, ...requiredYears].filter((year) => year !== null));
  return [...[...years].sort((left, right) => right - left), null];
}
