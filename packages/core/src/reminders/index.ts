export * from './reminder-time';
export * from './schedule';
