import { z } from 'zod';

import { createEmitter, type Subscribe } from '@/lib/emitter';

export const DEV_SETTINGS_KEY = 'vitrine.devSettings';

const devSettingsSchema = z.object({
  clockOffsetDays: z.number().default(0),
  isOffline: z.boolean().default(false),
  isCameraDenied: z.boolean().default(false),
  areNotificationsDenied: z.boolean().default(false),
  /** Every database transaction fails, as on a full disk. */
  shouldSavesFail: z.boolean().default(false),
  /** The database fails to open once. */
  shouldNextLaunchFail: z.boolean().default(false),
  /** These three apply only to the browser preview. */
  isNotificationPromptPending: z.boolean().default(false),
  hasSafeAreaInsets: z.boolean().default(false),
  fontScale: z.number().default(1),
  /** Null follows the device. */
  localeTag: z.string().nullable().default(null),
  /** Lets a browser test use its own server. */
  apiUrl: z.string().optional(),
  /** The subject of the test login. */
  testAccount: z.string().default('alice'),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

export interface DevSettingsStore {
  getSettings: () => DevSettings;
  updateSettings: (changes: Partial<DevSettings>) => void;
  subscribe: Subscribe;
}

export function createDevSettingsStore(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): DevSettingsStore {
  const updates = createEmitter();
  let settings = devSettingsSchema.parse(JSON.parse(storage.getItem(DEV_SETTINGS_KEY) ?? '{}'));
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      storage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings));
      updates.emit();
    },
    subscribe: updates.subscribe,
  };
}
