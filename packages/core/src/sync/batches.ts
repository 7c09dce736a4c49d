export const MAX_BATCH_CHANGE_COUNT = 500;

// The server refuses a body over 1 MB. The margin covers the request's other fields.
const MAX_BATCH_BYTE_COUNT = 950_000;

// A UTF-16 code unit takes at most 3 bytes in UTF-8. One more byte is the separating comma.
function getMaxByteCount(change: unknown): number {
  return JSON.stringify(change).length * 3 + 1;
}

/** True when change cannot be sent, even alone. */
export function exceedsBatchSize(change: unknown): boolean {
  return getMaxByteCount(change) > MAX_BATCH_BYTE_COUNT;
}

/** The longest prefix of changes that one POST /sync request can carry. */
export function takeBatch<Change>(changes: readonly Change[]): Change[] {
  const batch: Change[] = [];
  let byteCount = 0;
  for (const change of changes.slice(0, MAX_BATCH_CHANGE_COUNT)) {
    byteCount += getMaxByteCount(change);
    if (byteCount > MAX_BATCH_BYTE_COUNT) break;
    batch.push(change);
  }
  return batch;
}
