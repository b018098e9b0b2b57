import { z } from 'zod';

import type { Database } from '@/database/database';
import { getNextReminderDate } from '@/domain/reviews/reminders';
import type { ReviewTime } from '@/domain/reviews/reviewTime';

import { defineLocalState } from './localStateRepository';
import { listDueGroups } from './reviewQueueRepository';
import { getSettings } from './settingsRepository';

const completionState = defineLocalState('permissionPromptCompleted', z.literal(true));

/** The sheet that explains notifications is shown once, as soon as there is a reminder to send. */
export function isPermissionPromptNeeded(database: Database, time: ReviewTime): boolean {
  return (
    completionState.read(database) === null &&
    getSettings(database).notificationsOn &&
    listDueGroups(database, getNextReminderDate(time)).length > 0
  );
}

export function completePermissionPrompt(database: Database): void {
  completionState.write(database, true);
}
