import { createTestDatabase } from '@/test/support/database';
import { buildEditContext } from '@/test/support/factories';

import { getSettings, initializeSettings, updateSettings } from './settingsRepository';

it('keeps the first regional currency when the region changes', async () => {
  const database = await createTestDatabase();

  initializeSettings(database, 'JPY');

  expect(getSettings(database).displayCurrency).toBe('USD');
});

it('advances editedAt only for the preference that changed', async () => {
  const database = await createTestDatabase();

  updateSettings(database, { displayCurrency: 'KRW' }, buildEditContext({ nowMs: 5000 }));

  expect(getSettings(database).editedAt).toEqual({ displayCurrency: 5000, notificationsOn: 0 });
});
