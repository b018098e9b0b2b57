import { toImageAttachment } from '@/domain/capture/captureEntry';
import { addPickedAttachments, endSession } from '@/domain/capture/sessionTransitions';
import { buildDraft } from '@/test/support/captureFactories';
import { buildEditContext, buildExhibitInput } from '@/test/support/factories';
import { createFakeServices } from '@/test/support/fakeServices';
import { addPickedPhoto } from '@/test/support/photos';

import { saveCaptureEntries, undoCaptureSave } from './captureSaveRepository';
import {
  readCaptureSession,
  storePendingPhoto,
  updateCaptureSession,
} from './captureSessionRepository';
import { findExhibit } from './exhibitRepository';
import { deleteObsoleteFiles } from './mediaFileRepository';

let services;
beforeEach(async () => {
  services = await createFakeServices();
});

const updateSession = (transition) =>
  updateCaptureSession(services.database, services.fileStore, transition);
const readSession = () => readCaptureSession(services.database);
const listFileNames = () =>
  [...services.fileStore.bytesByUri.keys()].map((uri) => uri.split('/').at(-1));
const undoSave = (save) => undoCaptureSave(services.database, services, save, buildEditContext());

async function attachPhoto() {
  const uri = addPickedPhoto(services.fileStore);
  updateSession((session) => addPickedAttachments(session, [toImageAttachment(uri)]));
  await storePendingPhoto(services.database, services, uri);
  return readSession().current.photoId;
}

function saveEntry(revision = readSession().revision) {
  const inputs = [buildExhibitInput({ photoRemoteId: readSession().current.photoId })];
  const submission = { revision, draft: buildDraft(), inputs };
  return saveCaptureEntries(services.database, services.crypto, submission, buildEditContext());
}

describe('the files of a session', () => {
  it('are those of the new photo only after a replacement', async () => {
    await attachPhoto();

    const photoId = await attachPhoto();

    expect(listFileNames()).toEqual([`${photoId}.full.jpg`, `${photoId}.thumbnail.jpg`]);
  });

  it('are deleted when the session ends while a photo is being stored', async () => {
    const attachment = attachPhoto();

    updateSession(endSession);
    await attachment;

    expect(listFileNames()).toEqual([]);
  });

  it('are kept when the session ends after a save', async () => {
    await attachPhoto();
    saveEntry();

    updateSession(endSession);

    expect(listFileNames()).toHaveLength(2);
  });
});

describe('saveCaptureEntries', () => {
  it('ignores a second save of one revision', () => {
    saveEntry(0);

    expect(saveEntry(0)).toBeNull();
  });
});

describe('undoCaptureSave', () => {
  it('restores the photo under a new id', async () => {
    const savedPhotoId = await attachPhoto();

    await undoSave(saveEntry());
    deleteObsoleteFiles(services.database, services.fileStore);

    const { photoId } = readSession().current;
    expect(photoId).not.toBe(savedPhotoId);
    expect(listFileNames()).toEqual([`${photoId}.full.jpg`, `${photoId}.thumbnail.jpg`]);
  });

  it('leaves the number used', async () => {
    await undoSave(saveEntry());

    expect(saveEntry().exhibits).toMatchObject([{ number: 2 }]);
  });

  it('restores the draft once when it runs twice at the same time', async () => {
    await attachPhoto();
    const save = saveEntry();

    await Promise.all([undoSave(save), undoSave(save)]);

    expect(readSession().queue).toEqual([]);
  });

  it('keeps the exhibit when its photo cannot be copied', async () => {
    await attachPhoto();
    const save = saveEntry();
    services.fileStore.isDiskFull = true;

    await expect(undoSave(save)).rejects.toThrow('ENOSPC');

    expect(findExhibit(services.database, save.exhibits[0].id)).toMatchObject({ number: 1 });
  });
});
