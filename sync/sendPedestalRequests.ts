import type { MediaFile } from '@/domain/sync/media';
import {
  completePedestalRequest,
  failPedestalRequest,
  findNextPedestalRequest,
  type QueuedPedestalRequest,
} from '@/repositories/pedestalQueueRepository';

import { createCutout, deleteCutout } from './api';
import { downloadFiles } from './downloadFiles';
import { hasErrorCode, type RequestErrorCode } from './requestError';
import type { Session } from './syncContext';

/** After any other error the request stays pending, and is retried. */
const FAILURE_CODES: readonly RequestErrorCode[] = [
  'invalid_request',
  'not_found',
  'photo_missing',
  'photo_changed',
  'quota_exceeded',
  'invalid_image',
  'no_subject',
  'cutout_failed',
  'cutout_timeout',
  'timeout',
];

async function sendCreation(session: Session, request: QueuedPedestalRequest): Promise<void> {
  const { database } = session;
  const { exhibitId, region, backupErrorCode } = request;
  if (backupErrorCode !== null) return failPedestalRequest(database, request, backupErrorCode);

  try {
    const { cutoutRemoteId } = await createCutout(session, exhibitId, region ? { region } : {});
    const cutout = { exhibitId, kind: 'cutout', mediaId: cutoutRemoteId } as const;
    const files: MediaFile[] = [
      { ...cutout, variant: 'full' },
      { ...cutout, variant: 'thumbnail' },
    ];
    await downloadFiles(session, files, () =>
      completePedestalRequest(database, request, cutoutRemoteId),
    );
  } catch (error) {
    if (!hasErrorCode(error, FAILURE_CODES)) throw error;
    failPedestalRequest(database, request, error.code);
  }
}

async function sendRemoval(session: Session, request: QueuedPedestalRequest): Promise<void> {
  try {
    await deleteCutout(session, request.exhibitId);
  } catch (error) {
    if (!hasErrorCode(error, ['not_found'])) throw error;
  }
  completePedestalRequest(session.database, request, null);
}

/** Sends, one at a time, the requests whose exhibit and photo have reached the server. */
export async function sendPedestalRequests(session: Session): Promise<void> {
  let request = findNextPedestalRequest(session.database);
  while (request !== null) {
    if (request.action === 'create') await sendCreation(session, request);
    else await sendRemoval(session, request);
    session.onMuseumChange();
    session.onOutboxChange();
    request = findNextPedestalRequest(session.database);
  }
}
