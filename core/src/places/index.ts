export * from './coordinates';
export * from './geo';
export * from './search';
export * from './site';
export * from './time-zone';
export * from './us-map';
export * from './us-states';
