import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { ExhibitMedia } from '@/domain/exhibits/exhibitMedia';

/** Bounds the inlined images, which the print engine holds in memory all at once. */
const MAX_ILLUSTRATED_EXHIBIT_COUNT = 630;

export interface IllustratedExhibit {
  exhibit: Exhibit;
  image: { type: ExhibitMedia['type']; base64: string } | null;
}

export interface CatalogueContent {
  coverBase64: string;
  fonts: { family: string; base64: string }[];
  illustratedExhibits: IllustratedExhibit[];
  /** The exhibits beyond `MAX_ILLUSTRATED_EXHIBIT_COUNT`, printed as one line each. */
  listedExhibits: Exhibit[];
}

function compareChronologically(first: Exhibit, second: Exhibit): number {
  if (first.letGoAt === second.letGoAt) return first.number - second.number;
  return first.letGoAt < second.letGoAt ? -1 : 1;
}

/** Gives the illustrated entries to the first of `rankedExhibits`. Both lists are chronological. */
export function partitionCatalogueExhibits(
  rankedExhibits: readonly Exhibit[],
): [illustrated: Exhibit[], listed: Exhibit[]] {
  return [
    rankedExhibits.slice(0, MAX_ILLUSTRATED_EXHIBIT_COUNT).sort(compareChronologically),
    rankedExhibits.slice(MAX_ILLUSTRATED_EXHIBIT_COUNT).sort(compareChronologically),
  ];
}
