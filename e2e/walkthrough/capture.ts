import { getSamplePhotoPath } from '@/test/support/photos';

import { stallImageDecoding } from '../support/faults';
import { createLongText } from './longText';
import type { StepContext } from './walkthrough';

const TEN_DIGIT_PRICES = {
  en: '99999999.99',
  es: '99999999,99',
  ja: '9999999999',
  ko: '9999999999',
};

export async function addPhoto({ phone, t }: StepContext, photoName: string) {
  await phone.pressButton(t('capture:photo.add'));
  await phone.pickFiles(t('capture:sources.camera'), getSamplePhotoPath(photoName));
  await phone.waitForButton(t('capture:photo.replace'));
}

export async function visitCapture(context: StepContext) {
  const { phone, t, getSampleName, inspectState } = context;
  await phone.openTab(t('tabs.gallery'));
  await phone.pressButton(t('actions.capture'));
  await inspectState('capture-empty');
  await phone.pressButton(t('actions.save'));
  await inspectState('capture-errors');

  await phone.pressButton(t('capture:photo.add'));
  await inspectState('capture-photo-sheet');
  await phone.pressButton(t('capture:sources.camera'));
  await phone.waitForText(t('capture:photo.cameraDeniedTitle'));
  await inspectState('capture-camera-denied');
  await phone.pressButton(t('actions.openSettings'));

  await addPhoto(context, 'sneaker');
  await phone.fillField(t('fields.name'), getSampleName('Sneakers'));
  await phone.selectChip(t('reasons.outgrown'));
  await inspectState('capture-filled');
  await phone.pressRow(t('capture:category.label', { category: '' }));
  await inspectState('capture-category-sheet');
  await phone.closeSheet();

  await phone.pressRow(t('capture:sections.priceAndDates'));
  await phone.fillField(t('fields.price'), '85');
  await phone.pressRow(t('fields.boughtAt'));
  await inspectState('capture-date-sheet');
  await phone.pressSheetButton(t('capture:dates.oneYearAgo'));
  await phone.pressRow(t('capture:sections.moreDetails'));
  await inspectState('capture-details', { isTall: true });
  await phone.pressButton(t('actions.close'));
  await inspectState('capture-discard');
  await phone.closeSheet();

  await phone.pressButton(t('actions.save'));
  await phone.waitForText(t('reviews:permission.title'));
  await inspectState('review-permission');
  await phone.pressSheetButton(t('reviews:permission.accept'));
}

/** An 80-character name, a 140-character note and a ten-digit price. */
export async function visitLongExhibit(context: StepContext) {
  const { phone, t, language, inspectState } = context;
  const name = createLongText(language, 80);
  await phone.pressButton(t('actions.capture'));
  await addPhoto(context, 'lamp');
  await phone.fillField(t('fields.name'), name);
  await phone.selectChip(t('reasons.changed_taste'));
  await phone.pressRow(t('capture:sections.priceAndDates'));
  await phone.fillField(t('fields.price'), TEN_DIGIT_PRICES[language]);
  await phone.pressRow(t('capture:sections.moreDetails'));
  await phone.fillField(t('fields.note'), createLongText(language, 140));
  await inspectState('long-capture', { isTall: true });
  await phone.pressButton(t('actions.save'));
  await inspectState('long-gallery');

  await phone.pressRow(name);
  await phone.pressButton(t('actions.edit'));
  await inspectState('long-edit');
  await phone.pressButton(t('actions.close'));
  await inspectState('long-detail', { isTall: true });
  await phone.pressButton(t('actions.back'));
  await phone.openTab(t('tabs.beforeYouBuy'));
  await phone.searchFor(name);
  await inspectState('long-before-you-buy', { isTall: true });
  await phone.openTab(t('tabs.patterns'));
  await inspectState('patterns-too-few');
}

export async function visitKeepAdding({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.pressButton(t('actions.capture'));
  await phone.page.getByRole('switch', { name: t('capture:keepAdding') }).click();
  await phone.fillField(t('fields.name'), getSampleName('Linen shirt'));
  await phone.selectChip(t('reasons.never_used'));
  await phone.pressButton(t('actions.save'));
  await phone.waitForText(t('capture:addedCount', { count: 1 }));
  await phone.fillField(t('fields.name'), getSampleName('Wool scarf'));
  await phone.selectChip(t('reasons.other'));
  await inspectState('capture-keep-adding');
  await phone.pressButton(t('actions.close'));
  await phone.pressSheetButton(t('capture:discard.confirm'));
}

export async function visitSharedFile({ phone, t, inspectState }: StepContext) {
  await phone.runDevAction('A file');
  await inspectState('capture-shared-file');
  await phone.pressButton(t('actions.close'));
  await phone.pressSheetButton(t('capture:discard.confirm'));
}

export async function visitLongTotals({ phone, t, inspectState, inspectImage }: StepContext) {
  await phone.openTab(t('tabs.patterns'));
  await inspectState('long-patterns', { isTall: true });
  await phone.pressRow(t('patterns:yearPreview.title', { year: '2026' }));
  await inspectState('long-year-in-review', { isTall: true });
  await inspectImage('long-share-image', () => phone.receiveSharedFile(t('yearInReview:share')));
  await phone.pressButton(t('actions.close'));
}

export async function visitBatchCapture({ phone, t, inspectState }: StepContext) {
  const photoPaths = ['sweater', 'mug', 'book'].map(getSamplePhotoPath);
  await stallImageDecoding(phone, { afterImageCount: 2 });
  await phone.openTab(t('tabs.gallery'));
  await phone.pressButton(t('actions.capture'));
  await phone.pressButton(t('capture:photo.add'));
  await phone.pickFiles(new RegExp(t('capture:sources.library')), photoPaths);
  await phone.waitForButton(t('capture:photo.replace'));
  await phone.selectChip(t('reasons.no_space'));
  await inspectState('capture-batch');
  await phone.pressButton(t('capture:queue.saveRest'));
  await inspectState('capture-batch-progress');
}
