import type { Command } from 'commander';
import type { Context } from '../context';

/** `withContext` opens the database by the operator's settings, and closes it afterwards. */
export function addImportCommand(
  program: Command,
  withContext: (work: (context: Context) => Promise<void>) => Promise<void>,
): void {}
