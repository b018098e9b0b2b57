import { failRequests, stallRestore, SYNC_URL_PATTERN } from '../support/faults';
import type { StepContext } from './walkthrough';

export async function visitOfflineAccount({ phone, t, inspectState }: StepContext) {
  await phone.openTab(t('tabs.account'));
  await phone.scrollToText(t('account:status.offline'));
  await inspectState('account-offline');
}

export async function visitAccount({ phone, t, inspectState }: StepContext) {
  await phone.scrollToText(t('account:status.backed_up'));
  await inspectState('account', { isTall: true });
  await phone.pressRow(t('account:currency.label'));
  await inspectState('account-currency');
  await phone.closeSheet();
  await phone.pressButton(t('account:deleteAll.label'));
  await inspectState('account-delete');
  await phone.closeSheet();

  await phone.pressRow(t('account:recoveryCode.missing'));
  await inspectState('recovery-code');
  await phone.pressButton(t('account:recoveryCode.create.action'));
  await phone.waitForText(t('account:recoveryCode.issued.title'));
  await inspectState('recovery-code-issued', { isTall: true });
  await phone.pressButton(t('actions.done'));

  await phone.pressButton(t('account:signIn.google'));
  await phone.waitForText(t('account:signIn.signedIn'));
  await phone.scrollToText(t('account:status.backed_up'));
  await inspectState('account-signed-in', { isTall: true });
  await phone.pressButton(t('account:signOut.label'));
  await inspectState('account-sign-out');
  await phone.pressSheetButton(t('account:signOut.confirm'));
}

export async function visitRestore({ phone, t, inspectState }: StepContext) {
  await phone.pressButton(t('account:recoveryCode.enter'));
  await inspectState('restore', { isTall: true });
  await phone.fillField(t('account:recoveryCode.label'), 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF');
  await phone.pressButton(t('account:restore.action'));
  await phone.waitForText(t('account:restore.unknownCode'));
  await inspectState('restore-unknown-code');

  const resumeRestore = await stallRestore(phone);
  await phone.pressButton(t('account:signIn.google'));
  await phone.waitForText(t('gallery:restoring.hint'));
  await inspectState('gallery-restoring');
  await phone.openTab(t('tabs.account'));
  await phone.scrollToText(t('account:status.restoring'));
  await inspectState('account-restoring');
  resumeRestore();
  await phone.waitForText(t('account:status.backed_up'));
}

export async function visitBackupFailures(context: StepContext) {
  const { phone, t, inspectState } = context;
  await failRequests(phone, /\/media(\?|$)/, { status: 413, code: 'quota_exceeded' });
  await phone.runDevAction('One image');
  await phone.selectChip(t('reasons.broken'));
  await phone.pressButton(t('actions.save'));
  await phone.pressRow(t('titles:untitled'));
  await inspectState('detail-untitled', { isTall: true });
  await phone.pressButton(t('actions.back'));
  await phone.openTab(t('tabs.account'));
  await phone.scrollToText(t('account:status.refused'));
  await inspectState('account-refused', { isTall: true });

  await phone.changeDevSetting('Notifications denied');
  await failRequests(phone, SYNC_URL_PATTERN, { status: 401, code: 'unauthorized' });
  await phone.pressButton(t('account:syncNow'));
  await phone.scrollToText(t('account:status.sign_in_needed'));
  await inspectState('account-sign-in-needed', { isTall: true });
  await phone.pressButton(t('account:newBackup.label'));
  await inspectState('account-new-backup');
  await phone.closeSheet();
}
