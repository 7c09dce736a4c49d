export * from './dates';
export * from './numbers';
export * from './trainee';
export * from './units';
