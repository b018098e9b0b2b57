import type { MediaVariant } from '@/domain/exhibits/exhibitFiles';
import type { components } from '@/lib/api.generated';

import { type Connection, requestDeletion, requestImage, requestJson } from './request';

export type Schemas = components['schemas'];

// Enough for a 2 MB photo at 0.15 Mbit/s.
const MEDIA_TIMEOUT_MS = 120_000;
// Covers the server's queue and its own inference timeout.
const CUTOUT_TIMEOUT_MS = 60_000;

export function createAnonymousSession(connection: Connection): Promise<Schemas['Credentials']> {
  return requestJson(connection, { method: 'POST', url: '/auth/anonymous', data: {} }, 'ownerId');
}

export function linkSession(
  connection: Connection,
  data: Schemas['LinkRequestInput'],
): Promise<Schemas['LinkResponse']> {
  return requestJson(connection, { method: 'POST', url: '/auth/link', data }, 'isMerged');
}

export function replaceRecoveryCode(
  connection: Connection,
): Promise<Schemas['RecoveryCodeResponse']> {
  const config = { method: 'POST', url: '/auth/recovery-code', data: {} };
  return requestJson(connection, config, 'recoveryCode');
}

export function deleteSession(connection: Connection): Promise<void> {
  return requestDeletion(connection, '/auth/session');
}

export function deleteAccount(connection: Connection): Promise<void> {
  return requestDeletion(connection, '/data');
}

export function fetchPage(
  connection: Connection,
  since: string | null,
): Promise<Schemas['PullResponse']> {
  return requestJson(connection, { url: '/sync', params: { since } }, 'requiresFullSync');
}

export function sendBatch(
  connection: Connection,
  data: Schemas['PushRequestInput'],
): Promise<Schemas['PushResponse']> {
  return requestJson(connection, { method: 'POST', url: '/sync', data }, 'missingMediaIds');
}

export function sendPhoto(
  connection: Connection,
  photoId: string,
  data: FormData,
): Promise<Schemas['MediaResponse']> {
  const params = { id: photoId };
  const config = { method: 'POST', url: '/media', params, data, timeout: MEDIA_TIMEOUT_MS };
  return requestJson(connection, config, 'id');
}

export function fetchMedia(
  connection: Connection,
  mediaId: string,
  variant: MediaVariant,
): Promise<Uint8Array> {
  const url = `/media/${mediaId}`;
  return requestImage(connection, { url, params: { variant }, timeout: MEDIA_TIMEOUT_MS });
}

export function createCutout(
  connection: Connection,
  exhibitId: string,
  data: Schemas['PedestalRequestInput'],
): Promise<Schemas['PedestalResponse']> {
  const url = `/exhibits/${exhibitId}/pedestal`;
  const config = { method: 'POST', url, data, timeout: CUTOUT_TIMEOUT_MS };
  return requestJson(connection, config, 'cutoutRemoteId');
}

export function deleteCutout(connection: Connection, exhibitId: string): Promise<void> {
  return requestDeletion(connection, `/exhibits/${exhibitId}/pedestal`);
}
