import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';
import { Mutex } from 'async-mutex';
import { createOwnersTurns } from './owners-turns';
import { onSpareCore } from './spare-time';

type Reply<Result> = { result: Result } | { failure: string };

export interface HelperOptions {
  /** A module that calls `answerTasks`, without its extension, which differs between source and bundle. */
  module: URL;
  taskLimitMs: number;
  /** The process gives its memory back after this long without work. By default it stays. */
  idleLimitMs?: number;
}

export interface Helper<Task, Result> {
  /** One task runs at a time. Owners take turns, so one owner's pile of tasks can't hold up the next owner's. */
  run(task: Task, owner?: string): Promise<Result>;
  end(): void;
}

/**
 * A process for heavy work, started on demand. A thread would share V8's collector threads, and so slow every
 * stamp. If it dies or overruns, it is replaced and the task is tried once more.
 */
export function createHelper<Task extends object, Result>(options: HelperOptions): Helper<Task, Result> {
  const extension = extname(import.meta.url);
  const oneAtATime = new Mutex();
  const inOwnersTurn = createOwnersTurns();
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function start(): ChildProcess {
    const started = fork(new URL(options.module.href + extension), {
      serialization: 'advanced',
      execArgv: ['--v8-pool-size=1', ...(extension === '.ts' ? ['--import', 'tsx'] : [])],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    // On Linux a priority is one thread's, and only later threads inherit it. The helper itself would set it too late.
    if (started.pid) setPriority(started.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    // A task in progress hears of an error by itself, and an unheard one would end the server.
    started.on('error', () => undefined).unref();
    started.channel?.unref();
    return started;
  }

  function end(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function attempt(task: Task): Promise<Reply<Result>> {
    const settled = new AbortController();
    const giveUp = (what: string) => () => settled.abort(new Error(`${options.module.pathname} ${what}`));
    const [onExit, deadline] = [giveUp('ended'), setTimeout(giveUp('took too long'), options.taskLimitMs)];
    try {
      if (!child?.connected) child = start();
      child.once('exit', onExit).send(task);
      const [reply] = await once(child, 'message', { signal: settled.signal });
      child.off('exit', onExit);
      return reply as Reply<Result>;
    } catch (error) {
      end();
      throw settled.signal.reason ?? error;
    } finally {
      clearTimeout(deadline);
    }
  }

  async function runNow(task: Task): Promise<Result> {
    clearTimeout(idleTimer);
    const reply = await attempt(task).catch(() => attempt(task));
    if (options.idleLimitMs) idleTimer = setTimeout(end, options.idleLimitMs).unref();
    if ('failure' in reply) throw new Error(reply.failure);
    return reply.result;
  }

  return {
    run: (task, owner = '') =>
      inOwnersTurn(owner, () => oneAtATime.runExclusive(() => onSpareCore(() => runNow(task)))),
    end,
  };
}

/** The helper's side. The process ends with the server, when its channel closes. */
export function answerTasks<Task, Result>(handle: (task: Task) => Result | Promise<Result>): void {
  // Ctrl-C reaches this process too, while the server still needs it for the work in flight.
  process.on('SIGINT', () => undefined);
  process.on('message', async (task: Task) => {
    const reply: Reply<Result> = await Promise.resolve(task)
      .then(handle)
      .then(
        (result) => ({ result }),
        (error: unknown) => ({ failure: String(error instanceof Error ? error.stack : error) }),
      );
    process.send?.(reply, () => undefined);
  });
}
