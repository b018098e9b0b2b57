import { act } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Runs an event of the device, such as a clock change, and lets the app react to it. */
export async function emitDeviceEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await flushUpdates();
}
