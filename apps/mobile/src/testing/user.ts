import { screen, userEvent } from '@testing-library/react-native';

export const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });

/** Presses each named control in turn, waiting for it to appear. */
export async function press(
  role: 'button' | 'radio' | 'checkbox' | 'tab',
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await user.press(await screen.findByRole(role, { name }));
}
