import type { StepContext } from './walkthrough';

export async function visitEmptyTabs({ phone, t, inspectState }: StepContext) {
  await phone.waitForText(t('gallery:emptyMuseum.title'));
  await inspectState('gallery-empty');
  await phone.openTab(t('tabs.patterns'));
  await inspectState('patterns-empty');
  await phone.openTab(t('tabs.beforeYouBuy'));
  await inspectState('before-you-buy-empty');
  await phone.openTab(t('tabs.account'));
  await phone.pressButton(t('account:export'));
  await inspectState('export-empty');
  await phone.pressButton(t('actions.back'));
}

export async function visitQueryStates({ phone, t, inspectState }: StepContext) {
  const placeholder = phone.page.getByRole('progressbar', { name: t('loading') });
  await phone.openTab(t('tabs.beforeYouBuy'));
  await phone.runDevAction('Stalled');
  await phone.pressButton(t('categories.clothing'));
  await placeholder.waitFor();
  await inspectState('loading-grid');
  await phone.pressButton(t('actions.back'));
  await phone.openTab(t('tabs.patterns'));
  await placeholder.waitFor();
  await inspectState('loading-cards');

  await phone.runDevAction('Failing');
  await phone.openTab(t('tabs.gallery'));
  await phone.waitForText(t('errors.loadTitle'));
  await inspectState('loading-error');
  await phone.restartApp();
}

export async function visitFailureScreen({ phone, t, inspectState }: StepContext) {
  await phone.changeDevSetting('Next launch fails');
  await phone.runDevAction('Crash now');
  await phone.waitForText(t('errors.crashTitle'));
  await inspectState('crash');
  await phone.page.goto('/');
  await phone.waitForText(t('errors.databaseTitle'));
  await inspectState('launch-failure');
}
