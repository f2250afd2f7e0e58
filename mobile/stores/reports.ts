import type { Foundation } from './foundation';

export type Reports = object;

export function createReports(_foundation: Foundation): Reports {
  return {};
}
