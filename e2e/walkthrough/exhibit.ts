import { PEDESTAL_URL_PATTERN, stallRequests } from '../support/faults';
import { createLongText } from './longText';
import type { StepContext } from './walkthrough';

export async function visitDetail({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.pressRow(getSampleName('Linen shirt'));
  await inspectState('detail-name-only', { isTall: true });
  await phone.pressButton(t('actions.edit'));
  await inspectState('edit', { isTall: true });
  await phone.fillField(t('fields.title'), getSampleName('Party dress'));
  await inspectState('edit-title');
  await phone.pressButton(t('actions.close'));
  await inspectState('edit-discard');
  await phone.pressSheetButton(t('capture:discard.confirm'));
  await phone.pressButton(t('actions.back'));
}

export async function visitPedestal({ phone, t, getSampleName, inspectState }: StepContext) {
  const name = getSampleName('Film camera');
  await phone.pressRow(name);
  await inspectState('detail-pedestal', { isTall: true });
  await phone.pressButton(t('detail:viewPedestal'));
  await phone.page.getByRole('img', { name: t('pedestal:cutoutLabel', { name }) }).waitFor();
  await phone.waitForButton(t('pedestal:useOriginal'));
  await inspectState('pedestal');
  await phone.pressButton(t('detail:viewPhoto'));
  await inspectState('photo-viewer');
  await phone.pressSheetButton(t('actions.close'));

  await phone.pressButton(t('pedestal:adjust.title'));
  await inspectState('pedestal-adjust');
  await phone.pressButton(t('actions.close'));
  await phone.pressButton(t('actions.close'));
  await phone.pressButton(t('actions.back'));
}

export async function visitLongPedestal(context: StepContext) {
  const { phone, t, language, getSampleName, inspectState } = context;
  await phone.openTab(t('tabs.gallery'));
  await phone.pressRow(getSampleName('Film camera'));
  await phone.pressButton(t('actions.edit'));
  await phone.fillField(t('fields.name'), createLongText(language, 80));
  await phone.pressButton(t('actions.save'));
  await phone.pressButton(t('detail:viewPedestal'));
  await phone.waitForButton(t('pedestal:useOriginal'));
  await inspectState('long-pedestal');

  await phone.pressButton(t('pedestal:adjust.title'));
  await stallRequests(phone, PEDESTAL_URL_PATTERN);
  await phone.pressButton(t('pedestal:adjust.confirm'));
  await phone.waitForText(t('pedestal:preparing'));
  await inspectState('pedestal-preparing');
  await phone.pressButton(t('actions.close'));
  await phone.pressButton(t('actions.back'));
}

export async function visitPendingPedestal({ phone, t, getSampleName, inspectState }: StepContext) {
  await phone.openTab(t('tabs.gallery'));
  await phone.pressRow(getSampleName('Sneakers'));
  await inspectState('detail-photo', { isTall: true });
  await phone.pressButton(t('actions.delete'));
  await inspectState('detail-delete');
  await phone.closeSheet();
  await phone.pressButton(t('detail:putOnPedestal'));
  await phone.waitForText(t('pedestal:failure.title'));
  await phone.waitForButton(t('pedestal:useOriginal'));
  await inspectState('pedestal-offline');
  await phone.pressButton(t('actions.close'));
  await phone.pressButton(t('actions.back'));
}
