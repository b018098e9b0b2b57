import { act } from '@testing-library/react-native';

import { exhibits } from '@/database/schema';

import { enterText, pressControl } from './controls';
import { addPickedPhoto } from './photos';
import { flushUpdates, renderApp } from './renderApp';

export async function openCapture(services) {
  const app = await renderApp(services);
  await app.navigateTo('Capture');
  return app;
}

export async function fillForm(name: string, reason = 'Never used') {
  await enterText('Name', name);
  await pressControl(reason, 'radio');
}

export async function choosePhotoSource(source: string | RegExp) {
  await pressControl(/^(Add a|Replace the) photo$/);
  await pressControl(source);
  await flushUpdates();
}

export async function takePhoto(services) {
  services.photoPicker.cameraResult = { status: 'taken', uri: addPickedPhoto(services.fileStore) };
  await choosePhotoSource('Take a photo');
}

export function buildSharedPhoto(services) {
  return { uri: addPickedPhoto(services.fileStore), name: null, mimeType: 'image/jpeg' };
}

export async function shareFiles(services, files) {
  await act(async () => services.incomingShares.emit(files));
  await flushUpdates();
}

export function listSavedExhibits(services) {
  return services.database.select().from(exhibits).orderBy(exhibits.number).all();
}
