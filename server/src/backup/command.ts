import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { formatCount } from '@detention/core';
import type { Command } from 'commander';
import { authSecretPath } from '../auth/secret';
import { writeFailureCause } from '../data-dir';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { readConfig } from '../settings/config';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

/** A fault of the file system is the operator's to mend, and needs no stack. */
const explainAs =
  (what: string) =>
  (error: NodeJS.ErrnoException): never => {
    throw error.syscall ? new OperatorError(`${what}: ${writeFailureCause(error)}.`) : error;
  };

async function backUp(file: string): Promise<void> {
  const [config, path] = [readConfig(process.env), resolve(file)];
  if (statSync(path, { throwIfNoEntry: false })) throw new OperatorError(`${path} already exists. Give a new name.`);
  const fileCount = await writeBackup(config, createLog(config), path).catch(explainAs(`Could not write ${path}`));
  console.log(`Saved the database and ${formatCount(fileCount)} stored file(s) in ${path}. Keep it private.`);
}

async function restore(file: string): Promise<void> {
  const [config, path] = [readConfig(process.env), resolve(file)];
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file at ${path}.`);
  const { madeAt, authSecret } = await restoreBackup(config, createLog(config), path).catch(
    explainAs('Could not restore'),
  );
  console.log(`Restored the backup of ${madeAt}.`);
  if (config.AUTH_SECRET && config.AUTH_SECRET !== authSecret) {
    console.log(
      `It was made with another AUTH_SECRET. Set that to the text in ${authSecretPath(config)}, to keep codes and limits.`,
    );
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('save the database, the files and the signing secret in one archive; the server may be running')
    .argument('<file>', 'the archive to make, like pay.tar.gz')
    .action(backUp);
  program
    .command('restore')
    .description('fill an empty database, embedded or PostgreSQL, from an archive')
    .argument('<file>', 'an archive made by "backup"')
    .action(restore);
}
