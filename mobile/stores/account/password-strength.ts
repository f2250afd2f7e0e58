import { weakPasswordProblem, type Credentials } from '@detention/core';
import { Refusal } from '@/api/errors';

export async function requireStrongPassword({ email, password }: Credentials): Promise<void> {
  const { default: zxcvbn } = await import('zxcvbn');
  const problem = weakPasswordProblem(password, email, zxcvbn);
  if (problem) throw new Refusal(problem);
}
