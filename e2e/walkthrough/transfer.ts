import { stallRequests } from '../support/faults';
import type { StepContext } from './walkthrough';

const ARCHIVE_PATH = 'test/fixtures/archive-v1.zip';

function createCsvFile(rows: string[][]) {
  const text = rows.map((cells) => cells.join(',')).join('\n');
  return { name: 'things.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function visitArchiveImport({ phone, t, inspectState }: StepContext) {
  await phone.openTab(t('tabs.account'));
  await phone.pressButton(t('account:import'));
  await inspectState('import');
  await phone.pickFiles(t('transfer:import.chooseFile'), createCsvFile([]));
  await phone.waitForText(t('transfer:errors.emptyFile.title'));
  await inspectState('import-error');

  await phone.pickFiles(t('transfer:import.chooseAnother'), ARCHIVE_PATH);
  await phone.waitForButton(t('transfer:preview.confirm', { count: 3 }));
  await inspectState('import-archive-preview');
  await phone.pressButton(t('transfer:preview.confirm', { count: 3 }));
  await phone.waitForText(t('transfer:import.doneHint'));
  await inspectState('import-done');
  await phone.pressButton(t('actions.back'));
}

export async function visitExport({ phone, t, inspectState }: StepContext) {
  await phone.pressButton(t('account:export'));
  await inspectState('export', { isTall: true });
  await phone.pressButton(t('transfer:export.start'));
  await phone.waitForText(t('transfer:export.readyHeading'));
  await inspectState('export-ready', { isTall: true });
  await phone.pressButton(t('actions.back'));
}

/** After a restore, the export has to download the full-size photo. */
export async function visitExportProgress({ phone, t, inspectState }: StepContext) {
  const resumeRequests = await stallRequests(phone, '**/media/*');
  await phone.pressButton(t('account:export'));
  await phone.pressButton(t('transfer:export.start'));
  await phone.waitForButton(t('actions.cancel'));
  await inspectState('export-progress');
  await phone.pressButton(t('actions.cancel'));
  resumeRequests();
  await phone.pressButton(t('actions.back'));
}

/** The rows have an ambiguous date, no date and an invalid price. */
export async function visitCsvImport({ phone, t, getSampleName, inspectState }: StepContext) {
  const csvFile = createCsvFile([
    [t('fields.name'), t('fields.reason'), t('fields.price'), t('fields.letGoAt')],
    [getSampleName('Raincoat'), t('reasons.duplicate'), '55', '11/12/2026'],
    [getSampleName('Headphones'), t('reasons.broken'), '99', '11/12/2026'],
    [getSampleName('Cookbook'), t('reasons.never_used'), '30', ''],
    [getSampleName('Tablet'), t('reasons.broken'), '-5', '3/4/2026'],
  ]);
  await phone.pressButton(t('account:import'));
  await phone.pickFiles(t('transfer:import.chooseFile'), csvFile);
  await phone.waitForText(t('transfer:mapping.heading'));
  await inspectState('import-columns', { isTall: true });
  await phone.pressRow(getSampleName('Raincoat'));
  await inspectState('import-column-sheet');
  await phone.closeSheet();

  await phone.pressButton(t('transfer:mapping.continue'));
  await phone.page.getByRole('radio', { name: /nov|11[月월/]/i }).click();
  await phone.waitForButton(t('transfer:preview.confirm', { count: 2 }));
  await inspectState('import-csv-preview', { isTall: true });
  await phone.pressButton(t('transfer:preview.confirm', { count: 2 }));
  await phone.pressButton(t('transfer:import.openGallery'));
}
