export { NoAnswer, Refusal } from '@/api/errors';

const PHONE_FULL = 'This phone is out of storage, so that was not saved. Free up some space and try again.';
/** As SQLite, Android, iOS and browsers each say it. Native modules hand over only the words. */
const FULL_SIGNS = /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

const isFromFullStorage = (error: unknown): boolean =>
  error instanceof Error && (FULL_SIGNS.test(`${error.name} ${error.message}`) || isFromFullStorage(error.cause));

export function messageOf(error: unknown): string {
  if (isFromFullStorage(error)) return PHONE_FULL;
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}
