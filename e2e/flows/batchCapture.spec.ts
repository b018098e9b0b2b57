import { getSamplePhotoPath } from '@/test/support/photos';

import { expect, test } from '../support/fixtures';

test('60 library photos become 60 exhibits in two taps after picking', async ({ openPhone }) => {
  const phone = await openPhone({ isOffline: true });
  await phone.pressButton('Capture');
  await phone.pressButton('Add a photo');
  await phone.pickFiles(/^Choose from library/, Array(60).fill(getSamplePhotoPath('sweater')));
  await expect(phone.getText('1 of 60')).toBeVisible();

  await phone.selectChip('No space');
  await phone.pressButton('Use this reason for the rest');

  await expect(phone.getText('60 exhibits')).toBeVisible();
  await expect(phone.getText('No. 060')).toBeVisible();
});
