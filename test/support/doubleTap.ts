import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './exhibitForm';

const HALF_INTERVAL_MS = 60;

/** The screen updates between the taps, so the second one reaches the button of the next step. */
export async function doubleTapButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await act(() => jest.advanceTimersByTimeAsync(HALF_INTERVAL_MS));
  await act(() => jest.advanceTimersByTimeAsync(HALF_INTERVAL_MS));
  await pressControl(name);
}
