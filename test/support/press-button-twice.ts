import { act, fireEvent, screen } from '@testing-library/react-native';

/** Both presses arrive before the next render, as a double tap does while the JavaScript thread is busy. */
export async function pressButtonTwice(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}
