// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL, and removes that afterwards.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './throwaway-postgres.mjs';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Usage: node scripts/with-postgres.mjs <command> [arguments]');

const postgres = await startPostgres(['fsync=off']);
try {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: postgres.url } });
  process.on('SIGINT', () => child.kill('SIGINT')).on('SIGTERM', () => child.kill('SIGTERM'));
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await postgres.remove();
}
