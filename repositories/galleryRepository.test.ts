import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildExhibit } from '@/test/support/factories';

import { storeExhibits } from './exhibitRepository';
import { countGalleryExhibits, listGalleryExhibitIds, listGalleryPage } from './galleryRepository';

function readAllPages(database, filter) {
  const pages = [listGalleryPage(database, filter, null)];
  while (pages.at(-1).nextCursor) {
    pages.push(listGalleryPage(database, filter, pages.at(-1).nextCursor));
  }
  return pages.flatMap((page) => page.exhibits);
}

describe('filters', () => {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
    [
      { name: '100% wool sweater', letGoAt: '2026-01-01', disposalMethod: 'donated' },
      { name: 'Lámpara', letGoAt: '2025-12-31', reasonCode: 'broken', reasonText: 'From Lisbon' },
      { name: 'tax_return', letGoAt: '2026-03-01', editedTitle: 'Dad’s paperwork' },
      { name: '', letGoAt: '2026-03-01', photoRemoteId: 'photo' },
      { name: 'セーター', letGoAt: '2024-05-05', reasonCode: 'broken' },
    ].forEach((input) => addTestExhibit(database, input));
  });

  const cases = [
    [{}, [4, 3, 1, 2, 5]],
    [{ year: 2026 }, [4, 3, 1]],
    [{ year: 2025 }, [2]],
    [{ year: 2020 }, []],
    [{ category: 'clothing' }, [1, 5]],
    [{ category: 'clothing', year: 2024 }, [5]],
    [{ category: 'clothing', reasonCode: 'broken' }, [5]],
    [{ disposalMethod: 'donated' }, [1]],
    [{ needsName: true }, [4]],
    [{ needsName: false }, [4, 3, 1, 2, 5]],
    [{ searchText: ' ' }, [4, 3, 1, 2, 5]],
    [{ searchText: 'LAMPARA' }, [2]],
    [{ searchText: 'lisbon' }, [2]],
    [{ searchText: "dad's paper" }, [3]],
    [{ searchText: 'sweater wool' }, [1]],
    [{ searchText: 'せーたー' }, [5]],
    [{ searchText: 'No. 004' }, [4]],
    [{ searchText: '2' }, [2]],
    [{ searchText: '2', category: 'clothing' }, []],
    [{ searchText: '100' }, [1]],
    [{ searchText: '%' }, [1]],
    [{ searchText: '_' }, [3]],
  ];

  it.each(cases)('lists %j as numbers %j', (filter, expectedNumbers) => {
    expect(readAllPages(database, filter).map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it.each(cases)('counts the exhibits that %j lists', (filter, expectedNumbers) => {
    expect(countGalleryExhibits(database, filter)).toBe(expectedNumbers.length);
  });

  it.each(cases)('returns an id for each exhibit that %j lists', (filter, expectedNumbers) => {
    expect(listGalleryExhibitIds(database, filter)).toHaveLength(expectedNumbers.length);
  });

  it('accepts a pasted text of 2,000 words', () => {
    expect(countGalleryExhibits(database, { searchText: 'wool '.repeat(2000) })).toBe(1);
  });
});

describe('listGalleryPage', () => {
  async function createMuseum(buildOverrides) {
    const database = await createTestDatabase();
    storeExhibits(
      database,
      Array.from({ length: 60 }, (_, index) => buildExhibit(buildOverrides(index))),
    );
    return database;
  }

  it('returns 24 exhibits a page', async () => {
    const database = await createMuseum((index) => ({ number: index + 1 }));

    expect(listGalleryPage(database, {}, null).exhibits).toHaveLength(24);
  });

  it('returns every exhibit once when dates and numbers repeat', async () => {
    const database = await createMuseum(() => ({ number: 1 }));

    const exhibitIds = readAllPages(database, {}).map(({ id }) => id);

    expect([exhibitIds.length, new Set(exhibitIds).size]).toEqual([60, 60]);
  });

  it('keeps later pages within the year', async () => {
    const database = await createMuseum((index) => ({
      number: index + 1,
      letGoAt: index < 10 ? '2025-12-31' : '2026-01-01',
    }));

    expect(readAllPages(database, { year: 2026 })).toHaveLength(50);
  });

  it('returns no full-size file name', async () => {
    const database = await createMuseum(() => ({ photoFileName: 'full', cutoutFileName: 'full' }));

    expect(Object.values(listGalleryPage(database, {}, null).exhibits[0])).not.toContain('full');
  });
});
