import { buildDraft } from '@/test/support/captureFactories';

import { EMPTY_ENTRY, toImageAttachment } from './captureEntry';
import { EMPTY_SESSION, getQueuePosition, listEntries, listPendingUris } from './captureSession';
import {
  addPickedAttachments,
  addSharedAttachments,
  advanceSession,
  dropUnreadablePhoto,
  restoreEntries,
  updateCurrentEntry,
} from './sessionTransitions';

const typedSession = updateCurrentEntry(EMPTY_SESSION, { draft: buildDraft({ name: 'Lamp' }) });
const pickImages = (session, uris) => addPickedAttachments(session, uris.map(toImageAttachment));

describe('addPickedAttachments', () => {
  it('puts picked photos before those already queued', () => {
    const session = addSharedAttachments(typedSession, [toImageAttachment('shared')]);

    expect(listPendingUris(pickImages(session, ['a', 'b']))).toEqual(['a', 'b', 'shared']);
  });

  it('does not reload the form for a photo', () => {
    expect(pickImages(typedSession, ['a']).revision).toBe(0);
  });
});

describe('dropUnreadablePhoto', () => {
  it('gives the form the next photo and keeps what was typed', () => {
    const session = dropUnreadablePhoto(pickImages(typedSession, ['a', 'b']), 'a');

    expect(listEntries(session)).toMatchObject([{ pendingUri: 'b', draft: { name: 'Lamp' } }]);
  });

  it('keeps the photo that the unreadable one was to replace', () => {
    const session = pickImages(updateCurrentEntry(typedSession, { photoId: 'old' }), ['a']);

    expect(dropUnreadablePhoto(session, 'a').current).toMatchObject({
      photoId: 'old',
      pendingUri: null,
    });
  });

  it('does not report a photo that was already discarded', () => {
    expect(dropUnreadablePhoto(typedSession, 'a').unreadableCount).toBe(0);
  });
});

describe('advanceSession', () => {
  it('does not count a skipped entry as added', () => {
    expect(advanceSession(pickImages(EMPTY_SESSION, ['a', 'b']), 'skipped').addedCount).toBe(0);
  });

  it('has no queue position after the last entry under Keep adding', () => {
    const session = pickImages({ ...EMPTY_SESSION, isKeepAdding: true }, ['a', 'b']);

    expect(getQueuePosition(advanceSession(session, 'saved', 2))).toBeNull();
  });
});

describe('restoreEntries', () => {
  it('queues the form in progress behind the restored entry', () => {
    const restoredEntry = { ...EMPTY_ENTRY, draft: buildDraft({ name: 'Mug' }) };

    const entries = listEntries(restoreEntries(typedSession, [restoredEntry], 0));

    expect(entries.map((entry) => entry.draft.name)).toEqual(['Mug', 'Lamp']);
  });
});
