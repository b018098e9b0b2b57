import { buildExhibit } from '@/test/support/factories';

import { refreshGeneratedValues } from './refreshGeneratedValues';

const { editedAt } = buildExhibit();
const RENAMED = { name: 'Blender', editedAt: { ...editedAt, name: editedAt.name + 1000 } };

describe('the title of a merged exhibit', () => {
  it.each([
    ['follows the name', RENAMED, 'Blender, never once used'],
    ['follows the reason', { reasonCode: 'broken' }, 'Wool sweater, used to the very end'],
    ['follows the last-used date', { lastUsedAt: '2026-01-01' }, 'Wool sweater, hardly worn'],
    [
      'keeps its language',
      { name: 'セーター', title: 'シャツ、一度も身につけずに', reasonCode: 'no_space' },
      'セーター、場所をゆずって',
    ],
    [
      'keeps the text of Other',
      { ...RENAMED, title: 'Mixer, too loud', reasonCode: 'other', reasonText: 'too loud' },
      'Blender, too loud',
    ],
    [
      'stays once the user has edited it',
      { ...RENAMED, title: 'Mixer, one of two', isTitleEdited: true },
      'Mixer, one of two',
    ],
    [
      'stays when its wording is unknown',
      { title: 'Wool sweater, unworn' },
      'Wool sweater, unworn',
    ],
  ] as const)('%s', (_name, overrides, expected) => {
    expect(refreshGeneratedValues(buildExhibit(overrides)).title).toBe(expected);
  });
});

describe('the category of a merged exhibit', () => {
  it.each([
    ['follows the name', RENAMED, 'kitchen'],
    ['stays once the user has chosen it', { ...RENAMED, isCategoryEdited: true }, 'clothing'],
    ['stays while the name is unedited', { category: 'decor' }, 'decor'],
  ] as const)('%s', (_name, overrides, expected) => {
    expect(refreshGeneratedValues(buildExhibit(overrides)).category).toBe(expected);
  });
});
