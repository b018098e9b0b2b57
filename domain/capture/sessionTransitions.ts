import {
  applyAttachment,
  type Attachment,
  type CaptureEntry,
  EMPTY_ENTRY,
  hasEmptyDraft,
  isEmptyEntry,
} from './captureEntry';
import { type CaptureSession, EMPTY_SESSION, listEntries } from './captureSession';

/** Loads the first of `entries` into the form and queues the others. */
function loadEntries(session: CaptureSession, entries: readonly CaptureEntry[]): CaptureSession {
  const [current = EMPTY_ENTRY, ...queue] = entries;
  return { ...session, current, queue, revision: session.revision + 1 };
}

function createEntries(attachments: readonly Attachment[]): CaptureEntry[] {
  return attachments.map((attachment) => applyAttachment(EMPTY_ENTRY, attachment));
}

export function endSession(session: CaptureSession): CaptureSession {
  return { ...EMPTY_SESSION, revision: session.revision + 1 };
}

export function updateCurrentEntry(
  session: CaptureSession,
  changes: Partial<CaptureEntry>,
): CaptureSession {
  return { ...session, current: { ...session.current, ...changes } };
}

/** The first attachment joins the form; the others come next. */
export function addPickedAttachments(
  session: CaptureSession,
  [firstAttachment, ...otherAttachments]: readonly Attachment[],
): CaptureSession {
  if (!firstAttachment) return session;
  return {
    ...session,
    revision: firstAttachment.type === 'file' ? session.revision + 1 : session.revision,
    current: applyAttachment(session.current, firstAttachment),
    queue: [...createEntries(otherAttachments), ...session.queue],
    unreadableCount: 0,
  };
}

/** Shared attachments wait behind a form in progress. */
export function addSharedAttachments(
  session: CaptureSession,
  attachments: readonly Attachment[],
): CaptureSession {
  const queue = [...session.queue, ...createEntries(attachments)];
  return isEmptyEntry(session.current) ? loadEntries(session, queue) : { ...session, queue };
}

export function setStoredPhoto(
  session: CaptureSession,
  pendingUri: string,
  photoId: string,
): CaptureSession {
  const pendingEntry = listEntries(session).find((entry) => entry.pendingUri === pendingUri);
  const updateEntry = (entry: CaptureEntry): CaptureEntry =>
    entry === pendingEntry ? { ...entry, photoId, pendingUri: null } : entry;
  return {
    ...session,
    current: updateEntry(session.current),
    queue: session.queue.map(updateEntry),
  };
}

/** A form left without a photo takes the next one, and keeps what was typed. */
export function dropUnreadablePhoto(session: CaptureSession, pendingUri: string): CaptureSession {
  const pendingEntry = listEntries(session).find((entry) => entry.pendingUri === pendingUri);
  if (!pendingEntry) return session;

  const reportedSession = { ...session, unreadableCount: session.unreadableCount + 1 };
  if (pendingEntry !== session.current) {
    const queue = session.queue
      .map((entry) => (entry === pendingEntry ? { ...entry, pendingUri: null } : entry))
      .filter((entry) => !isEmptyEntry(entry));
    return { ...reportedSession, queue };
  }

  const [nextEntry, ...queue] = session.queue;
  return pendingEntry.photoId === null && nextEntry && hasEmptyDraft(nextEntry)
    ? { ...reportedSession, current: { ...nextEntry, draft: pendingEntry.draft }, queue }
    : updateCurrentEntry(reportedSession, { pendingUri: null });
}

/** Whether Capture closes once its first `entryCount` entries are saved or skipped. */
export function isFinalStep(session: CaptureSession, entryCount: number): boolean {
  return !session.isKeepAdding && entryCount > session.queue.length;
}

/** Moves past the first `entryCount` entries. */
export function advanceSession(
  session: CaptureSession,
  outcome: 'saved' | 'skipped',
  entryCount = 1,
): CaptureSession {
  if (isFinalStep(session, entryCount)) return endSession(session);

  const remainingEntries = listEntries(session).slice(entryCount);
  return {
    ...loadEntries(session, remainingEntries),
    completedCount: remainingEntries.length > 0 ? session.completedCount + entryCount : 0,
    addedCount: session.addedCount + (outcome === 'saved' ? entryCount : 0),
    unreadableCount: 0,
  };
}

/** Puts the `entries` of an undone save before whatever the form holds now. */
export function restoreEntries(
  session: CaptureSession,
  entries: readonly CaptureEntry[],
  completedCount: number,
): CaptureSession {
  const laterEntries = listEntries(session).filter((entry) => !isEmptyEntry(entry));
  return {
    ...loadEntries(session, [...entries, ...laterEntries]),
    completedCount,
    addedCount: Math.max(session.addedCount - entries.length, 0),
  };
}
