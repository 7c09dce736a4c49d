import { createApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Database } from '@/db/database';
import type { SqlDriver } from '@/db/sql-driver';
import { exchangeRows } from '@/sync/exchange-rows';
import { createSqlJsDriver } from '@/testing/sql-js-driver';
import { createTestDatabase } from '@/testing/test-database';

type Fault =
  | { type: 'none' | 'dropRequest' | 'dropResponse' | 'duplicateRequest' }
  | { type: 'crash'; statementCount: number };

/** A phone's real database and sync code, on a network and a process that fail on demand. */
export async function createDevice(apiUrl: string, token: string) {
  const file = await createSqlJsDriver();
  const sentRequests: Request[] = [];
  let remainingStatementCount = Infinity;

  const driver: SqlDriver = {
    ...file,
    execute: (sql, params) =>
      remainingStatementCount-- > 0 ? file.execute(sql, params) : Promise.reject(new Error('Process killed')),
  };
  let database = await createTestDatabase(driver);

  async function restart(): Promise<void> {
    remainingStatementCount = Infinity;
    // SQLite rolls back the transaction, if any, that a killed process left open.
    await file.execute('ROLLBACK', []).catch(() => undefined);
    database = await createTestDatabase(driver);
  }

  async function sendRequest(request: Request, fault: Fault): Promise<Response> {
    sentRequests.push(request.clone());
    if (fault.type === 'dropRequest') throw new ApiError('network_unavailable', null, 'Request dropped');
    if (fault.type === 'duplicateRequest') await fetch(request.clone());
    const response = await fetch(request);
    if (fault.type === 'dropResponse') throw new ApiError('timeout', null, 'Response dropped');
    return response;
  }

  return {
    getDatabase: (): Database => database,

    /** duringRequest runs once, after the first batch was read and before its response is stored. */
    async sync(fault: Fault = { type: 'none' }, duringRequest?: () => Promise<void>): Promise<void> {
      let isFirstRequest = true;
      const api = createApiClient({
        baseUrl: apiUrl,
        getToken: () => token,
        async fetch(request) {
          if (isFirstRequest) await duringRequest?.();
          isFirstRequest = false;
          if (fault.type === 'crash') remainingStatementCount = fault.statementCount;
          return sendRequest(request, fault);
        },
      });
      await exchangeRows(database, api).catch((error: unknown) => {
        const isInjected =
          remainingStatementCount < 0 || (error instanceof ApiError && error.status === null);
        if (!isInjected) throw error;
      });
      if (fault.type === 'crash') await restart();
    },

    /** Delivers an earlier request to the server again, as a delayed duplicate would arrive. */
    async replayRequest(index: number): Promise<void> {
      const request = sentRequests[index % sentRequests.length];
      if (request) await fetch(request.clone());
    },
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
