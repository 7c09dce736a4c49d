export * from './activity';
export * from './calendar';
export * from './check-ins';
export * from './weight-trend';
export * from './figure';
