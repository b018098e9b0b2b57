import { resolveLocale } from '@/domain/locale/locale';
import { clearMuseumTables, clearObsoleteFiles } from '@/repositories/erasureRepository';
import { initializeSettings } from '@/repositories/settingsRepository';
import { deletionNoticeState } from '@/repositories/syncStateRepository';

import type { SyncContext } from './syncContext';

/** Returns this device to the state of a new installation. */
export async function eraseMuseum(
  { database, fileStore, localization, tokenStore, onMuseumChange }: SyncContext,
  { hasDeletionNotice } = { hasDeletionNotice: false },
): Promise<void> {
  // Records go before the token: without a token, they would be backed up under a new owner.
  database.transaction((transaction) => {
    clearMuseumTables(transaction);
    initializeSettings(transaction, resolveLocale(localization.getLocales()).regionalCurrency);
    if (hasDeletionNotice) deletionNoticeState.write(transaction, true);
  });
  onMuseumChange();

  await tokenStore.deleteToken();
  await fileStore.deleteAllFiles();
  clearObsoleteFiles(database);
}
