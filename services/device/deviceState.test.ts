import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createDeviceClock } from './clock';
import { createDeviceLocalization } from './localization';
import { createDeviceNetwork } from './network';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

describe('device clock', () => {
  beforeEach(() => getCalendars.mockReturnValue([{ timeZone: 'Europe/Madrid' }]));

  it('ticks at each minute boundary', () => {
    jest.setSystemTime(Date.parse('2026-12-31T23:59:45Z'));
    const clock = createDeviceClock();
    const timestamps = [];
    clock.subscribe(() => timestamps.push(new Date(clock.getNowMs()).toISOString()));

    jest.advanceTimersByTime(80_000);

    expect(timestamps).toEqual(['2027-01-01T00:00:00.000Z', '2027-01-01T00:01:00.000Z']);
  });

  it('reads the time zone again in the foreground', () => {
    const clock = createDeviceClock();
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

    enterForeground();

    expect(clock.getTimeZone()).toBe('Asia/Tokyo');
  });
});

describe('device localization', () => {
  it.each([
    ['ja', ['ja']],
    ['en', []],
  ])('after a return from Settings in %s announces %j', (languageCode, expectedCodes) => {
    getLocales.mockReturnValue([{ languageCode: 'en' }]);
    const localization = createDeviceLocalization();
    const languageCodes = [];
    localization.subscribe(() => languageCodes.push(localization.getLocales()[0].languageCode));
    getLocales.mockReturnValue([{ languageCode }]);

    enterForeground();

    expect(languageCodes).toEqual(expectedCodes);
  });
});

describe('device network', () => {
  it('announces only changes of connectivity', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    const network = createDeviceNetwork();
    const states = [];
    network.subscribe(() => states.push(network.isOnline()));
    await jest.advanceTimersByTimeAsync(0);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState({ type: 'WIFI', isConnected: true, isInternetReachable: false });
    emitState({ type: 'CELLULAR', isConnected: true, isInternetReachable: true });

    expect(states).toEqual([false, true]);
  });
});
