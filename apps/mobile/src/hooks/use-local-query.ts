import { queryOptions, skipToken, useQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Account } from '@/features/auth/account';
import { useAuthStore } from '@/features/auth/auth-store';

interface LocalQuery<Data> {
  /** Names the query, and holds every value that read depends on. */
  key: readonly unknown[];
  /** Every table that read selects from. */
  tables: readonly Table[];
  read: (database: Database) => Promise<Data>;
  enabled?: boolean;
}

export const LOCAL_QUERY_KEY = ['local'];

export function createLocalQueryOptions<Data>(account: Account | null, query: LocalQuery<Data>) {
  return queryOptions({
    queryKey: [...LOCAL_QUERY_KEY, account?.user.id, ...query.key],
    queryFn: account ? () => query.read(account.database) : skipToken,
    enabled: query.enabled,
    meta: { tableNames: query.tables.map((table) => getTableName(table)) },
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
}

/** Reads the signed-in user's database, and reads again when a write or a pull changes one of query.tables. */
export function useLocalQuery<Data>(query: LocalQuery<Data>) {
  const account = useAuthStore((state) => state.account);
  return useQuery(createLocalQueryOptions(account, query));
}

export function refreshLocalQueries(queryClient: QueryClient, changedTableNames: ReadonlySet<string>): void {
  const predicate = ({ meta }: Query) =>
    Array.isArray(meta?.tableNames) && meta.tableNames.some((name) => changedTableNames.has(name));
  // Invalidation alone would keep a first read that is still running, and that may predate the change.
  void queryClient.cancelQueries({ predicate });
  // A screen that mounts later must not start from outdated rows.
  void queryClient.resetQueries({ predicate, type: 'inactive' });
  void queryClient.invalidateQueries({ predicate, type: 'active' });
}
