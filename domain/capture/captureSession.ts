import { z } from 'zod';

import type { Exhibit } from '@/domain/exhibits/exhibit';

import { type CaptureEntry, captureEntrySchema, EMPTY_ENTRY, isEmptyEntry } from './captureEntry';

export const MAX_PICKED_PHOTO_COUNT = 100;

export const captureSessionSchema = z.object({
  /** Advances whenever the form must load `current` again. A save names the one it belongs to. */
  revision: z.number(),
  current: captureEntrySchema,
  queue: z.array(captureEntrySchema),
  /** Entries saved or skipped since the queue began. */
  completedCount: z.number(),
  addedCount: z.number(),
  unreadableCount: z.number(),
  isKeepAdding: z.boolean(),
});

/** Everything in Capture from opening it to closing it. */
export type CaptureSession = z.infer<typeof captureSessionSchema>;

export const EMPTY_SESSION: CaptureSession = {
  revision: 0,
  current: EMPTY_ENTRY,
  queue: [],
  completedCount: 0,
  addedCount: 0,
  unreadableCount: 0,
  isKeepAdding: false,
};

/** One save, of an exhibit or a batch. The first entries of `previousSession` became `exhibits`. */
export interface CaptureSave {
  exhibits: Exhibit[];
  previousSession: CaptureSession;
}

export function listEntries({ current, queue }: CaptureSession): CaptureEntry[] {
  return [current, ...queue];
}

export function listPhotoIds(session: CaptureSession): string[] {
  return listEntries(session).flatMap((entry) => entry.photoId ?? []);
}

export function listPendingUris(session: CaptureSession): string[] {
  return listEntries(session).flatMap((entry) => entry.pendingUri ?? []);
}

export function countUnsavedEntries(session: CaptureSession): number {
  return listEntries(session).filter((entry) => !isEmptyEntry(entry)).length;
}

export interface QueuePosition {
  position: number;
  totalCount: number;
}

/** Returns the numbers of "4 of 60", or null outside a queue. */
export function getQueuePosition({ completedCount, queue }: CaptureSession): QueuePosition | null {
  const position = completedCount + 1;
  const totalCount = position + queue.length;
  return totalCount > 1 ? { position, totalCount } : null;
}
