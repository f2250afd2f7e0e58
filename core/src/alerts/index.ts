export * from './ids';
export * from './reminders';
export * from './zone';
