import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createAppleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider } from './googleIdentityProvider';
import { createDeviceIdentityProviders } from './identityProviders';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('device identity providers', () => {
  it.each([
    ['ios', {}, ['apple']],
    ['ios', { webClientId: 'web' }, ['apple']],
    ['ios', { webClientId: 'web', iosClientId: 'ios' }, ['apple', 'google']],
    ['android', { webClientId: '' }, []],
    ['android', { webClientId: 'web' }, ['google']],
  ])('on %s with %j lists %j', (platform, clientIds, expectedNames) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createDeviceIdentityProviders(clientIds).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('returns the Apple credential for the unchanged nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token:${nonce}`,
      authorizationCode: 'code',
    }));

    expect(await createAppleIdentityProvider().signIn('abc')).toEqual({
      identityToken: 'token:abc',
      authorizationCode: 'code',
    });
  });

  it('returns null when the Apple sign-in is cancelled', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await createAppleIdentityProvider().signIn('abc')).toBeNull();
  });

  it('rejects when the Apple sign-in fails', async () => {
    signInAsync.mockRejectedValue(new Error('Request failed'));

    await expect(createAppleIdentityProvider().signIn('abc')).rejects.toThrow('Request failed');
  });

  it.each([
    [{ type: 'success', data: { idToken: 'token' } }, { identityToken: 'token' }],
    [{ type: 'cancelled', data: null }, null],
  ])('maps the Google response %j to %j', async (response, expectedCredential) => {
    GoogleSignin.signIn.mockResolvedValue(response);

    expect(await createGoogleIdentityProvider({}).signIn('abc')).toEqual(expectedCredential);
  });

  it('rejects a Google response without an ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(createGoogleIdentityProvider({}).signIn('abc')).rejects.toThrow('idToken is null');
  });
});
