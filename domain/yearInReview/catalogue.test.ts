import { buildExhibit } from '@/test/support/factories';

import { partitionCatalogueExhibits } from './catalogue';

describe('partitionCatalogueExhibits', () => {
  it('orders exhibits by let-go date, then by number', () => {
    const [illustrated] = partitionCatalogueExhibits([
      buildExhibit({ number: 1, letGoAt: '2026-05-01' }),
      buildExhibit({ number: 3, letGoAt: '2026-02-01' }),
      buildExhibit({ number: 2, letGoAt: '2026-02-01' }),
    ]);

    expect(illustrated.map((exhibit) => exhibit.number)).toEqual([2, 3, 1]);
  });

  it('lists the exhibits ranked after the first 630', () => {
    const exhibit = buildExhibit();
    const exhibits = Array.from({ length: 632 }, (_, index) => ({ ...exhibit, number: index + 1 }));

    const [, listed] = partitionCatalogueExhibits(exhibits);

    expect(listed.map(({ number }) => number)).toEqual([631, 632]);
  });
});
