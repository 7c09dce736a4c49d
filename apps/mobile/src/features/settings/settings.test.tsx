import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readProfile } from '@/db/account';
import { outbox } from '@/db/schema/sync';
import { storeCheckIns } from '@/testing/check-in-fixtures';
import { hasDatabaseFile } from '@/testing/database-files';
import { renderApp, TEST_USER } from '@/testing/render-app';

const DATABASE_FILE_NAME = `aplomb-${TEST_USER.id}.db`;

async function saveStartWeight(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Weight'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

async function submitDeletion(email: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Type your e-mail to confirm'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

describe('the profile screen', () => {
  it('rejects a start weight of 66 lb with the range in lb, and saves 67 lb', async () => {
    const { database } = await renderApp({ url: '/settings/profile', deviceSettings: { units: 'lb' } });

    await saveStartWeight('66');
    expect(await screen.findByText(/^Weight: enter 66\.2.*551\.1/)).toBeOnTheScreen();
    await saveStartWeight('67');

    await screen.findByText('Profile saved');
    expect((await readProfile(database))?.startWeightKg).toBeCloseTo(30.39, 2);
  });

  it('hides the start weight after the first check-in', async () => {
    await renderApp({
      url: '/settings/profile',
      prepare: ({ database }) => storeCheckIns(database, [{ date: '2027-01-11' }]),
    });

    await screen.findByLabelText('Target weight');

    expect(screen.queryByLabelText('Weight')).toBeNull();
  });
});

describe('the sync screen', () => {
  it('lists a rejected row with its reason', async () => {
    await renderApp({
      url: '/settings/sync',
      prepare: ({ database }) => database.update(outbox).set({ rejectionCode: 'invalid_row' }),
    });

    expect(await screen.findByText('1 entry not backed up')).toBeOnTheScreen();
    expect(screen.getByText('A value was refused. Edit or delete the entry.')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('asks first when rows are unsynced, and keeps them on the phone', async () => {
    const { getPathname } = await renderApp({ url: '/settings' });

    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out anyway' }));

    await waitFor(() => expect(getPathname()).toBe('/welcome'));
    expect(hasDatabaseFile(DATABASE_FILE_NAME)).toBe(true);
  });
});

describe('deleting the account', () => {
  it('removes the token, the database, the photos and the reminders from the phone', async () => {
    const { services } = await renderApp({
      url: '/settings/delete-account',
      routes: { 'DELETE /account': () => new Response(null, { status: 204 }) },
    });
    const deletePhotos = jest.spyOn(services.photoStore, 'deleteAll').mockResolvedValue();

    await submitDeletion(' Trainee@Example.com ');

    await screen.findByText('Your account has been deleted');
    expect(await services.tokenStore.read()).toBeNull();
    expect(hasDatabaseFile(DATABASE_FILE_NAME)).toBe(false);
    expect(deletePhotos).toHaveBeenCalledWith(TEST_USER.id);
    expect(services.notifier.listScheduled()).toEqual([]);
  });

  it('refuses another e-mail address', async () => {
    await renderApp({ url: '/settings/delete-account' });

    await submitDeletion('someone@example.com');

    expect(await screen.findByText(/^That isn’t this account’s address/)).toBeOnTheScreen();
  });

  it('needs a connection, and keeps the account without one', async () => {
    const { services } = await renderApp({ url: '/settings/delete-account' });

    await submitDeletion(TEST_USER.email);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(await services.tokenStore.read()).not.toBeNull();
  });
});
