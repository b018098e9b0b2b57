import { sql } from 'drizzle-orm';

import { requestPedestals } from '@/repositories/pedestalRepository';
import { getSettings, updateSettings } from '@/repositories/settingsRepository';
import { addTestExhibit, buildEditContext, buildExhibit } from '@/test/support/factories';
import { buildPullResponse, MOCK_API_URL, mockApi } from '@/test/support/mockApi';
import { createEngineServices } from '@/test/support/syncEngine';

const THUMBNAIL = {
  status: 200,
  data: new ArrayBuffer(1),
  headers: { 'content-type': 'image/jpeg' },
};

let device: Awaited<ReturnType<typeof createEngineServices>>;

beforeEach(async () => {
  device = await createEngineServices(MOCK_API_URL, { localeTag: 'es-ES' });
  mockApi();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function completeSync() {
  void device.engine.syncNow();
  await jest.runAllTimersAsync();
}

/** Returns the distinct values that `restoreProgress` takes from now on. */
function recordProgress() {
  const progressTexts = new Set<string>();
  device.engine.subscribe(() => {
    const progress = device.engine.getStatus().restoreProgress;
    if (progress)
      progressTexts.add(`${progress.stage} ${progress.completedCount}/${progress.totalCount}`);
  });
  return progressTexts;
}

/** Serves a museum whose exhibit N has the photo `photo-N`. Returns the downloaded paths. */
function serveMuseum(exhibitCount: number) {
  const exhibits = Array.from({ length: exhibitCount }, (_, index) => ({
    ...buildExhibit({ number: index + 1, photoRemoteId: `photo-${index + 1}` }),
    deletedAt: null,
  }));
  const downloadedPaths: unknown[] = [];
  const serveThumbnail = ({ url }: { url?: string }) => {
    downloadedPaths.push(url);
    return THUMBNAIL;
  };
  const pages = [
    { exhibits: exhibits.slice(-10), hasMore: true, remainingCount: exhibitCount - 10 },
    { exhibits: exhibits.slice(0, -10) },
  ];
  mockApi({
    'GET /sync': () => ({ status: 200, data: buildPullResponse(pages.shift()) }),
    ...Object.fromEntries(
      exhibits.map((exhibit) => [`GET /media/${exhibit.photoRemoteId}`, serveThumbnail]),
    ),
  });
  return downloadedPaths;
}

describe('the status', () => {
  it('is not backed up before the first sync', () => {
    expect(device.engine.getStatus()).toMatchObject({ phase: 'waiting', lastSyncedAt: null });
  });

  it('is syncing as soon as a sync is requested', async () => {
    const syncing = completeSync();

    expect(device.engine.getStatus().phase).toBe('syncing');
    await syncing;
  });

  it('has the time of the last backup', async () => {
    await completeSync();

    expect(device.engine.getStatus()).toMatchObject({
      phase: 'backed_up',
      lastSyncedAt: '2026-06-15T12:00:00.000Z',
    });
  });

  it('is unreachable after a server error', async () => {
    mockApi({ 'GET /sync': { status: 502 } });

    await completeSync();

    expect(device.engine.getStatus()).toMatchObject({ phase: 'unreachable', lastSyncedAt: null });
  });

  it('stays the same object while nothing changes', async () => {
    device.network.setOnline(false);
    await completeSync();
    const status = device.engine.getStatus();

    await completeSync();

    expect(device.engine.getStatus()).toBe(status);
  });
});

it('creates no new owner while the keychain is unreadable', async () => {
  await device.tokenStore.writeToken('existing-token');
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(device.tokenStore, 'readToken').mockRejectedValueOnce(new Error('Keychain locked'));

  await completeSync();

  expect(device.engine.getStatus().phase).toBe('device_error');
  expect(await device.tokenStore.readToken()).toBe('existing-token');
});

describe('restoring a museum', () => {
  it('reports the progress of records', async () => {
    serveMuseum(12);
    const progressTexts = recordProgress();

    await completeSync();

    expect([...progressTexts]).toEqual(['records 10/12']);
    expect(device.engine.getStatus().restoreProgress).toBeNull();
  });

  it('reports the progress of images', async () => {
    serveMuseum(70);
    const progressTexts = recordProgress();

    await completeSync();

    expect([...progressTexts].slice(1)).toEqual(['images 24/70', 'images 48/70', 'images 70/70']);
  });

  it('downloads the newest thumbnails first', async () => {
    const downloadedPaths = serveMuseum(12);

    await completeSync();

    expect(downloadedPaths.slice(0, 2)).toEqual(['/media/photo-12', '/media/photo-11']);
  });

  it('notifies once for the records and once for 70 thumbnails', async () => {
    serveMuseum(70);
    const handleChange = jest.fn();
    device.changes.subscribe(handleChange);

    await completeSync();

    expect(device.fileStore.listMediaFileNames()).toHaveLength(70);
    expect(handleChange).toHaveBeenCalledTimes(2);
  });
});

describe('Delete all data before the first connection', () => {
  beforeEach(() => {
    device.network.setOnline(false);
    const { id } = addTestExhibit(device.database, { photoRemoteId: 'photo' });
    requestPedestals(device.database, { exhibitIds: [id] });
    updateSettings(device.database, { displayCurrency: 'KRW' }, buildEditContext());
  });

  it('leaves rows only for the settings and their outbox entry', async () => {
    await device.engine.deleteAllData();

    const nonEmptyTables = device.database
      .all<{ name: string }>(sql`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`)
      .map(({ name }) => name)
      .filter((name) => device.database.all(sql`SELECT 1 FROM ${sql.identifier(name)}`).length > 0);
    expect(nonEmptyTables).toEqual(['outbox', 'settings']);
    expect(device.engine.getStatus().hasUnsyncedChanges).toBe(false);
  });

  it('restores the regional currency', async () => {
    await device.engine.deleteAllData();

    expect(getSettings(device.database).displayCurrency).toBe('EUR');
  });

  it('announces the change before it resolves', async () => {
    const handleChange = jest.fn();
    device.changes.subscribe(handleChange);

    await device.engine.deleteAllData();

    expect(handleChange.mock.calls).toEqual([[{ origin: 'sync' }]]);
  });
});
