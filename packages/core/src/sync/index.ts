export * from './batches';
export * from './retry-delay';
export * from './updated-at';
