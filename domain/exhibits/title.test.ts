import { CATALOGUES } from '@/locales/catalogues';
import { buildExhibit } from '@/test/support/factories';

import { generateTitle, splitTitle } from './title';

describe('generateTitle', () => {
  it.each([
    [{ category: 'clothing' }, 'Thing, never once worn'],
    [{ category: 'shoes' }, 'Thing, never once worn'],
    [{ category: 'books' }, 'Thing, never once read'],
    [{ category: 'digital' }, 'Thing, never once opened'],
    [{ category: 'kitchen' }, 'Thing, never once used'],
    [{ category: 'clothing', lastUsedAt: '2026-01-01' }, 'Thing, hardly worn'],
    [{ reasonCode: 'broken', reasonText: 'The zip went' }, 'Thing, used to the very end'],
    [{ reasonCode: 'outgrown' }, 'Thing, fondly outgrown'],
    [{ reasonCode: 'duplicate' }, 'Thing, one of two'],
    [{ reasonCode: 'no_space' }, 'Thing, left to make room'],
    [{ reasonCode: 'changed_taste' }, 'Thing, from another chapter'],
    [{ reasonCode: 'other' }, 'Thing, let go for its own reasons'],
    [{ reasonCode: 'other', reasonText: 'too itchy' }, 'Thing, too itchy'],
    [{ name: '', reasonCode: 'duplicate' }, 'Untitled piece, one of two'],
  ])('titles %j', (fields, expected) => {
    const exhibit = buildExhibit({ name: 'Thing', ...fields });

    expect(generateTitle(exhibit, CATALOGUES.en.titles)).toBe(expected);
  });

  it.each([
    ['es', 'Botas', 'Botas, sin estrenar'],
    ['ja', 'セーター', 'セーター、一度も身につけずに'],
    ['ko', '스웨터', '스웨터, 착용 한 번 없이'],
  ])('uses the wording and punctuation of %s', (language, name, expected) => {
    expect(generateTitle(buildExhibit({ name }), CATALOGUES[language].titles)).toBe(expected);
  });
});

describe('splitTitle', () => {
  it.each([
    ['Shirt, never once worn', 'Shirt', false, 'Shirt,', ' never once worn'],
    ['Cup, blue, one of two', 'Cup, blue', false, 'Cup, blue,', ' one of two'],
    ['シャツ、場所をゆずって', 'シャツ', false, 'シャツ、', '場所をゆずって'],
    ['Untitled piece, one of two', '', false, 'Untitled piece,', ' one of two'],
    ['Shirt from Lisbon', 'Shirt', true, 'Shirt', ' from Lisbon'],
    ['Shirts I loved', 'Shirt', true, 'Shirts I loved', ''],
    ['Goodbye, old friend', 'Shirt', true, 'Goodbye, old friend', ''],
    ['Goodbye, old friend', '', true, 'Goodbye, old friend', ''],
  ])('splits %p of the name %p', (title, name, isTitleEdited, heading, suffix) => {
    expect(splitTitle({ title, name, isTitleEdited })).toEqual({ heading, suffix });
  });
});
