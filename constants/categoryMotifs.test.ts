import { CATEGORIES } from '@/domain/categories/category';

import { createMotifStrokes } from './categoryMotifs';

describe('createMotifStrokes', () => {
  it('repeats the tile until it covers the size', () => {
    const [stroke] = createMotifStrokes('clothing', { width: 15, height: 9 });

    expect(stroke.d).toBe('M0 0m0 1l7 6 7-6M14 0m0 1l7 6 7-6');
  });

  it.each(CATEGORIES)('has no absolute command after the origin of a %s tile', (category) => {
    for (const { d } of createMotifStrokes(category, { width: 1, height: 1 })) {
      expect(d).toMatch(/^M0 0[^A-Z]+$/);
    }
  });
});
