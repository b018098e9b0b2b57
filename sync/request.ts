import { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { httpClient } from '@/lib/httpClient';
import type { Services } from '@/services/services';

import { type ErrorBody, RequestError, toRequestError } from './requestError';

export interface Connection extends Pick<Services, 'apiUrl' | 'network'> {
  token?: string;
  signal?: AbortSignal;
}

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/webp'];

/** `isExpectedResponse` tells the server's success from that of a captive portal. */
async function sendRequest<Body>(
  { apiUrl, network, token, signal }: Connection,
  config: AxiosRequestConfig,
  isExpectedResponse: (response: AxiosResponse<Body>) => boolean,
): Promise<Body> {
  if (!network.isOnline()) throw new RequestError('offline');
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const response = await httpClient
    .request<Body>({ ...config, baseURL: apiUrl, headers, signal })
    .catch((error: unknown) => {
      throw isAxiosError<ErrorBody>(error) ? toRequestError(error) : error;
    });
  if (!isExpectedResponse(response)) throw new RequestError('unreachable');
  return response.data;
}

export function requestJson<Body extends object>(
  connection: Connection,
  config: AxiosRequestConfig,
  expectedKey: keyof Body,
): Promise<Body> {
  return sendRequest<Body>(connection, config, ({ data }) => expectedKey in Object(data));
}

export async function requestDeletion(connection: Connection, url: string): Promise<void> {
  await sendRequest(connection, { method: 'DELETE', url }, ({ status }) => status === 204);
}

/** An error body arrives as bytes too. Returns null for one that is not JSON. */
function decodeImageBody(body: ArrayBuffer, _headers: unknown, status?: number): unknown {
  if (status === 200) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

export async function requestImage(
  connection: Connection,
  config: AxiosRequestConfig,
): Promise<Uint8Array> {
  const content = await sendRequest<ArrayBuffer>(
    connection,
    { ...config, responseType: 'arraybuffer', transformResponse: decodeImageBody },
    ({ headers }) => IMAGE_CONTENT_TYPES.includes(String(headers['content-type'])),
  );
  return new Uint8Array(content);
}
