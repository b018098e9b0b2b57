import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

const HALF_DOUBLE_TAP_INTERVAL_MS = 60;

export async function pressControl(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await flushUpdates();
}

/** The screen updates between the taps, so the second one reaches the button of the next step. */
export async function doubleTapButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(() => jest.advanceTimersByTimeAsync(HALF_DOUBLE_TAP_INTERVAL_MS));
  await act(() => jest.advanceTimersByTimeAsync(HALF_DOUBLE_TAP_INTERVAL_MS));
  await pressControl(name);
}

export async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

export async function setSwitch(name: string, value: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await flushUpdates();
}
