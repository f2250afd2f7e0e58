import { idSchema } from '@detention/core';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { WithContext } from '../context';
import { users } from '../db/tables/users';
import { OperatorError } from '../operator-error';
import { deleteAccount } from './delete-account';

function readId(text: string): string {
  const { data: id } = idSchema.safeParse(text);
  if (!id) throw new OperatorError(`${JSON.stringify(text)} is not an account's id. Nothing was deleted.`);
  return id;
}

export function addDeleteCommand(program: Command, withContext: WithContext): void {
  program
    .command('delete-account')
    .description('delete accounts for good, such as those that a restore has brought back')
    .argument('<id...>', 'the `account` of an "account deleted" line in the log')
    .addHelpText('after', '\nWith the embedded database, stop the server first.')
    .action(async (texts: string[]) => {
      const ids = texts.map(readId);
      await withContext(async (context) => {
        for (const id of ids) {
          const isHere = (await context.db.$count(users, eq(users.id, id))) > 0;
          if (isHere) await deleteAccount(context, id);
          console.log(isHere ? `Deleted ${id}.` : `There is no account ${id}.`);
        }
      });
    });
}
