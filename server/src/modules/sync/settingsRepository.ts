import type { ColumnTypes } from '../../database/columns.js';
import type { Database } from '../../database/pool.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import type { Settings } from './recordSchemas.js';
import { saveVersionedRows, type VersionRange } from './versionRepository.js';

interface SettingsRow {
  display_currency: string;
  notifications_on: boolean;
  display_currency_edited_at: number;
  notifications_on_edited_at: number;
}

const SETTINGS_COLUMN_TYPES: ColumnTypes<SettingsRow> = {
  display_currency: 'text',
  notifications_on: 'boolean',
  display_currency_edited_at: 'bigint',
  notifications_on_edited_at: 'bigint',
};

export async function findSettings(
  database: Database,
  ownerId: string,
  range: VersionRange,
): Promise<Settings | null> {
  const { rows } = await database.query<SettingsRow>(
    'SELECT * FROM settings WHERE owner_id = $1 AND version > $2 AND version <= $3',
    [ownerId, range.after, range.through],
  );
  const [row] = rows;
  if (!row) return null;
  return {
    displayCurrency: row.display_currency,
    notificationsOn: row.notifications_on,
    editedAt: {
      displayCurrency: row.display_currency_edited_at,
      notificationsOn: row.notifications_on_edited_at,
    },
  };
}

export function saveSettings(transaction: OwnerTransaction, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    display_currency: settings.displayCurrency,
    notifications_on: settings.notificationsOn,
    display_currency_edited_at: settings.editedAt.displayCurrency,
    notifications_on_edited_at: settings.editedAt.notificationsOn,
  };
  return saveVersionedRows(transaction, 'settings', SETTINGS_COLUMN_TYPES, [row], 'upsert');
}
