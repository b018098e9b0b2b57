import { buildDraft, buildDraftContext } from '@/test/support/captureFactories';

import { listBatchInputs } from './batch';
import { EMPTY_ENTRY } from './captureEntry';

const photoEntry = { ...EMPTY_ENTRY, photoId: 'photo' };
const listInputs = (queue, source = {}) =>
  listBatchInputs(queue, buildDraft(source), buildDraftContext());

describe('listBatchInputs', () => {
  it('shares the reason, how it left and the let-go date', () => {
    const sharedFields = {
      reasonCode: 'no_space',
      disposalMethod: 'donated',
      letGoAt: '2025-03-01',
    };

    expect(listInputs([photoEntry], sharedFields)).toMatchObject([sharedFields]);
  });

  it('does not share the name, the note, the price or the bought date', () => {
    const source = { reasonText: 'A gift', priceText: '5', boughtAt: '2020-01-01' };

    expect(listInputs([photoEntry], source)).toMatchObject([
      { name: '', reasonText: null, priceMinor: null, boughtAt: null },
    ]);
  });

  it('shares the text of the reason Other', () => {
    const source = { reasonCode: 'other', reasonText: 'moving abroad' };

    expect(listInputs([photoEntry], source)).toMatchObject([{ reasonText: 'moving abroad' }]);
  });

  it('keeps the reason of an entry that has its own', () => {
    const entry = { ...photoEntry, draft: buildDraft({ reasonCode: 'broken' }) };

    expect(listInputs([entry])).toMatchObject([{ reasonCode: 'broken' }]);
  });

  it('stops before an invalid entry', () => {
    const invalidEntry = { ...photoEntry, draft: buildDraft({ priceText: 'abc' }) };

    expect(listInputs([photoEntry, invalidEntry, photoEntry])).toHaveLength(1);
  });
});
