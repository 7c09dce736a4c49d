import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';

import { setOutcome } from '../../../../../dev/fakes/outcomes';

async function openSettingsWithReminders() {
  const app = await renderApp({ url: '/settings' });
  const { notifier } = app.services;
  await waitFor(() => expect(notifier.listScheduled()).toHaveLength(49));
  return { ...app, notifier };
}

describe('reminders', () => {
  it('acceptance check 11: with the notifications switch off, no reminder is pending, also after a relaunch', async () => {
    const { notifier, restart } = await openSettingsWithReminders();

    fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));
    await waitFor(() => expect(notifier.listScheduled()).toEqual([]));
    await restart('/settings');

    expect(await screen.findByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    expect(notifier.listScheduled()).toEqual([]);
  });

  it('move to the chosen time', async () => {
    const { notifier } = await openSettingsWithReminders();

    fireEvent.press(screen.getByRole('button', { name: /^Reminder time/ }));
    fireEvent.press(await screen.findByRole('button', { name: '1 hour later' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() =>
      expect(notifier.listScheduled()[0]?.timestamp).toBe(new Date(2027, 0, 11, 19).getTime()),
    );
  });

  it('follow the language, as the screen does', async () => {
    const { notifier } = await openSettingsWithReminders();

    fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
    await waitFor(() => expect(notifier.listScheduled()[0]?.title).toMatch(/^Aujourd’hui/));
  });

  it('open Check-in when its reminder is tapped', async () => {
    const { notifier, getPathname } = await openSettingsWithReminders();

    act(() => notifier.openNotification('reminder-checkIn-2027-01-18'));

    await waitFor(() => expect(getPathname()).toBe('/check-in'));
  });

  it('are not scheduled while the system permission is denied, and Settings says so', async () => {
    const { services } = await renderApp({
      url: '/settings',
      prepare: async () => setOutcome('notificationPermission', 'denied'),
    });

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(services.notifier.listScheduled()).toEqual([]);
  });
});
