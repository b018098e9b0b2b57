import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildExhibit } from '@/test/support/factories';

import { storeExhibits } from './exhibitRepository';
import { getWidgetSnapshot } from './widgetRepository';

describe('getWidgetSnapshot', () => {
  it('counts the year and takes the last exhibit added, even a back-dated one', async () => {
    const database = await createTestDatabase();
    addTestExhibit(database, { letGoAt: '2026-03-01' });
    addTestExhibit(database, { name: 'Blender', letGoAt: '2025-03-01' });

    expect(getWidgetSnapshot(database, 2026)).toEqual({
      year: 2026,
      exhibitCount: 1,
      latestExhibit: { number: 2, name: 'Blender', category: 'kitchen', media: null },
    });
  });

  it('uses the title of an exhibit without a name', async () => {
    const database = await createTestDatabase();
    storeExhibits(database, [buildExhibit({ name: '', title: 'From the attic' })]);

    expect(getWidgetSnapshot(database, 2026).latestExhibit.name).toBe('From the attic');
  });

  it('prefers the cut-out to the photo', async () => {
    const database = await createTestDatabase();
    storeExhibits(database, [
      buildExhibit({ photoThumbnailFileName: 'a.jpg', cutoutThumbnailFileName: 'b.webp' }),
    ]);

    expect(getWidgetSnapshot(database, 2026).latestExhibit.media).toEqual({
      type: 'cutout',
      fileName: 'b.webp',
    });
  });

  it('has no media while the device holds only the full-size photo', async () => {
    const database = await createTestDatabase();
    storeExhibits(database, [buildExhibit({ photoFileName: 'a.full.jpg' })]);

    expect(getWidgetSnapshot(database, 2026).latestExhibit.media).toBeNull();
  });
});
