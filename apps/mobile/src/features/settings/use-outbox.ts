import { countPendingRows, readRejectedEntries } from '@/db/outbox';
import { outbox } from '@/db/schema/sync';
import { useLocalQuery } from '@/hooks/use-local-query';

export function useOutbox() {
  const { data } = useLocalQuery({
    key: ['outbox'],
    tables: [outbox],
    read: async (database) => ({
      pendingCount: await countPendingRows(database),
      rejectedEntries: await readRejectedEntries(database),
    }),
  });
  return data ?? { pendingCount: 0, rejectedEntries: [] };
}
