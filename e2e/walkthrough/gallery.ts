import { stallBatches } from '../support/faults';
import { expect } from '../support/fixtures';
import type { StepContext } from './walkthrough';

const LONG_PRESS_MS = 700;
// Each of the four sample pedestals has a cut-out and its thumbnail.
const SAMPLE_CUTOUT_FILE_COUNT = 8;

export async function loadSampleMuseum({ phone }: StepContext) {
  let downloadCount = 0;
  phone.page.on('requestfinished', (request) => {
    if (request.method() === 'GET' && request.url().includes('/media/')) downloadCount += 1;
  });
  await phone.runDevAction('Load sample museum');
  await expect.poll(() => downloadCount, { timeout: 90_000 }).toBe(SAMPLE_CUTOUT_FILE_COUNT);
}

export async function visitGallery({ phone, t, inspectState }: StepContext) {
  await inspectState('gallery');
  await phone.scrollDown(660);
  await inspectState('gallery-scrolled');
  await phone.openTab(t('year', { year: '2025' }));
  await inspectState('gallery-names-only');
  await phone.openTab(t('allYears'));
  await inspectState('gallery-all-years');
  await phone.openTab(t('year', { year: '2026' }));
}

export async function visitSearch({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.pressButton(t('gallery:search.open'));
  await phone.searchFor(getSampleName('Wool sweater'));
  await inspectState('gallery-search');
  await phone.searchFor('Zeppelin');
  await phone.waitForText(t('gallery:noMatch.title'));
  await inspectState('gallery-no-match');
  await phone.pressButton(t('gallery:search.close'));

  await phone.pressButton(t('gallery:filters.title'));
  await inspectState('gallery-filter-sheet', { isTall: true });
  await phone.page.getByRole('checkbox', { name: t('categories.kitchen') }).click();
  await phone.closeSheet();
  await inspectState('gallery-filtered');
  await phone.pressButton(t('gallery:filters.title'));
  await phone.page.getByRole('checkbox', { name: t('gallery:filters.needsName') }).click();
  await phone.closeSheet();
  await inspectState('gallery-filtered-empty');
  await phone.pressButton(t('gallery:noMatch.clearFilters'));
}

async function selectAllExhibits({ phone, t, getSampleName }: StepContext, englishName: string) {
  const cards = phone.page.getByRole('button', { name: getSampleName(englishName) });
  await cards.first().click({ delay: LONG_PRESS_MS });
  await phone.pressButton(t('gallery:selection.selectAll'));
}

export async function visitSelection(context: StepContext) {
  const { phone, t, inspectState } = context;
  await selectAllExhibits(context, 'Film camera');
  await inspectState('selection');

  const sheetButtons = {
    category: t('fields.category'),
    reason: t('fields.reason'),
    disposal: t('fields.disposalMethod'),
    delete: t('actions.delete'),
  };
  for (const [sheetName, buttonName] of Object.entries(sheetButtons)) {
    await phone.pressButton(buttonName);
    await inspectState(`selection-${sheetName}-sheet`);
    await phone.closeSheet();
  }
  await phone.pressButton(t('gallery:selection.cancel'));
}

export async function visitSelectionProgress(context: StepContext) {
  const { phone, t, inspectState } = context;
  await phone.openTab(t('tabs.gallery'));
  await selectAllExhibits(context, 'Cookbook');
  await phone.pressButton(t('fields.reason'));
  await phone.waitUntilIdle();
  await stallBatches(phone);
  await phone.pressSheetButton(t('reasons.duplicate'));
  await phone.page.getByRole('progressbar').waitFor();
  await inspectState('selection-progress');
}

export async function visitWidgetPreview({ phone, t, inspectState }: StepContext) {
  await phone.openDevMenu();
  await phone.waitUntilIdle();
  await phone.scrollToText(`＋ ${t('widget:quickAdd')}`);
  await inspectState('widget-preview');
  await phone.closeSheet();
}
