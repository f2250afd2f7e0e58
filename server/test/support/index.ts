export * from './client';
export type { Fault, FaultPicker } from './faults';
export * from './records';
export * from './snapshot';
export * from './test-server';
