import { weakPasswordProblem } from '@detention/core';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../http/errors';

let zxcvbn: ZxcvbnFactory | undefined;

export function requireStrongPassword(password: string, email: string): void {
  const problem = weakPasswordProblem(password, email, (judged, knownWords) => {
    zxcvbn ??= new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
    return zxcvbn.check(judged, knownWords);
  });
  if (problem) throw new ApiError(400, problem);
}
