import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useState } from 'react';

import type { Database } from '@/db/database';
import { PAGE_SIZE } from '@/db/reads';
import { useAuthStore } from '@/features/auth/auth-store';

import { createLocalQueryOptions } from './use-local-query';

interface PagedQuery<Row> {
  key: readonly unknown[];
  tables: readonly Table[];
  /** Returns the first limit rows of the list. */
  read: (database: Database, limit: number) => Promise<Row[]>;
}

/** A local query that starts with one page. Its rows stay while the next page loads, so a list keeps its position. */
export function usePagedQuery<Row>({ key, tables, read }: PagedQuery<Row>) {
  const account = useAuthStore((state) => state.account);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const options = createLocalQueryOptions(account, {
    key: [...key, limit],
    tables,
    read: (database) => read(database, limit),
  });
  const query = useQuery({ ...options, placeholderData: keepPreviousData });
  // The limit derives from the loaded rows, so a repeated call during a read or after the last page changes nothing.
  const loadNextPage = () => setLimit((query.data?.length ?? 0) + PAGE_SIZE);
  return { query, loadNextPage };
}
