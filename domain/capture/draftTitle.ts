import type { ExhibitFields } from '@/domain/exhibits/exhibit';
import { resolveCategory } from '@/domain/exhibits/exhibitInput';
import { regenerateTitle, type TitlePhrases } from '@/domain/exhibits/title';

import type { ResolvedDraft } from './draftValidation';

/** Returns as much of the generated title as is known: null without a name or a photo. */
export function generateDraftTitle(
  draft: ResolvedDraft,
  phrases: TitlePhrases,
  savedExhibit?: ExhibitFields,
): string | null {
  const { name, reasonCode, photoRemoteId } = draft;
  if (name === '' && photoRemoteId === null) return null;
  if (reasonCode === null) return name || phrases.untitled;
  return regenerateTitle(
    { ...draft, reasonCode, category: resolveCategory(draft) },
    phrases,
    savedExhibit,
  );
}
