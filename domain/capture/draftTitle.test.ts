import { CATALOGUES } from '@/locales/catalogues';
import { buildExhibit, buildExhibitInput } from '@/test/support/factories';

import { generateDraftTitle } from './draftTitle';

it.each([
  [{ reasonText: 'A gift' }, 'Wool sweater, never once worn'],
  [{ name: 'Jersey' }, 'Jersey, sin estrenar'],
])('titles an English exhibit edited in Spanish with %j as "%s"', (changes, expected) => {
  const draft = buildExhibitInput(changes);

  expect(generateDraftTitle(draft, CATALOGUES.es.titles, buildExhibit())).toBe(expected);
});
