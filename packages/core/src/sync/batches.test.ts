import { describe, expect, it } from 'vitest';

import { exceedsBatchSize, takeBatch } from './batches';

describe('takeBatch', () => {
  it('takes at most 500 changes', () => {
    expect(takeBatch(Array.from({ length: 501 }, (_, index) => ({ index })))).toHaveLength(500);
  });

  it('stays under 1 MB when every character takes 3 bytes', () => {
    const batch = takeBatch(Array.from({ length: 500 }, () => ({ name: '米'.repeat(1000) })));

    expect(batch.length).toBeGreaterThan(0);
    expect(Buffer.byteLength(JSON.stringify({ cursor: 0, changes: batch }))).toBeLessThan(1_000_000);
  });
});

describe('exceedsBatchSize', () => {
  it('is true for a change of 1 MB', () => {
    expect(exceedsBatchSize({ name: 'a'.repeat(1_000_000) })).toBe(true);
  });
});
