const GATEWAY_STATUSES = [408, 502, 503, 504];

/** Every failed request throws this. code is the server's stable code, or one that the client assigns. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    /** Null when no response arrived. */
    readonly status: number | null,
    message: string,
  ) {
    super(message);
  }
}

/** True when the server could not be reached or did not answer in time, so the same request may work later. */
export function needsConnection(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    error.status === null || (error.code === 'unexpected_response' && GATEWAY_STATUSES.includes(error.status))
  );
}
