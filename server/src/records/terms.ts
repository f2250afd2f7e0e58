import { layoverProblem, type MoreTerms, type Versioned } from '@detention/core';
import { ApiError } from '../http/errors';
import { hasVersions, type Sent } from '../rows/sent';

/** Only of a plain API client: refusing what two phones' edits have merged into would strand their work. */
export function requireWholeLayover(sent: Sent<Versioned>, terms: MoreTerms): void {
  const problem = layoverProblem(terms);
  if (problem && !hasVersions(sent)) throw new ApiError(422, problem);
}
