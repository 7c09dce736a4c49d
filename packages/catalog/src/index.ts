export * from './exercises';
export * from './exercise-text';
export * from './nutrition';
