export * from './client';
export type { Fault, FaultPicker } from './faults';
export * from './records';
export * from './test-server';
