import { accessSync, constants, mkdirSync, readdirSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from './operator-error';

const NOT_A_FOLDER = 'it is not a folder';
const NOT_ALLOWED = 'this user has no permission';
const CAUSES: Record<string, string> = {
  EROFS: 'the file system is read-only',
  EACCES: NOT_ALLOWED,
  EPERM: NOT_ALLOWED,
  ENOSPC: 'the disk is full',
  EDQUOT: 'the disk quota is used up',
  ENOENT: 'its folder does not exist',
  EEXIST: NOT_A_FOLDER,
  ENOTDIR: NOT_A_FOLDER,
};

/** Why a file could not be written, in an operator's words. */
export const writeFailureCause = ({ code = '', message }: NodeJS.ErrnoException): string => CAUSES[code] ?? message;

/** Makes the folder if need be, and checks that it and what the server keeps in it can be written. */
export function requireWritable(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const ours = readdirSync(dataDir).filter((name) => /^(database|database\.lock|files|mail)$/.test(name));
    for (const name of ['.', ...ours]) accessSync(join(dataDir, name), constants.W_OK);
  } catch (error) {
    const failure = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Can't write to ${failure.path ?? dataDir}: ${writeFailureCause(failure)}. Mend that, or set another DATA_DIR.`,
    );
  }
}

export function freeBytesAt(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}
