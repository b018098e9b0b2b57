import { getSamplePhotoPath } from '@/test/support/photos';

import type { Phone } from './Phone';

export async function capturePhoto(phone: Phone, name: string, photoName = 'camera') {
  await phone.pressButton('Capture');
  await phone.pressButton('Add a photo');
  await phone.pickFiles('Take a photo', getSamplePhotoPath(photoName));
  await phone.getButton('Remove the photo').waitFor();
  await phone.fillField('Name', name);
  await phone.selectChip('Duplicate');
  await phone.pressButton('Save');
  await phone.getButton(new RegExp(name)).waitFor();
}

export async function waitForBackup(phone: Phone) {
  await phone.openTab('Account');
  await phone.getText('Your museum is backed up').waitFor();
}
