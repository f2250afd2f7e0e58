export * from './ending';
export * from './ids';
export * from './on-screen';
export * from './reminders';
export * from './zone';
