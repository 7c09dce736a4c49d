export * from './exercises';
export * from './types';
