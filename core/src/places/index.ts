export * from './coordinates';
export * from './geo';
export * from './search';
export * from './time-zone';
export * from './us-states';
