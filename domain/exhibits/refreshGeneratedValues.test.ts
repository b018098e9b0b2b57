import { buildExhibit } from '@/test/support/factories';

import { refreshGeneratedValues } from './refreshGeneratedValues';

const { editedAt } = buildExhibit();
const RENAMED = { name: 'Blender', editedAt: { ...editedAt, name: editedAt.name + 1000 } };
const REASON_EDITED = { editedAt: { ...editedAt, reason: editedAt.reason + 1000 } };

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
      'follows a replaced text of Other',
      { ...REASON_EDITED, title: 'Wool sweater, itchy', reasonCode: 'other', reasonText: 'moths' },
      'Wool sweater, moths',
    ],
    [
      'keeps its separator before a replaced text of Other',
      { ...REASON_EDITED, name: '傘', title: '傘、重い', reasonCode: 'other', reasonText: '派手' },
      '傘、派手',
    ],
    [
      'drops the text of Other once the reason is another',
      { ...REASON_EDITED, title: 'Wool sweater, itchy', reasonCode: 'broken' },
      'Wool sweater',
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
