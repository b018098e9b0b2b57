import {
  abortRequests,
  failFileWrites,
  failRequests,
  PEDESTAL_URL_PATTERN,
} from '../support/faults';
import { addPhoto } from './capture';
import type { StepContext } from './walkthrough';

const CORRUPT_PHOTO = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

export async function visitCaptureFailures(context: StepContext) {
  const { phone, t, getSampleName, inspectState } = context;
  await phone.pressButton(t('actions.capture'));
  await phone.pressButton(t('capture:photo.add'));
  await phone.pickFiles(t('capture:sources.camera'), CORRUPT_PHOTO);
  await phone.waitForText(t('capture:queue.unreadable', { count: 1 }));
  await inspectState('capture-photo-unreadable');
  await phone.pressButton(t('actions.close'));

  await phone.pressButton(t('actions.capture'));
  await addPhoto(context, 'mug');
  await phone.fillField(t('fields.name'), getSampleName('Stoneware mug'));
  await phone.selectChip(t('reasons.broken'));
  await phone.pressRow(t('capture:sections.priceAndDates'));
  await phone.fillField(t('fields.price'), '12345678901');
  await phone.pressButton(t('actions.save'));
  await inspectState('capture-price-error');
  await phone.fillField(t('fields.price'), '');

  await phone.changeDevSetting('Saves fail');
  await phone.pressButton(t('actions.save'));
  await phone.waitForText(t('errors.saveFailed'));
  await inspectState('capture-save-failed');
  await phone.changeDevSetting('Saves fail');
  await phone.pressButton(t('actions.save'));
}

export async function visitPedestalFailures(context: StepContext) {
  const { phone, t, getSampleName, inspectState } = context;
  await failRequests(phone, PEDESTAL_URL_PATTERN, { status: 500, code: 'cutout_failed' });
  await phone.pressRow(getSampleName('Stoneware mug'));
  await phone.pressButton(t('detail:putOnPedestal'));
  await phone.waitForText(t('pedestal:failure.refused'));
  await phone.waitForButton(t('pedestal:useOriginal'));
  await inspectState('pedestal-failed');

  await failRequests(phone, PEDESTAL_URL_PATTERN, { status: 422, code: 'no_subject' });
  await phone.pressButton(t('actions.tryAgain'));
  await phone.waitForText(t('pedestal:failure.no_subject'));
  await phone.waitForButton(t('pedestal:useOriginal'));
  await inspectState('pedestal-no-subject');
  await phone.pressButton(t('pedestal:useOriginal'));
  await phone.pressButton(t('actions.back'));
}

export async function visitFileFailures({ phone, t, inspectState }: StepContext) {
  await failFileWrites(phone);
  await phone.pressButton(t('gallery:yearInReview'));
  await phone.waitForButton(t('yearInReview:share'));
  await inspectState('year-in-review-one-exhibit');
  await phone.pressButton(t('yearInReview:share'));
  await phone.waitForText(t('yearInReview:shareFailed'));
  await inspectState('year-in-review-share-failed');
  await phone.pressButton(t('actions.close'));

  await phone.openTab(t('tabs.account'));
  await phone.pressButton(t('account:export'));
  await phone.pressButton(t('transfer:export.start'));
  await phone.waitForText(t('transfer:export.failed'));
  await inspectState('export-failed');
  await phone.pressButton(t('actions.back'));
}

export async function visitUnreachableServer({ phone, t, inspectState }: StepContext) {
  const failureMessage = t('account:failures.unreachable');
  await phone.pressButton(t('account:signIn.google'));
  await phone.waitForText(t('account:signIn.signedIn'));
  await phone.waitForText(t('account:status.backed_up'));
  await abortRequests(phone);
  await phone.page.getByRole('switch', { name: t('reviews:setting.label') }).click();
  await phone.waitForText(t('account:status.unreachable'));
  await phone.pressButton(t('account:signIn.apple'));
  await phone.scrollToText(failureMessage);
  await inspectState('account-unreachable');

  await phone.pressButton(t('account:signOut.label'));
  await phone.waitForText(t('account:signOut.unsyncedWarning'));
  await inspectState('account-sign-out-unsynced');
  await phone.closeSheet();
  await phone.pressButton(t('account:deleteAll.label'));
  // Playwright would scroll the whole modal to reach a button that is still sliding in.
  await phone.waitUntilIdle();
  await phone.pressButton(t('account:deleteAll.confirm'));
  await phone.page.getByRole('alert').getByText(failureMessage).waitFor();
  await inspectState('account-delete-failed');
  await phone.closeSheet();

  await phone.changeDevSetting('Offline');
  await phone.pressRow(t('account:recoveryCode.missing'));
  await phone.pressButton(t('account:recoveryCode.create.action'));
  await phone.waitForText(t('account:failures.offline'));
  await inspectState('recovery-code-offline');
}
