import type { StepContext } from './walkthrough';

export async function visitReviewPrompt({ phone, t, inspectState }: StepContext) {
  await phone.pressRow(t('reviews:timing.regular'));
  await phone.waitForButton(t('answers.no_regret'));
  await inspectState('review-prompt', { isTall: true });
  await phone.pressButton(t('answers.no_regret'));
}

export async function visitAnswerEditor({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.pressButton(t('gallery:search.open'));
  await phone.searchFor(getSampleName('Blender'));
  await phone.pressRow(getSampleName('Blender'));
  await phone.changeDevSetting('Saves fail');
  await phone.pressRow(t('answers.no_regret'));
  await inspectState('review-answer-editor', { isTall: true });
  await phone.pressButton(t('answers.some_regret'));
  await phone.waitForText(t('errors.saveFailed'));
  await inspectState('review-save-failed');
  await phone.closeSheet();
  await phone.changeDevSetting('Saves fail');
  await phone.pressButton(t('actions.back'));
  await phone.pressButton(t('gallery:search.close'));
}

export async function visitReviewQueue({ phone, t, inspectState }: StepContext) {
  await phone.getRow(t('reviews:timing.regular')).waitFor();
  await inspectState('review-banner');
  await phone.pressRow(t('reviews:timing.regular'));
  await phone.waitForButton(t('reviews:prompt.answerRest'));
  await inspectState('review-queue', { isTall: true });
  await phone.pressButton(t('actions.close'));
}

/** In January, the new year is empty and the review of the last exhibit is due. */
export async function visitNextYear({ phone, t, inspectState }: StepContext) {
  await phone.changeDevSetting('+30 days');
  await inspectState('long-review-banner');
  await phone.pressRow(t('reviews:timing.regular'));
  await phone.waitForButton(t('answers.some_regret'));
  await inspectState('long-review-prompt', { isTall: true });
  await phone.pressButton(t('answers.some_regret'));
  await phone.openTab(t('year', { year: '2027' }));
  await inspectState('gallery-empty-year');
}

export async function visitStaleNotification({ phone, t, inspectState }: StepContext) {
  await phone.openTab(t('tabs.gallery'));
  await phone.runDevAction('Tap a stale notification');
  await phone.waitForText(t('reviews:empty.title'));
  await inspectState('review-queue-empty');
  await phone.pressButton(t('actions.close'));
}
