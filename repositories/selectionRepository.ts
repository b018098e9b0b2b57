import type { Database } from '@/database/database';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import { splitIntoBatches } from '@/lib/splitIntoBatches';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import { findExhibits } from './exhibitRepository';
import { deleteExhibits, updateExhibits } from './exhibitWriteRepository';
import { requestPedestals } from './pedestalRepository';

const BATCH_SIZE = 200;

export type SelectionAction =
  | { type: 'update'; changes: Partial<ExhibitInput> }
  | { type: 'requestPedestals' }
  | { type: 'delete' };

export interface SelectionChange {
  exhibitIds: readonly string[];
  action: SelectionAction;
}

/** Skips exhibits that have a cut-out, which the user may have adjusted. */
function requestMissingPedestals(database: Database, selectedIds: readonly string[]): number {
  const exhibitIds = findExhibits(database, selectedIds)
    .filter((exhibit) => exhibit.cutoutRemoteId === null)
    .map((exhibit) => exhibit.id);
  return requestPedestals(database, { exhibitIds });
}

function changeBatch(
  database: Database,
  { exhibitIds, action }: SelectionChange,
  context: EditContext,
): number {
  switch (action.type) {
    case 'update':
      updateExhibits(database, { exhibitIds, changes: action.changes }, context);
      return exhibitIds.length;
    case 'requestPedestals':
      return requestMissingPedestals(database, exhibitIds);
    case 'delete':
      deleteExhibits(database, exhibitIds, context);
      return exhibitIds.length;
  }
}

/**
 * Commits one batch at a time, so that the screen keeps drawing, and calls `onProgress` between
 * batches. Repeating a change that failed completes it. Returns how many exhibits it applied to.
 */
export async function changeSelection(
  database: Database,
  { exhibitIds, action }: SelectionChange,
  context: EditContext,
  onProgress: (completedCount: number) => void,
): Promise<number> {
  let appliedCount = 0;
  for (const [batchIndex, batch] of splitIntoBatches(exhibitIds, BATCH_SIZE).entries()) {
    if (batchIndex > 0) {
      onProgress(batchIndex * BATCH_SIZE);
      await yieldToEventLoop();
    }
    appliedCount += changeBatch(database, { exhibitIds: batch, action }, context);
  }
  return appliedCount;
}
