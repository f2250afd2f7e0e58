#!/usr/bin/env node
import { Command } from 'commander';
import { addDeleteCommand } from './account/command';
import { addBackupCommands } from './backup/command';
import { openContext, type Context } from './context';
import { addImportCommand } from './directory/command';
import { OperatorError } from './operator-error';
import { serve } from './serve';
import { readConfig } from './settings/config';

async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readConfig(process.env));
  await work(context).finally(() => context.close());
}

const program = new Command('detention-pay')
  .description('The Detention Pay server. Settings come from environment variables.')
  .showHelpAfterError();
program
  .command('serve', { isDefault: true })
  .description('serve the API and the browser app (the default)')
  .action(() => withContext(serve));
addImportCommand(program, withContext);
addBackupCommands(program);
addDeleteCommand(program, withContext);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
