export * from './exercise-text';
