import { reviews, tombstones } from '@/database/schema';
import { findExhibitRecords } from '@/repositories/recordRepository';
import { getSettings } from '@/repositories/settingsRepository';

import { readGroupVersions } from './support/EditHistory';
import { setUpTestServer } from './support/setUpTestServer';
import { runSchedule } from './support/simulation';
import type { TestDevice } from './support/testDevice';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 5);
const FIRST_SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);

// A request that overlaps a sign-in merge gets an expected 503, which the server would log.
const server = setUpTestServer({ LOG_LEVEL: 'silent' });

function readMuseum({ database, listExhibits }: TestDevice) {
  const exhibitIds = listExhibits().map(({ id }) => id);
  return {
    exhibits: findExhibitRecords(database, exhibitIds),
    tombstones: database.select().from(tombstones).orderBy(tombstones.id).all(),
    reviews: database.select().from(reviews).orderBy(reviews.id).all(),
    settings: getSettings(database),
  };
}

const getSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();

describe.each(SEEDS)('three devices after the random schedule with seed %i', (seed) => {
  let schedule: Awaited<ReturnType<typeof runSchedule>>;
  let device: TestDevice;
  let museum: ReturnType<typeof readMuseum>;

  beforeAll(async () => {
    schedule = await runSchedule(server, seed);
    device = schedule.devices[0]!;
    museum = readMuseum(device);
  });

  it('have the same museum', () => {
    expect(schedule.devices.map(readMuseum)).toEqual([museum, museum, museum]);
  });

  it('report that they are backed up', () => {
    const phases = schedule.devices.map(({ engine }) => engine.getStatus().phase);

    expect(phases).toEqual(['backed_up', 'backed_up', 'backed_up']);
  });

  it('have exactly the exhibits and reviews that nobody deleted', () => {
    const { createdIds, deletedIds } = schedule.history;
    const expectedIds = [...createdIds].filter((id) => !deletedIds.has(id)).sort();

    expect(getSortedIds(museum.exhibits)).toEqual(expectedIds);
    expect(getSortedIds(museum.reviews)).toEqual(expectedIds);
  });

  it('lose an edit only to a concurrent edit of the same field group', () => {
    const staleGroups = [...readGroupVersions(device)].filter(([key, version]) => {
      const concurrentVersions = schedule.history.listConcurrentVersions(key);
      return concurrentVersions.length > 0 && !concurrentVersions.includes(version);
    });

    expect(staleGroups).toEqual([]);
  });

  it('lose no answer to a skip', () => {
    const { answeredIds } = schedule.history;

    expect(museum.reviews.filter(({ id, answer }) => answeredIds.has(id) && !answer)).toEqual([]);
  });

  it('give every exhibit, live or deleted, its own number', () => {
    const numbers = [...museum.exhibits, ...museum.tombstones].map(({ number }) => number);

    expect(numbers).toEqual([...new Set(numbers)]);
  });

  it('keep the server-confirmed number of each deleted exhibit', () => {
    const confirmedTombstones = schedule.history.confirmedTombstones
      .filter(({ ownerId }) => ownerId === device.getOwnerId())
      .map(({ id, number }) => expect.objectContaining({ id, number }));

    expect(museum.tombstones).toEqual(expect.arrayContaining(confirmedTombstones));
  });

  it('hold every thumbnail and can download every photo', async () => {
    const missingPhotos = [];
    for (const { engine, fileStore, listExhibits } of schedule.devices) {
      for (const exhibit of listExhibits().filter(({ photoRemoteId }) => photoRemoteId)) {
        const photoFileName = await engine.downloadFullSizeMedia(exhibit.id, 'photo');
        const localFileNames = new Set<string | null>(fileStore.listMediaFileNames());
        const fileNames = [photoFileName, exhibit.photoThumbnailFileName];
        if (!fileNames.every((fileName) => localFileNames.has(fileName)))
          missingPhotos.push(exhibit);
      }
    }

    expect(missingPhotos).toEqual([]);
  });
});
