export { NoAnswer, Refusal } from '@/api/errors';

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}
