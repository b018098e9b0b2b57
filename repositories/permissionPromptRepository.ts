import { z } from 'zod';

import { defineLocalState } from './localStateRepository';

/** The sheet that explains notifications: absent before the first save, `pending` until answered. */
export const permissionPromptState = defineLocalState(
  'notificationPermissionPrompt',
  z.enum(['pending', 'completed']),
);
