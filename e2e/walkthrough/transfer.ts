import { stallRequests } from '../support/faults';
import type { StepContext } from './walkthrough';

const ARCHIVE_PATH = 'test/fixtures/archive-v1.zip';
const ARCHIVED_TITLE = 'Adiós, paraguas';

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

  await phone.changeDevSetting('Offline');
  await inspectState('export-offline', { isTall: true });
  await phone.pressButton(t('transfer:export.start'));
  await phone.waitForText(t('transfer:export.missingHint'));
  await inspectState('export-missing-photos', { isTall: true });
  resumeRequests();
  await phone.changeDevSetting('Offline');
  await phone.pressButton(t('actions.back'));
}

export async function visitRepeatedImport({ phone, t, inspectState }: StepContext) {
  async function openArchive(expectedText: string) {
    await phone.openTab(t('tabs.account'));
    await phone.pressButton(t('account:import'));
    await phone.pickFiles(t('transfer:import.chooseFile'), ARCHIVE_PATH);
    await phone.waitForText(expectedText);
  }

  await openArchive(t('transfer:preview.nothingNew'));
  await inspectState('import-nothing-new');
  await phone.pressButton(t('actions.done'));

  await phone.openTab(t('tabs.gallery'));
  await phone.pressRow(ARCHIVED_TITLE);
  await phone.pressButton(t('actions.delete'));
  await phone.pressSheetButton(t('detail:delete.confirm'));
  await openArchive(t('transfer:preview.restoreHint'));
  await inspectState('import-deleted-exhibits');
  await phone.page.getByRole('switch').last().click();
  await phone.changeDevSetting('Saves fail');
  await phone.pressButton(t('transfer:preview.confirm', { count: 1 }));
  await phone.waitForText(t('transfer:errors.unexpected.title'));
  await inspectState('import-failed');
  await phone.changeDevSetting('Saves fail');
  await phone.pressButton(t('actions.back'));
}

/** Imports more exhibits than one batch of a selection's change. */
export async function visitLargeImport({ phone, t, getSampleName, inspectState }: StepContext) {
  const count = 250;
  const rows = Array.from({ length: count }, () => [getSampleName('Cookbook'), '2026-03-09']);
  const csvFile = createCsvFile([[t('fields.name'), t('fields.letGoAt')], ...rows]);
  await phone.openTab(t('tabs.account'));
  await phone.pressButton(t('account:import'));
  await phone.pickFiles(t('transfer:import.chooseFile'), csvFile);
  await phone.pressButton(t('transfer:mapping.continue'));
  await phone.waitForButton(t('transfer:preview.confirm', { count }));
  await inspectState('import-many');
  await phone.pressButton(t('transfer:preview.confirm', { count }));
  await phone.pressButton(t('transfer:import.openGallery'));

  await phone.openTab(t('tabs.beforeYouBuy'));
  await phone.searchFor(getSampleName('Cookbook'));
  await phone.waitForText(t('beforeYouBuy:sections.similar'));
  await inspectState('before-you-buy-many', { isTall: true });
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
  await phone.selectChip(t('transfer:mapping.noColumn'));
  await phone.waitForSheetToClose();
  await inspectState('import-name-missing');
  await phone.pressButton(new RegExp(`^${t('fields.name')}`));
  await phone.page.getByRole('radio', { name: getSampleName('Raincoat') }).click();
  await phone.waitForSheetToClose();

  await phone.pressButton(t('transfer:mapping.continue'));
  await phone.waitForText(t('transfer:mapping.change'));
  await inspectState('import-date-question');
  await phone.page.getByRole('radio', { name: /nov|11[月월/]/i }).click();
  await phone.waitForButton(t('transfer:preview.confirm', { count: 2 }));
  await inspectState('import-csv-preview', { isTall: true });
  await phone.pressButton(t('transfer:preview.confirm', { count: 2 }));
  await phone.pressButton(t('transfer:import.openGallery'));
}
