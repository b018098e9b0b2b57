import { accountState } from '@/repositories/syncStateRepository';

import { mockApi } from './mockApi';
import { renderApp } from './renderApp';

export const GOOGLE_ACCOUNT = {
  ownerId: 'owner',
  linkedProviders: ['google'],
  hasRecoveryCode: false,
};

export function buildErrorResponse(status, code) {
  return { status, data: { code, message: code } };
}

export function connectToApi({ network }, routes = {}) {
  mockApi(routes);
  network.setOnline(true);
}

export async function storeGoogleSession({ database, tokenStore }) {
  accountState.write(database, { ...GOOGLE_ACCOUNT, isSignInNeeded: false });
  await tokenStore.writeToken('token');
}

export async function openAccount(services) {
  const { navigateTo } = await renderApp(services);
  await navigateTo('Tabs', { screen: 'Account' });
}
