import type { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '@/api/errors';
import { createTaskQueue } from '@/db/task-queue';
import { cancelAllNotifications } from '@/features/reminders/reminder-queue';
import { createLocalQueryOptions, refreshLocalQueries } from '@/hooks/use-local-query';
import { PREFERENCES_QUERY } from '@/hooks/use-preferences';
import { EXPORT_FILE_NAME } from '@/services/file-exporter';
import type { Services } from '@/services/services';
import type { Credentials } from '@/services/token-store';

import { closeAccount, deleteAccountDatabase, openAccount, type Account } from './account';
import { useAuthStore } from './auth-store';

// Sign-in, sign-out and a 401 can overlap, and each must find the previous one's database closed.
const enqueueTask = createTaskQueue();

export function createAuthActions(
  { apiUrl, tokenStore, notifier, photoStore, fileExporter }: Services,
  queryClient: QueryClient,
) {
  async function startSession(credentials: Credentials): Promise<void> {
    const account = await openAccount(credentials, apiUrl, handleUnauthorized);
    account.database.subscribe((tableNames) => refreshLocalQueries(queryClient, tableNames));
    // The first frame then has the user's units and language.
    await queryClient.prefetchQuery(createLocalQueryOptions(account, PREFERENCES_QUERY));
    useAuthStore.setState({ status: 'signedIn', account, expiredEmail: null });
  }

  /** The database file stays, so unsynced rows upload when the same account signs in again. */
  async function endSession(account: Account, expiredEmail: string | null = null): Promise<void> {
    if (useAuthStore.getState().account !== account) return;
    await tokenStore.clear();
    useAuthStore.setState({ status: 'signedOut', account: null, expiredEmail });
    await closeAccount(account);
    queryClient.removeQueries();
    await cancelAllNotifications(notifier);
  }

  async function endSessionAndEraseData(account: Account): Promise<void> {
    if (useAuthStore.getState().account !== account) return;
    await endSession(account);
    await Promise.all([deleteAccountDatabase(account), photoStore.deleteAll(account.user.id)]);
    fileExporter.deleteExportedFile(EXPORT_FILE_NAME);
  }

  /** account_deleted follows a deletion from another phone, or one whose response was lost. */
  function handleUnauthorized(account: Account, { code }: ApiError): void {
    void enqueueTask(() =>
      code === 'account_deleted' ? endSessionAndEraseData(account) : endSession(account, account.user.email),
    );
  }

  async function revokeAndEndSession(): Promise<void> {
    const { account } = useAuthStore.getState();
    if (!account) return;
    await endSession(account);
    // Sign-out works offline. A token that could not be revoked is no longer stored anywhere, and expires.
    account.api.POST('/auth/logout').catch(() => undefined);
  }

  return {
    /** Opens the stored account without any network request. */
    loadSession: () =>
      enqueueTask(async () => {
        const credentials = await tokenStore.read();
        if (credentials) await startSession(credentials);
        else useAuthStore.setState({ status: 'signedOut' });
      }),

    /** Closes the account without signing out. */
    unloadSession: () =>
      enqueueTask(async () => {
        const { account } = useAuthStore.getState();
        useAuthStore.setState(useAuthStore.getInitialState());
        if (account) await closeAccount(account);
      }),

    completeSignIn: ({ token, user }: Credentials) =>
      enqueueTask(async () => {
        const credentials = { token, user: { id: user.id, email: user.email } };
        await revokeAndEndSession();
        await tokenStore.write(credentials);
        await startSession(credentials);
      }),

    signOut: () => enqueueTask(revokeAndEndSession),

    /** Deletes the account on the server, then its database and photos on this phone. */
    deleteAccount: (account: Account) =>
      enqueueTask(async () => {
        await account.api.DELETE('/account');
        await endSessionAndEraseData(account);
      }),
  };
}
