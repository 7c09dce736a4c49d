export * from './nutrients';
export * from './targets';
