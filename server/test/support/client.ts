import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import type { Credentials, IdentityProvider } from '../../src/modules/auth/schemas.js';
import { deriveNonce } from '../../src/modules/auth/secrets.js';
import type { PullResponse, PushEnvelope, PushResponse } from '../../src/modules/sync/schemas.js';
import { buildExhibit, createImage } from './factories.js';
import { issuer } from './testServer.js';

function readSuccessBody<Body>(response: LightMyRequestResponse): Body {
  if (response.statusCode >= 300) {
    throw new Error(`Expected a 2xx status, received ${response.statusCode}: ${response.body}`);
  }
  return response.json();
}

/** Formats an error response as its status and code: "401 unauthorized". */
export function formatError(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json().code}`;
}

/** Creates an anonymous session and returns the API calls of one device. */
export async function createClient({ app }: { app: FastifyInstance }) {
  const { ownerId, token } = readSuccessBody<Credentials>(
    await app.inject({ method: 'POST', url: '/auth/anonymous' }),
  );

  function request(options: InjectOptions) {
    return app.inject({
      ...options,
      headers: { authorization: `Bearer ${token}`, ...options.headers },
    });
  }

  async function push(body: Partial<PushEnvelope>) {
    return readSuccessBody<PushResponse>(await request({ method: 'POST', url: '/sync', body }));
  }

  async function pull(since?: string) {
    const response = await request({ url: '/sync', query: since ? { since } : {} });
    return readSuccessBody<PullResponse>(response);
  }

  async function upload(id: string, content?: Buffer) {
    const bytes = new Uint8Array(content ?? (await createImage().jpeg().toBuffer()));
    const body = new FormData();
    body.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    return request({ method: 'POST', url: '/media', query: { id }, body });
  }

  async function addExhibitWithPhoto(content?: Buffer) {
    const exhibit = { ...buildExhibit(), photoRemoteId: randomUUID() };
    await push({ exhibits: [exhibit] });
    readSuccessBody(await upload(exhibit.photoRemoteId, content));
    return exhibit;
  }

  async function createPedestal(exhibitId: string) {
    const url = `/exhibits/${exhibitId}/pedestal`;
    const response = await request({ method: 'POST', url, body: {} });
    return readSuccessBody<{ cutoutRemoteId: string }>(response).cutoutRemoteId;
  }

  function link(body: object) {
    return request({ method: 'POST', url: '/auth/link', body });
  }

  async function signIn(provider: IdentityProvider, subject: string, authorizationCode?: string) {
    const claims = { sub: subject, nonce: deriveNonce(token) };
    const identityToken = await issuer.signToken(provider, claims);
    return link({ provider, identityToken, authorizationCode });
  }

  async function createRecoveryCode() {
    const response = await request({ method: 'POST', url: '/auth/recovery-code' });
    return readSuccessBody<{ recoveryCode: string }>(response).recoveryCode;
  }

  return {
    ownerId,
    token,
    request,
    push,
    pull,
    upload,
    addExhibitWithPhoto,
    createPedestal,
    link,
    signIn,
    createRecoveryCode,
    download: (id: string, variant = 'full') =>
      request({ url: `/media/${id}`, query: { variant } }),
    redeemRecoveryCode: (recoveryCode: string) => link({ provider: 'recovery_code', recoveryCode }),
    deleteAllData: () => request({ method: 'DELETE', url: '/data' }),
  };
}
