import fc from 'fast-check';

import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';

import { respondToReviews } from './reviewRepository';
import { searchExhibits } from './searchRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function addNames(names) {
  for (const name of names) addTestExhibit(database, { name });
}

function searchNames(searchText, options) {
  const { similar, close, sameCategory } = searchExhibits(database, searchText, options);
  const listNames = (group) => group?.matches.map(({ exhibit }) => exhibit.name) ?? [];
  return {
    similar: listNames(similar),
    close: listNames(close),
    category: listNames(sameCategory),
  };
}

describe('similar names', () => {
  it.each([
    ['BLENDER', 'Blender'],
    ['ｂｌｅｎｄｅｒ', 'Blender'],
    ['b', 'Old blender'],
    ['blen', 'Blender'],
    ['blenders', 'Blender'],
    ['shoe', 'Running shoes'],
    ['knives', 'Bread knife'],
    ['knife', 'Steak knives'],
    ['battery', 'AA batteries'],
    ['mice', 'Wireless mouse'],
    ['lapiz', 'Lápices de colores'],
    ['lápices', 'Lapiz'],
    ['sartenes', 'Sartén'],
    ['camara', 'Cámara'],
    ['shoes running', 'Running shoes'],
    ['tshirt', 'T-shirt'],
    ['t shirt', 'T-shirt'],
    ['teapot', 'Tea pot'],
    ["grandma's", 'Grandma’s clock'],
    ['loreal', 'L’Oréal serum'],
    ['iphone13', 'iPhone 13'],
    ['🎸', 'Old 🎸'],
    ['t', '白いTシャツ'],
    ['靴', '黒い革靴'],
    ['炊飯', '電気炊飯器'],
    ['しゅーず', '赤いランニングシューズ'],
    ['ﾐｷｻｰ', 'ミキサー'],
    ['운동', '빨간운동화'],
    ['운동ㅎ', '운동화'],
    ['전기포트', '전기 포트'],
    ['전기 포트', '전기포트'],
  ])('"%s" matches "%s"', (searchText, name) => {
    addNames([name]);

    expect(searchNames(searchText).similar).toEqual([name]);
  });

  it('ranks the whole name, then whole words, then word starts', () => {
    addNames(['Pen', 'Fountain pen', 'Pencil']);

    expect(searchNames('pen').similar).toEqual(['Pen', 'Fountain pen', 'Pencil']);
  });

  it('orders equal matches by latest let-go date', () => {
    addTestExhibit(database, { name: 'Red mug', letGoAt: '2026-03-01' });
    addTestExhibit(database, { name: 'Blue mug', letGoAt: '2025-03-01' });
    addTestExhibit(database, { name: 'Green mug', letGoAt: '2026-04-01' });

    expect(searchNames('mug').similar).toEqual(['Green mug', 'Red mug', 'Blue mug']);
  });

  it('summarizes the matches beyond the limit too', () => {
    for (const reasonCode of ['broken', 'broken', 'duplicate']) {
      addTestExhibit(database, { name: 'Mug', reasonCode });
    }

    const { similar } = searchExhibits(database, 'mug', { limits: { similar: 1, close: 1 } });

    expect(similar).toMatchObject({
      matches: [{ exhibit: { reasonCode: 'duplicate' } }],
      matchCount: 3,
      mostCommonReason: 'broken',
    });
  });

  it('includes the review answer', () => {
    const { id } = addTestExhibit(database, { name: 'Mug' });
    respondToReviews(database, { reviewIds: [id], response: 'some_regret' }, buildEditContext());

    expect(searchExhibits(database, 'mug').similar.matches[0].answer).toBe('some_regret');
  });
});

describe('close names', () => {
  it.each([
    ['red running shoes', 'Running shoes'],
    ['red running shoes', 'Blue trail shoe'],
    ['red zorbifier', 'Zorbifier'],
    ['phone', 'Headphones'],
    ['phones', 'Smartphone'],
    ['zapatillas rojas', 'Zapatillas de correr'],
    ['赤いミキサー', '古いミキサー'],
    ['빨간운동화', '파란 운동화'],
  ])('"%s" matches "%s"', (searchText, name) => {
    addNames([name]);

    expect(searchNames(searchText).close).toEqual([name]);
  });

  it('ranks a match inside a word below a whole word', () => {
    addNames(['Fountain pen', 'Open shelf']);

    expect(searchNames('pen')).toMatchObject({ similar: ['Fountain pen'], close: ['Open shelf'] });
  });

  it('ranks names with more of the words first', () => {
    addNames(['Running shoes', 'Dress shoes']);

    expect(searchNames('red running shoes').close).toEqual(['Running shoes', 'Dress shoes']);
  });
});

describe('typos', () => {
  it.each([
    ['blnder', 'Blender'],
    ['blendder', 'Blender'],
    ['belnder', 'Blender'],
    ['vlender', 'Blender'],
    ['blnders', 'Blender'],
    ['red blendr', 'Old blender'],
    ['chiar', 'Dining chairs'],
    ['headphn', 'Headphones'],
    ['vatidora', 'Batidora'],
    ['プレンダー', '古いブレンダー'],
    ['운동하', '빨간 운동화'],
  ])('"%s" matches "%s"', (searchText, name) => {
    addNames([name]);

    expect(searchNames(searchText).close).toEqual([name]);
  });

  it('are not corrected when a name matches', () => {
    addNames(['Blnder', 'Blender']);

    expect(searchNames('blnder')).toMatchObject({ similar: ['Blnder'], close: [] });
  });
});

describe('unrelated names', () => {
  it.each([
    ['', 'Blender'],
    ['%', 'Blender'],
    ['*', 'Blender'],
    ["' OR 1=1 --", 'Blender'],
    ['blndr', 'Blender'],
    ['mog', 'Mug'],
    ['skirt', 'Shirt'],
    ['black', 'Blanket'],
    ['red running shoes', 'Red lamp'],
    ['phone case', 'Pencil case'],
    ['운동화', '동화'],
    ['バッグ', 'パック'],
    ['telescope', ''],
  ])('"%s" does not match "%s"', (searchText, name) => {
    addNames([name]);

    expect(searchNames(searchText)).toMatchObject({ similar: [], close: [] });
  });
});

describe('the same category', () => {
  it('lists exhibits of the inferred category without the name matches', () => {
    addNames(['Blender', 'Stockpot', 'Wool sweater']);

    expect(searchNames('blender').category).toEqual(['Stockpot']);
  });

  it('never lists the category "other"', () => {
    addNames(['Zorbifier']);

    expect(searchExhibits(database, 'quuxinator').sameCategory).toBeNull();
  });

  it('selects a category by its label', () => {
    addNames(['Headphones']);
    const options = { categoryLabels: { electronics: 'Electrónica' } };

    expect(searchNames('electronica', options).category).toEqual(['Headphones']);
  });

  it.each([
    [5, false],
    [6, true],
  ])('with %i exhibits sets hasMore to %s', (exhibitCount, expected) => {
    addNames(Array(exhibitCount).fill('Stockpot'));

    expect(searchExhibits(database, 'blender').sameCategory.hasMore).toBe(expected);
  });
});

it('finds the item among arbitrary other characters', () => {
  addNames(['Blender']);
  const noise = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.string({ maxLength: 4 }),
  );

  fc.assert(
    fc.property(noise, (text) => {
      const { similar, close } = searchNames(`blender ${text}`);
      expect([...similar, ...close]).toEqual(['Blender']);
    }),
    { seed: 1, numRuns: 300 },
  );
});
