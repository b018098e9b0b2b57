import { toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';

import type { Exhibit } from './exhibit';
import { getNewPhotoState } from './exhibitFiles';
import { type ExhibitInput, toExhibitFields } from './exhibitInput';

/** The file store must already hold the files of `input.photoRemoteId`. */
export function createExhibit(
  identity: Pick<Exhibit, 'id' | 'number'>,
  input: ExhibitInput,
  { nowMs, titlePhrases }: EditContext,
): Exhibit {
  return {
    ...identity,
    ...toExhibitFields(input, titlePhrases),
    ...getNewPhotoState(input.photoRemoteId),
    createdAt: toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
    editedAt: {
      name: nowMs,
      title: nowMs,
      kind: nowMs,
      category: nowMs,
      reason: nowMs,
      disposalMethod: nowMs,
      price: nowMs,
      dates: nowMs,
      photo: nowMs,
    },
  };
}
