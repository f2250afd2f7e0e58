import type { Foundation } from './foundation';

export type Scores = object;

export function createScores(_foundation: Foundation): Scores {
  return {};
}
