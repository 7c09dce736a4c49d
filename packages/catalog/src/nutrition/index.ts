export * from './foods';
export * from './recipes';
export * from './types';
