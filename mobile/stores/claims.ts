import type { Foundation } from './foundation';

export type Claims = object;

export function createClaims(_foundation: Foundation): Claims {
  return {};
}
