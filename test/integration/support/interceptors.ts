import axios, { AxiosError, type AxiosPromise, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/lib/httpClient';
import { settleRequest } from '@/test/support/mockApi';

export interface InterceptedRequest {
  /** Such as "POST /sync". */
  route: string;
  config: InternalAxiosRequestConfig;
  /** Sends the request to the server. */
  send: (overrides?: Partial<InternalAxiosRequestConfig>) => AxiosPromise;
}

export type Interceptor = (request: InterceptedRequest) => AxiosPromise;

const httpAdapter = axios.getAdapter('http');

export function restoreRequests(): void {
  httpClient.defaults.adapter = httpAdapter;
}

/** Passes every device's requests that match `routePattern` to `interceptor`. */
export function interceptRequests(routePattern: RegExp, interceptor: Interceptor): void {
  httpClient.defaults.adapter = (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const send = (overrides = {}) => httpAdapter({ ...config, ...overrides });
    return routePattern.test(route) ? interceptor({ route, config, send }) : send();
  };
}

export const dropRequest: Interceptor = async ({ config }) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

export const dropResponse: Interceptor = async (request) => {
  await Promise.allSettled([request.send()]);
  return dropRequest(request);
};

export const duplicateRequest: Interceptor = async ({ send }) => {
  const response = send();
  await Promise.allSettled([send(), response]);
  return response;
};

export function respondWithError(status: number, code: string): Interceptor {
  return ({ config }) => settleRequest(config, { status, data: { code } });
}

export function recordRoutes(routePattern = /./): string[] {
  const routes: string[] = [];
  interceptRequests(routePattern, ({ route, send }) => {
    routes.push(route);
    return send();
  });
  return routes;
}

/** Delays the server's responses until `release` is called or their request is cancelled. */
export function blockResponses(routePattern: RegExp) {
  const resolveFunctions: (() => void)[] = [];
  interceptRequests(routePattern, async ({ config, send }) => {
    const response = await send();
    if (barrier.isReleased) return response;
    await new Promise<void>((resolve) => {
      resolveFunctions.push(resolve);
      config.signal?.addEventListener?.('abort', () => resolve());
    });
    return response;
  });
  const barrier = {
    isReleased: false,
    isBlocking: () => resolveFunctions.length > 0,
    release() {
      barrier.isReleased = true;
      for (const resolve of resolveFunctions) resolve();
    },
  };
  return barrier;
}
