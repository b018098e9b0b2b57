import { buildDraftContext } from '@/test/support/captureFactories';
import { buildExhibit } from '@/test/support/factories';

import { createInputSchema } from './draftValidation';
import { createEditSession, selectChanges } from './editSession';

describe('createEditSession', () => {
  it('writes the price with the decimal mark of the locale', () => {
    const exhibit = buildExhibit({ priceMinor: 790, priceCurrency: 'EUR' });

    expect(createEditSession(exhibit, 'es-ES').draft.priceText).toBe('7,90');
  });
});

describe('selectChanges', () => {
  it.each([
    [{}, {}],
    [{ name: 'Scarf' }, { name: 'Scarf' }],
    [{ title: 'A gift' }, { editedTitle: 'A gift' }],
    [{ kind: 'photo' }, { kind: 'photo' }],
    [{ editedCategory: 'decor' }, { editedCategory: 'decor' }],
    [{ disposalMethod: 'sold' }, { disposalMethod: 'sold' }],
    [{ reasonText: 'Itchy' }, { reasonCode: 'never_used', reasonText: 'Itchy' }],
    [{ priceText: '5' }, { priceMinor: 500, priceCurrency: 'USD' }],
    [
      { boughtAt: '2020-01-01' },
      { boughtAt: '2020-01-01', lastUsedAt: null, letGoAt: '2026-06-15' },
    ],
  ])('returns only the whole group of %j', (draftChanges, expectedChanges) => {
    const session = createEditSession(buildExhibit(), 'en-US');
    const draft = { ...session.draft, ...draftChanges };
    const input = createInputSchema(buildDraftContext(), String).parse(draft);

    expect(selectChanges({ ...session, draft }, input)).toStrictEqual(expectedChanges);
  });
});
