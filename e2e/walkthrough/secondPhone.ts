import { failRequests, SYNC_URL_PATTERN } from '../support/faults';
import type { StepContext } from './walkthrough';

const EXHIBIT_NAMES = ['Jigsaw', 'Stockpot', 'Linen shirt'];

async function captureExhibit({ phone, t, getSampleName }: StepContext, englishName: string) {
  await phone.pressButton(t('actions.capture'));
  await phone.fillField(t('fields.name'), getSampleName(englishName));
  await phone.selectChip(t('reasons.no_space'));
  await phone.pressButton(t('actions.save'));
  await phone.getRow(getSampleName(englishName)).waitFor();
}

/** Resolves once the server has the deletion. */
async function deleteExhibit({ phone, t, getSampleName }: StepContext, englishName: string) {
  await phone.openTab(t('tabs.gallery'));
  await phone.pressRow(getSampleName(englishName));
  await phone.pressButton(t('actions.delete'));
  await phone.pressSheetButton(t('detail:delete.confirm'));
  await phone.openTab(t('tabs.account'));
  await phone.waitForText(t('account:status.backed_up'));
}

export async function visitNamesOnly(context: StepContext) {
  const { phone, t, inspectState } = context;
  for (const englishName of EXHIBIT_NAMES) await captureExhibit(context, englishName);
  await phone.pressButton(t('gallery:yearInReview'));
  await inspectState('year-in-review-names-only');
  await phone.pressButton(t('actions.close'));
  await phone.openTab(t('tabs.patterns'));
  await inspectState('patterns-names-only', { isTall: true });
}

async function visitAccountMerge({ phone, t, inspectState }: StepContext, second: StepContext) {
  await second.phone.openTab(t('tabs.account'));
  await second.phone.pressButton(t('account:signIn.google'));
  await second.phone.waitForText(t('account:signIn.signedIn'));

  await phone.openTab(t('tabs.account'));
  await phone.pressRow(t('account:recoveryCode.missing'));
  await phone.pressButton(t('account:recoveryCode.create.action'));
  await phone.pressButton(t('actions.done'));
  await phone.pressRow(t('account:recoveryCode.created'));
  await inspectState('recovery-code-replace');
  await phone.pressButton(t('actions.back'));

  await phone.pressButton(t('account:signIn.google'));
  await phone.waitForText(t('account:signIn.codeRevoked'));
  await inspectState('account-code-revoked');
  await phone.closeSheet();
  await phone.waitForText(t('account:status.backed_up'));
  await second.phone.enterForeground();
}

async function visitAccountSwitch({ phone, t, inspectState }: StepContext) {
  await failRequests(phone, SYNC_URL_PATTERN, { status: 401, code: 'unauthorized' });
  await phone.enterForeground();
  await phone.waitForText(t('account:status.sign_in_needed'));
  await phone.page.unroute(SYNC_URL_PATTERN);
  await phone.pressButton(t('account:signIn.apple'));
  await phone.waitForText(t('account:accountSwitch.title'));
  await inspectState('account-switch');
  await phone.closeSheet();
  await phone.pressButton(t('account:signIn.google'));
  await phone.waitForText(t('account:status.backed_up'));
}

async function visitRemoteDeletions(context: StepContext, second: StepContext) {
  const { phone, t, getSampleName, inspectState } = context;
  async function deleteRemotely(englishName: string, expectedText: string) {
    await deleteExhibit(second, englishName);
    await phone.enterForeground();
    await phone.waitForText(expectedText);
  }

  await phone.openTab(t('tabs.beforeYouBuy'));
  await phone.pressButton(t('categories.clothing'));
  await deleteRemotely('Linen shirt', t('gallery:noMatch.listHint'));
  await inspectState('exhibit-list-empty');
  await phone.pressButton(t('actions.back'));

  await phone.openTab(t('tabs.gallery'));
  await phone.pressRow(getSampleName('Stockpot'));
  await deleteRemotely('Stockpot', t('detail:missing.title'));
  await inspectState('detail-deleted');
  await phone.pressButton(t('detail:missing.action'));

  await phone.pressButton(t('gallery:yearInReview'));
  await deleteRemotely('Jigsaw', t('yearInReview:empty.hint'));
  await inspectState('year-in-review-empty');
  await phone.pressButton(t('actions.close'));

  await second.phone.pressButton(t('account:deleteAll.label'));
  await second.phone.pressSheetButton(t('account:deleteAll.confirm'));
  await phone.enterForeground();
  await phone.waitForText(t('account:deletionNotice.title'));
  await inspectState('account-deletion-notice');
  await phone.closeSheet();
}

/** The states that another phone of the same account causes. Deletes `EXHIBIT_NAMES`. */
export async function visitSharedAccount(context: StepContext) {
  const second = await context.openSecondPhone();
  await visitAccountMerge(context, second);
  await visitAccountSwitch(context);
  await visitRemoteDeletions(context, second);
}
