import { expect, test } from '../support/fixtures';
import { capturePhoto, waitForBackup } from '../support/steps';

test('a photo captured offline reaches the server after a restart and a reconnect', async ({
  openPhone,
  server,
}) => {
  const selectExhibits = () =>
    server.query(`SELECT owner_id, number, title FROM exhibits WHERE name = 'Offline camera'`);
  const phone = await openPhone({ isOffline: true });
  await capturePhoto(phone, 'Offline camera');

  await phone.restartApp();
  await expect(phone.getButton(/Offline camera/).locator('img')).toBeVisible();
  expect(await selectExhibits()).toEqual([]);

  await phone.changeDevSetting('Offline');
  await waitForBackup(phone);

  const [exhibit] = await selectExhibits();
  expect(exhibit).toMatchObject({ number: 1, title: 'Offline camera, one of two' });
  expect(server.listMediaFiles(exhibit.owner_id)).toEqual([
    expect.stringMatching(/\.full$/),
    expect.stringMatching(/\.thumbnail$/),
  ]);
});

test('a recovery code, typed loosely, brings the museum to a new phone', async ({ openPhone }) => {
  const oldPhone = await openPhone();
  await capturePhoto(oldPhone, 'Film camera');
  await waitForBackup(oldPhone);
  await oldPhone.pressButton(/^Recovery code/);
  await oldPhone.pressButton('Create a code');
  const recoveryCode = await oldPhone.getText(/^\w{4}(-\w{4}){5}$/).innerText();

  const newPhone = await openPhone();
  await newPhone.pressButton('Restore a museum');
  await newPhone.fillField('Recovery code', recoveryCode.toLowerCase().replaceAll('-', ' '));
  await newPhone.pressButton('Restore with code');

  await expect(newPhone.getButton(/Film camera/).locator('img')).toBeVisible();
});
