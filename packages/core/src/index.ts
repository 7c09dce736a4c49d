export * from './basics';
export * from './entitlement';
export * from './nutrition';
export * from './progress';
export * from './projection';
export * from './reminders';
export * from './sync';
export * from './training';
