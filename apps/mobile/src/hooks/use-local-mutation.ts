import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { useAccount } from '@/features/auth/use-account';

import { LOCAL_QUERY_KEY } from './use-local-query';

/** A mutation of the signed-in user's database. It works offline, and settles once the mounted queries show it. */
export function useLocalMutation<Result, Input = void>(
  write: (database: Database, input: Input) => Promise<Result>,
) {
  const { database } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    networkMode: 'always',
    onSuccess: () =>
      queryClient.refetchQueries(
        { queryKey: LOCAL_QUERY_KEY, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      ),
  });
}
