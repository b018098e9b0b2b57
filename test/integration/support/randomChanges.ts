import type { Random } from '@/benchmarks/support/random';
import { CATEGORIES } from '@/domain/categories/category';
import { addDays } from '@/domain/dates/calendarDate';
import { DISPOSAL_METHODS, EXHIBIT_KINDS, REASON_CODES } from '@/domain/exhibits/exhibit';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { REVIEW_ANSWERS } from '@/domain/reviews/review';
import { updateSettings } from '@/repositories/settingsRepository';
import { TEST_TODAY } from '@/test/support/factories';

import type { TestDevice } from './testDevice';

export const CHANGE_TYPES = ['add', 'edit', 'photo', 'review', 'delete', 'settings'] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

function drawEdit({ drawInteger, drawItem }: Random): Partial<ExhibitInput> {
  const value = drawInteger(1, 9999);
  const letGoAt = addDays(TEST_TODAY, -drawInteger(0, 60));
  return drawItem<Partial<ExhibitInput>>([
    { name: `Name ${value}` },
    { editedTitle: `Title ${value}` },
    { kind: drawItem(EXHIBIT_KINDS) },
    { editedCategory: drawItem(CATEGORIES) },
    { reasonCode: drawItem(REASON_CODES), reasonText: `Note ${value}` },
    { disposalMethod: drawItem(DISPOSAL_METHODS) },
    { priceMinor: value, priceCurrency: drawItem(['USD', 'KRW']) },
    { boughtAt: addDays(letGoAt, -value), lastUsedAt: letGoAt, letGoAt },
  ]);
}

/** `photoId` is that of a photo which `device` holds and no exhibit uses. */
export function applyRandomChange(
  random: Random,
  device: TestDevice,
  {
    changeType,
    exhibitId,
    photoId,
  }: { changeType: ChangeType; exhibitId?: string; photoId: string },
): unknown {
  const { drawBoolean, drawItem } = random;
  if (changeType === 'add' || exhibitId === undefined) {
    return device.addExhibit({
      ...drawEdit(random),
      photoRemoteId: drawBoolean(30) ? photoId : null,
    });
  }
  switch (changeType) {
    case 'edit':
      return device.editExhibit(exhibitId, { ...drawEdit(random), ...drawEdit(random) });
    case 'photo':
      return device.editExhibit(exhibitId, { photoRemoteId: drawBoolean(80) ? photoId : null });
    case 'review':
      return device.answerReview(exhibitId, drawBoolean(50) ? 'skip' : drawItem(REVIEW_ANSWERS));
    case 'delete':
      return device.deleteExhibit(exhibitId);
    case 'settings':
      return device.saveChange(updateSettings, {
        displayCurrency: drawItem(['EUR', 'JPY', 'KRW']),
      });
  }
}
