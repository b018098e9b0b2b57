import type { StepContext } from './walkthrough';

export async function visitYearInReview(context: StepContext) {
  const { phone, t, getSampleName, inspectState, inspectImage } = context;
  await phone.pressButton(t('gallery:yearInReview'));
  await inspectState('year-in-review', { isTall: true });
  await inspectImage('share-image', () => phone.receiveSharedFile(t('yearInReview:share')));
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

export async function visitBeforeYouBuy({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.openTab(t('tabs.beforeYouBuy'));
  await inspectState('before-you-buy-no-query');
  await phone.searchFor(getSampleName('Blender'));
  await phone.waitForText(t('beforeYouBuy:sections.similar'));
  await inspectState('before-you-buy-match', { isTall: true });
  await phone.searchFor('Zeppelin');
  await phone.waitForText(t('beforeYouBuy:noMatch.title'));
  await inspectState('before-you-buy-no-match');
}
