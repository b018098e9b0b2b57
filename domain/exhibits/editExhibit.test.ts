import { CATALOGUES } from '@/locales/catalogues';
import { buildEditContext, buildExhibitInput } from '@/test/support/factories';

import { createExhibit } from './createExhibit';
import { editExhibit } from './editExhibit';

const sweater = createExhibit(
  { id: 'id', number: 1 },
  buildExhibitInput(),
  buildEditContext({ nowMs: 1000 }),
);
const context = buildEditContext({ nowMs: 5000 });

describe('generated values', () => {
  it('follow the name', () => {
    expect(editExhibit(sweater, { name: 'Blender' }, context)).toMatchObject({
      title: 'Blender, never once used',
      category: 'kitchen',
    });
  });

  it('keep a title that the user edited', () => {
    const retitled = editExhibit(sweater, { editedTitle: 'Winter of 2019' }, context);

    expect(editExhibit(retitled, { name: 'Blender' }, context).title).toBe('Winter of 2019');
  });

  it('keep a category that the user chose', () => {
    const recategorized = editExhibit(sweater, { editedCategory: 'toys' }, context);

    expect(editExhibit(recategorized, { name: 'Blender' }, context).category).toBe('toys');
  });

  it('return when the user clears an edited title', () => {
    const retitled = editExhibit(sweater, { editedTitle: 'Winter of 2019' }, context);

    expect(editExhibit(retitled, { editedTitle: null }, context).title).toBe(
      'Wool sweater, never once worn',
    );
  });

  it('keep their language when the edit does not concern them', () => {
    const spanishContext = { ...context, titlePhrases: CATALOGUES.es.titles };

    expect(editExhibit(sweater, { disposalMethod: 'sold' }, spanishContext).title).toBe(
      'Wool sweater, never once worn',
    );
  });

  it('stay as another app version made them when only the note changes', () => {
    const storedValues = { category: 'decor', title: 'Wool sweater, unused' } as const;

    expect(
      editExhibit({ ...sweater, ...storedValues }, { reasonText: 'A gift' }, context),
    ).toMatchObject(storedValues);
  });

  it('give way to a chosen category that equals the inferred one', () => {
    const exhibit = { ...sweater, category: 'decor' } as const;

    expect(editExhibit(exhibit, { editedCategory: 'clothing' }, context).category).toBe('clothing');
  });

  it('make a file digital', () => {
    expect(editExhibit(sweater, { kind: 'file' }, context).category).toBe('digital');
  });
});

describe('editedAt', () => {
  it('advances for the changed group only', () => {
    const { editedAt } = editExhibit(sweater, { disposalMethod: 'sold' }, context);

    expect(editedAt).toEqual({ ...sweater.editedAt, disposalMethod: 5000 });
  });

  it('advances when the clock is behind', () => {
    const { editedAt } = editExhibit(sweater, { name: 'Scarf' }, buildEditContext({ nowMs: 10 }));

    expect(editedAt.name).toBe(1001);
  });

  it('advances by one for a regenerated title', () => {
    expect(editExhibit(sweater, { name: 'Scarf' }, context).editedAt.title).toBe(1001);
  });

  it('stays when nothing changed', () => {
    expect(editExhibit(sweater, { name: 'Wool sweater' }, context)).toBe(sweater);
  });
});

it('clears the cut-out when the photo changes', () => {
  const exhibit = {
    ...sweater,
    photoRemoteId: 'old',
    cutoutRemoteId: 'cutout',
    cutoutFileName: 'cutout.full.webp',
  };

  expect(editExhibit(exhibit, { photoRemoteId: 'new' }, context)).toMatchObject({
    photoFileName: 'new.full.jpg',
    cutoutRemoteId: null,
    cutoutFileName: null,
  });
});
