import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button named `name`, presses it, and flushes the resulting updates. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, because it can stay pending until a dialog is answered.
  await act(async () => void fireEvent.press(button));
}
