import { act, fireEvent, screen } from '@testing-library/react-native';

const DOUBLE_TAP_INTERVAL_MS = 200;

let timeStamp = 0;

/** Returns a touch `delayMs` after the previous one. A press by `pressButton` has no position, and is never a double tap. */
export function createTapEvent({ delayMs = 1000, pageX = 100, pageY = 100 } = {}) {
  timeStamp += delayMs;
  return { timeStamp, nativeEvent: { pageX, pageY } };
}

export function tapElement(element, options) {
  return fireEvent.press(element, createTapEvent(options));
}

/** Presses the button `name` twice before the next render, as a double tap does on a busy JavaScript thread. */
export async function pressButtonTwice(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => {
    await tapElement(button);
    await tapElement(button, { delayMs: DOUBLE_TAP_INTERVAL_MS });
  });
}

/** Double-taps the button `firstName`. The second tap hits `secondName`, which has moved under the finger. */
export async function doubleTapButtons(firstName, secondName) {
  await tapElement(await screen.findByRole('button', { name: firstName }));
  await tapElement(await screen.findByRole('button', { name: secondName }), { delayMs: DOUBLE_TAP_INTERVAL_MS });
}
