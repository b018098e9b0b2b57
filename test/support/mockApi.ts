import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/lib/httpClient';
import type { Schemas } from '@/sync/api';

export const MOCK_API_URL = 'https://vitrine.invalid';

interface MockResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type MockRoute =
  MockResponse | ((config: InternalAxiosRequestConfig) => MockResponse | Promise<MockResponse>);

export function buildPullResponse(
  overrides: Partial<Schemas['PullResponse']> = {},
): Schemas['PullResponse'] {
  return {
    exhibits: [],
    reviews: [],
    settings: null,
    cursor: 'cursor',
    hasMore: false,
    remainingCount: 0,
    requiresFullSync: false,
    ownerId: 'owner',
    linkedProviders: [],
    hasRecoveryCode: false,
    ...overrides,
  };
}

const DEFAULT_ROUTES: Record<string, MockRoute> = {
  'POST /auth/anonymous': { status: 201, data: { ownerId: 'owner', token: 'token' } },
  'DELETE /auth/session': { status: 204 },
  'GET /sync': { status: 200, data: buildPullResponse() },
  'POST /sync': { status: 200, data: { rejectedRecords: [], missingMediaIds: [] } },
  'POST /media': { status: 200, data: { id: 'photo' } },
  'DELETE /data': { status: 204 },
};

/** Settles as axios's own adapter does when the server sends `mockResponse`. */
export async function settleRequest(
  config: InternalAxiosRequestConfig,
  mockResponse: MockResponse,
) {
  const response = { data: '', headers: {}, statusText: '', ...mockResponse, config };
  if (response.status < 300) return response;
  throw new AxiosError(`Status ${response.status}`, undefined, config, null, response);
}

/** Answers requests from `routes`, keyed as "POST /sync". Any other route is unreachable. */
export function mockApi(routes: Record<string, MockRoute> = {}): void {
  httpClient.defaults.adapter = async (config) => {
    const routeKey = `${config.method?.toUpperCase()} ${config.url}`;
    const route = routes[routeKey] ?? DEFAULT_ROUTES[routeKey];
    if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return settleRequest(config, typeof route === 'function' ? await route(config) : route);
  };
}
