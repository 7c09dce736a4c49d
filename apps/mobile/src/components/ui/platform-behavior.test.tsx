import '@/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { confirmAction, DialogHost } from './dialog';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function pressAndSettle(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

it('shows a follow-up dialog in the same Modal', async () => {
  render(<DialogHost />);
  act(() => {
    void confirmAction({ title: 'First', message: '', confirmLabel: 'Next' }).then(() =>
      confirmAction({ title: 'Second', message: '', confirmLabel: 'Finish' }),
    );
  });
  const modal = screen.UNSAFE_getByType(Modal).instance;

  await pressAndSettle('Next');

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});

it('closes a dialog once it is answered', async () => {
  render(<DialogHost />);
  act(() => void confirmAction({ title: 'Question', message: '', confirmLabel: 'Yes' }));

  await pressAndSettle('Yes');

  expect(screen.queryByText('Question')).not.toBeOnTheScreen();
});

it('drops an open dialog when its host unmounts', () => {
  render(<DialogHost />);
  act(() => void confirmAction({ title: 'Question', message: '', confirmLabel: 'Yes' }));

  screen.unmount();
  render(<DialogHost />);

  expect(screen.queryByText('Question')).not.toBeOnTheScreen();
});

it('dismisses the keyboard when a sheet opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <Sheet isOpen onClose={jest.fn()} title="Sheet">
        {null}
      </Sheet>
    </SafeAreaInsetsContext>,
  );

  expect(dismissKeyboard).toHaveBeenCalled();
});

it.each([
  ['a field error', <TextField key="field" label="Weight" error="Not saved" />],
  ['an error notice', <Notice key="notice" tone="danger" message="Not saved" />],
])('announces %s to the screen reader', (_name, element) => {
  render(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

it('makes a text with aria-live a native live region', () => {
  render(<Text aria-live="polite">12</Text>);

  expect(screen.getByText('12')).toHaveProp('accessibilityLiveRegion', 'polite');
});
