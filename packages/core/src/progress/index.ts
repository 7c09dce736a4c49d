export * from './activity';
export * from './calendar';
export * from './check-ins';
