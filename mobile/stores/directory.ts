import type { Foundation } from './foundation';

export type Directory = object;

export function createDirectory(_foundation: Foundation): Directory {
  return {};
}
