import type { Problem } from '../models';

/** zxcvbn slows sharply with length, and 32 characters are enough to judge. */
const JUDGED_LENGTH = 32;
const LOWEST_SCORE = 3;

export type PasswordScorer = (password: string, knownWords: string[]) => { score: number };

export function weakPasswordProblem(password: string, email: string, scorer: PasswordScorer): Problem | null {
  if (scorer(password.slice(0, JUDGED_LENGTH), [email, ...email.split(/[@.]/)]).score >= LOWEST_SCORE) return null;
  return {
    code: 'weak_password',
    field: 'password',
    message: 'That password is easy to guess. Try three or four unrelated words.',
  };
}
