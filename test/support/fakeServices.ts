import { createHash, randomUUID } from 'node:crypto';

import { createBufferedEmitter } from '@/dev/fakes/bufferedEmitter';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeImageEncoder } from '@/dev/fakes/FakeImageEncoder';
import { FakeLocalization, toDeviceLocale } from '@/dev/fakes/FakeLocalization';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { FakeNotifier } from '@/dev/fakes/FakeNotifier';
import { FakePhotoPicker } from '@/dev/fakes/FakePhotoPicker';
import { FakeShareSheet } from '@/dev/fakes/FakeShareSheet';
import { MemoryFileStore } from '@/dev/fakes/MemoryFileStore';
import { resolveLocale } from '@/domain/locale/locale';
import { createEmitter } from '@/lib/emitter';

import { createTestDatabase } from './database';
import { TEST_NOW } from './factories';

function createMemoryTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token: string) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** The services that need no React, on a migrated database. The network starts offline. */
export async function createFakeServices({
  now = TEST_NOW,
  timeZone = 'UTC',
  localeTag = 'en-US',
} = {}) {
  const deviceLocales = [toDeviceLocale(localeTag)];
  const database = await createTestDatabase(resolveLocale(deviceLocales).regionalCurrency);

  const clock = new FakeClock(now, timeZone);
  const fileStore = new MemoryFileStore();
  const foreground = createEmitter();
  return {
    database,
    openDatabase: () => database,
    appLifecycle: { subscribeToForeground: foreground.subscribe, enterForeground: foreground.emit },
    clock,
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    fileStore,
    imageEncoder: new FakeImageEncoder(fileStore),
    incomingShares: createBufferedEmitter(),
    localization: new FakeLocalization(deviceLocales),
    network: new FakeNetwork(),
    notifier: new FakeNotifier(clock),
    photoPicker: new FakePhotoPicker(),
    shareSheet: new FakeShareSheet(),
    tokenStore: createMemoryTokenStore(),
  };
}
