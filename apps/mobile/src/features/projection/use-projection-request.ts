import { useQuery } from '@tanstack/react-query';

import { createTimeoutFetch, getResponseData } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Account } from '@/features/auth/account';
import { useAccount } from '@/features/auth/use-account';
import { storeProjections } from '@/sync/refresh-photos';

import { parseResponse, type CurrentProjection, type ProjectionRequest } from './current-projection';

const TIMEOUT_MS = 8000;

type Outcome = 'stored' | 'invalid' | 'failed';

async function requestProjection({ api, database }: Account, request: ProjectionRequest): Promise<Outcome> {
  const { input, months, photoId } = request;
  try {
    const response = await getResponseData(
      api.POST('/projection', { body: { ...input, months, photoId }, fetch: createTimeoutFetch(TIMEOUT_MS) }),
    );
    if (!parseResponse(response, request)) return 'invalid';
    await storeProjections(database, [response]);
    return 'stored';
  } catch (error) {
    return error instanceof ApiError ? 'failed' : 'invalid';
  }
}

/**
 * Asks the server for projection unless its answer is cached. The outcome is the query's data, so that it stays
 * on screen during a retry: 'failed' is no connection, a timeout or a refusal.
 */
export function useProjectionRequest(projection: CurrentProjection) {
  const account = useAccount();
  const { input, months, photoId, isFallback } = projection;
  return useQuery({
    queryKey: ['projectionRequest', account.user.id, input, months, photoId],
    queryFn: () => requestProjection(account, { input, months, photoId }),
    enabled: isFallback,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
    gcTime: 0,
  });
}
