import { parseBuildEnvironment } from './buildEnvironment';

describe('parseBuildEnvironment', () => {
  it.each([undefined, '', 'http://192.168.1.20:4000', 'vitrine.invalid'])(
    'refuses the API address %j in a release',
    (apiUrl) => {
      expect(() =>
        parseBuildEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl }),
      ).toThrow('Invalid EXPO_PUBLIC_API_URL: expected an https:// URL in a release build');
    },
  );

  it.each([
    ['production', 'https://vitrine.invalid'],
    ['development', 'http://192.168.1.20:4000'],
  ])('in %s accepts %s', (mode, apiUrl) => {
    const environment = parseBuildEnvironment({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

    expect(environment.EXPO_PUBLIC_API_URL).toBe(apiUrl);
  });

  it('treats an empty variable as unset', () => {
    expect(parseBuildEnvironment({ APP_IDENTIFIER: '', APPLE_TEAM_ID: '' })).toEqual({
      APP_IDENTIFIER: 'com.example.vitrine',
      APP_BUILD_NUMBER: 1,
    });
  });

  it.each([
    ['APP_IDENTIFIER', 'my-app'],
    ['APP_BUILD_NUMBER', '1.5'],
    ['EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.123'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => parseBuildEnvironment({ [name]: value })).toThrow(`Invalid ${name}`);
  });
});
