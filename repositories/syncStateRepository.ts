import { z } from 'zod';

import type { Timestamp } from '@/domain/dates/timestamp';
import { type Account, LINKED_PROVIDERS } from '@/domain/sync/account';

import { defineLocalState } from './localStateRepository';

export const accountState = defineLocalState<Account>(
  'account',
  z.object({
    ownerId: z.string(),
    linkedProviders: z.array(z.enum(LINKED_PROVIDERS)),
    hasRecoveryCode: z.boolean(),
    isSignInNeeded: z.boolean(),
  }),
);

/** In SQLite, not beside the token: a reinstall that keeps the keychain must pull everything. */
export const cursorState = defineLocalState('syncCursor', z.string());

export const lastSyncedAtState = defineLocalState<Timestamp>('lastSyncedAt', z.string());

/** Set when the museum was erased because its account was deleted on another device. */
export const deletionNoticeState = defineLocalState('deletionNotice', z.literal(true));
