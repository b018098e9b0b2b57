import { upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { settings } from '@/database/schema';
import type { EditContext } from '@/domain/edits/editContext';
import {
  createDefaultSettings,
  editSettings,
  type Preferences,
  type Settings,
} from '@/domain/settings/settings';

import { enqueueRecords } from './outboxRepository';

export const SETTINGS_ID = 'settings';

function findSettings(database: Database): Settings | undefined {
  const { displayCurrency, notificationsOn, editedAt } = settings;
  return database.select({ displayCurrency, notificationsOn, editedAt }).from(settings).all()[0];
}

export function getSettings(database: Database): Settings {
  const storedSettings = findSettings(database);
  if (!storedSettings) throw new Error('Missing settings row: call initializeSettings first');
  return storedSettings;
}

/** Writes settings as given, without queueing them for sync. */
export function storeSettings(database: Database, record: Settings): void {
  upsertRows(database, settings, [{ id: SETTINGS_ID, ...record }]);
}

function saveSettings(database: Database, record: Settings): void {
  database.transaction((transaction) => {
    storeSettings(transaction, record);
    enqueueRecords(transaction, 'settings', [SETTINGS_ID]);
  });
}

/** Stores the defaults once, so that travelling does not change the display currency. */
export function initializeSettings(database: Database, regionalCurrency: string): void {
  if (!findSettings(database)) saveSettings(database, createDefaultSettings(regionalCurrency));
}

export function updateSettings(
  database: Database,
  changes: Partial<Preferences>,
  { nowMs }: EditContext,
): void {
  saveSettings(database, editSettings(getSettings(database), changes, nowMs));
}
