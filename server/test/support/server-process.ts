import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
export const SOURCE_CLI = fromRoot('server/src/cli.ts');
export const BUILT_CLI = fromRoot('dist/server/cli.js');

/** What an instance on PostgreSQL needs, with the rate limits out of the way. */
export const postgresSettings = (databaseUrl: string, dataDir: string) => ({
  DATABASE_URL: databaseUrl,
  DATA_DIR: dataDir,
  AUTH_SECRET: 'a secret that only the tests ever use',
  ACCOUNT_RATE_LIMIT: '1000000000',
  LOCAL_BILLING: '1',
});

/** The server as an operator runs it. Rejects with what it printed if it ends before it is ready. */
export async function startServerProcess(
  entry: string,
  settings: Record<string, string>,
  onSpawn?: (pid: number) => void,
) {
  const child = fork(entry, [], {
    execArgv: entry.endsWith('.ts') ? ['--import', 'tsx'] : [],
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  onSpawn?.(child.pid!);
  let output = '';
  for (const stream of [child.stdout!, child.stderr!])
    stream.on('data', (chunk) => (output = (output + chunk).slice(-20_000)));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const [{ port }] = await Promise.race([
    once(child, 'message'),
    exited.then((code) => Promise.reject(new Error(`The server ended with code ${code}:\n${output}`))),
  ]);
  return {
    url: `http://127.0.0.1:${port}`,
    port: port as number,
    pid: child.pid!,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
