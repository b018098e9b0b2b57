import { sql } from 'drizzle-orm';

import { outbox } from '@/database/schema';
import { storeExhibits } from '@/repositories/exhibitRepository';
import { deleteExhibits } from '@/repositories/exhibitWriteRepository';
import { findReview } from '@/repositories/reviewRepository';
import { addTestExhibit, buildEditContext, buildExhibit } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { importCsvText, listStoredExhibits } from '@/test/support/transfer';

const LAMP_CSV = 'Name,Price,Let go\nLamp,1284.50,2024-03-25\n';

let services;

beforeEach(async () => {
  services = await createFakeServices();
});

function listLabels() {
  return listStoredExhibits(services).map(({ number, name }) => `${number} ${name}`);
}

function deleteAllExhibits() {
  deleteExhibits(
    services.database,
    listStoredExhibits(services).map(({ id }) => id),
    buildEditContext(),
  );
}

describe('importing a CSV', () => {
  it('numbers rows by let-go date after the existing exhibits', async () => {
    addTestExhibit(services.database);

    await importCsvText(services, 'Name,Let go\nLamp,2024-05-01\nMug,2023-01-01\nScarf,2024-05-01');

    expect(listLabels()).toEqual(['1 Wool sweater', '2 Mug', '3 Lamp', '4 Scarf']);
  });

  it('keeps the past due date of an old row', async () => {
    await importCsvText(services, LAMP_CSV);

    expect(findReview(services.database, listStoredExhibits(services)[0].id).dueAt).toBe(
      '2024-04-24',
    );
  });

  it('queues the exhibit and its review for sync', async () => {
    await importCsvText(services, LAMP_CSV);

    const recordTypes = services.database
      .select()
      .from(outbox)
      .all()
      .map(({ recordType }) => recordType);
    expect(recordTypes.sort()).toEqual(['exhibit', 'review', 'settings']);
  });

  it('keeps three identical rows as three exhibits, also when imported twice', async () => {
    const text = `Name,Let go\n${'T-shirt,2024-03-09\n'.repeat(3)}`;

    await importCsvText(services, text);
    await importCsvText(services, text);

    expect(listLabels()).toEqual(['1 T-shirt', '2 T-shirt', '3 T-shirt']);
  });

  it('derives an id that must stay the same in every release', async () => {
    await importCsvText(services, LAMP_CSV);

    expect(listStoredExhibits(services)[0].id).toBe('812a3725-e3cf-5bda-90c1-4bb6aa394527');
  });

  it('adds nothing after a spreadsheet saved the file in another notation', async () => {
    await importCsvText(services, LAMP_CSV);

    await importCsvText(services, 'LET GO;NAME;PRICE\r\n25/3/2024;Lamp;1.284,5\r\n');

    expect(listLabels()).toEqual(['1 Lamp']);
  });

  it('adds an inserted row that repeats an imported one in another notation', async () => {
    await importCsvText(services, LAMP_CSV);

    await importCsvText(services, LAMP_CSV.replace('\n', '\nLamp,1.2845E+03,2024-03-25\n'));

    expect(listLabels()).toEqual(['1 Lamp', '2 Lamp']);
  });

  it('adds nothing when the same file is imported with other choices', async () => {
    await importCsvText(services, LAMP_CSV);

    await importCsvText(services, LAMP_CSV, { mapping: { name: 0 }, defaultLetGoAt: '2025-01-01' });

    expect(listLabels()).toEqual(['1 Lamp']);
  });

  it('adds rows of different sheets that share a short id', async () => {
    await importCsvText(services, 'ID,Name,Let go\n1,Lamp,2024-03-09');
    await importCsvText(services, 'ID,Name,Let go\n1,Mug,2024-03-09');

    expect(listLabels()).toEqual(['1 Lamp', '2 Mug']);
  });

  it('does not overwrite the exhibit of a row that was edited', async () => {
    await importCsvText(services, 'ID,Name,Let go\n1,Lamp,2024-03-09');
    await importCsvText(services, 'ID,Name,Let go\n1,Lamp,2025-01-01');

    expect(listStoredExhibits(services)).toMatchObject([{ letGoAt: '2024-03-09' }]);
  });

  it('leaves a deleted exhibit deleted unless asked', async () => {
    await importCsvText(services, LAMP_CSV);
    deleteAllExhibits();

    await importCsvText(services, LAMP_CSV);

    expect(listLabels()).toEqual([]);
  });

  it('restores an exhibit once after each deletion', async () => {
    const restoreLamp = () => importCsvText(services, LAMP_CSV, { shouldRestoreDeleted: true });
    await restoreLamp();
    deleteAllExhibits();
    await restoreLamp();
    deleteAllExhibits();

    await restoreLamp();
    await restoreLamp();

    expect(listLabels()).toEqual(['3 Lamp']);
  });

  it('writes nothing when a late statement fails', async () => {
    services.database.run(
      sql`CREATE TRIGGER fail_insert BEFORE INSERT ON exhibits WHEN new.number = 1001 BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );

    await expect(
      importCsvText(services, `Name,Let go\n${'Mug,2024-03-09\n'.repeat(1001)}`),
    ).rejects.toThrow();

    expect(listLabels()).toEqual([]);
  });
});

describe.each([
  ['Name,Price,Let go\nLamp,1.2845E+03,2024-03-25', 'c5205730-94cc-5546-90fd-db9f0a3189f8'],
  ['Name,Barcode,Let go\nLamp,4901234567894,2024-03-25', '99f8451d-0175-5333-956d-5335bc22df64'],
  ['ID,Name,Let go\n007,Lamp,2024-03-25', '109a76ef-9546-52e1-ad72-2f2c45abf4a3'],
])('%j, which release 1.0.0 imported', (text, id) => {
  beforeEach(() => storeExhibits(services.database, [buildExhibit({ id, name: 'Lamp' })]));

  it('is not added again', async () => {
    await importCsvText(services, text);

    expect(listLabels()).toEqual(['1 Lamp']);
  });

  it('stays deleted', async () => {
    deleteAllExhibits();

    await importCsvText(services, text);

    expect(listLabels()).toEqual([]);
  });
});
