import { expect, test } from '../support/fixtures';
import { capturePhoto } from '../support/steps';

test('acceptance check 8: a pedestal waits offline and shows its cut-out online', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isOffline: true });
  await capturePhoto(phone, 'Table lamp', 'lamp');
  await phone.pressButton(/Table lamp/);

  await phone.pressButton('Put on pedestal');
  await expect(phone.getText('Couldn’t prepare the pedestal; try again')).toBeVisible();

  await phone.changeDevSetting('Offline');
  await expect(phone.page.getByRole('img', { name: 'Table lamp on a pedestal' })).toBeVisible();
});
