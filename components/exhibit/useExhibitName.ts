import type { Exhibit } from '@/domain/exhibits/exhibit';
import { useLocale } from '@/hooks/useLocale';

/** Returns a function that gives an exhibit's name, or a substitute for a photo without one. */
export function useExhibitName(): (exhibit: Exhibit) => string {
  const { titlePhrases } = useLocale();
  return ({ name, title, isTitleEdited }) =>
    name || (isTitleEdited ? title : titlePhrases.untitled);
}
