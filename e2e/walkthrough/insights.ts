import { printFile } from '../support/printFile';
import type { StepContext } from './walkthrough';

export async function visitYearInReview(context: StepContext) {
  const { phone, t, getSampleName, inspectState, inspectImage } = context;
  await phone.pressButton(t('gallery:yearInReview'));
  await inspectState('year-in-review', { isTall: true });
  await inspectImage('share-image', () => phone.receiveSharedFile(t('yearInReview:share')));
  await inspectImage('catalogue', async () =>
    printFile(phone, await phone.receiveSharedFile(t('yearInReview:catalogue.save'))),
  );
  await phone.pressButton(t('yearInReview:featured.swap', { name: getSampleName('Table lamp') }));
  await inspectState('year-in-review-swap');
  await phone.closeSheet();
  await phone.pressButton(t('actions.close'));
}

export async function visitPatterns({ phone, t, inspectState }: StepContext) {
  await phone.openTab(t('tabs.patterns'));
  await inspectState('patterns', { isTall: true });
  await phone.openTab(t('year', { year: '2025' }));
  await inspectState('patterns-one-year');
  await phone.pressRow(t('reasons.no_space'));
  await inspectState('exhibit-list');
  await phone.pressButton(t('actions.back'));
}

/** The imported archive has one exhibit from 2024. */
export async function visitSparseYear({ phone, t, inspectState }: StepContext) {
  await phone.openTab(t('tabs.patterns'));
  await phone.openTab(t('year', { year: '2024' }));
  await phone.waitForButton(t('patterns:empty.showAllYears'));
  await inspectState('patterns-year-too-few', { isTall: true });
}

export async function visitBeforeYouBuy({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.openTab(t('tabs.beforeYouBuy'));
  await inspectState('before-you-buy-no-query');
  await phone.searchFor(getSampleName('Blender'));
  await phone.waitForText(t('beforeYouBuy:sections.similar'));
  await inspectState('before-you-buy-match', { isTall: true });
  await phone.searchFor(t('categories.kitchen'));
  await inspectState('before-you-buy-category', { isTall: true });
  await phone.searchFor('Zeppelin');
  await phone.waitForText(t('beforeYouBuy:noMatch.title'));
  await inspectState('before-you-buy-no-match');
}
