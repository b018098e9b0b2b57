import { useNavigation } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/app/App';

import { createFakeServices } from './fakeServices';
import { MOCK_API_URL } from './mockApi';

/** Takes `YYYY-MM-DD` through `fireEvent.changeText`. */
function FakeDateInput({ value, accessibilityLabel, onChange }) {
  return (
    <TextInput
      testID="date-input"
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

export async function createTestServices(options = {}) {
  const services = await createFakeServices(options);
  return {
    ...services,
    // Never contacted: a test that goes online replaces axios's adapter.
    apiUrl: MOCK_API_URL,
    datePicker: { DateInput: FakeDateInput },
    documentPicker: { pickFile: jest.fn(async () => null) },
    haptics: { playFeedback: jest.fn() },
    identityProviders: [],
    printer: { printToPdf: jest.fn(async (_html, fileName) => `memory:///temporary/${fileName}`) },
    systemSettings: { openAppSettings: jest.fn() },
    viewCapture: { capturePng: jest.fn(async () => 'memory:///temporary/capture.png') },
    widget: { showSnapshot: jest.fn(async () => undefined) },
  };
}

/** Lets pending queries, transitions and animations finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Runs an event of the device, such as a clock change, and lets the app react to it. */
export async function emitDeviceEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await flushUpdates();
}

/** Starts the whole app. Starting it again with the same `services` is a restart of the phone. */
export async function renderApp(services) {
  const navigationRef = createRef();
  function NavigationProbe() {
    const navigation = useNavigation();
    useImperativeHandle(navigationRef, () => navigation);
    return null;
  }

  const { unmount } = render(
    <App services={services}>
      <NavigationProbe />
    </App>,
  );
  await flushUpdates();

  return {
    user: userEvent.setup(),
    killApp: unmount,
    async navigateTo(routeName, params) {
      act(() => navigationRef.current.navigate(routeName, params));
      await flushUpdates();
    },
  };
}
