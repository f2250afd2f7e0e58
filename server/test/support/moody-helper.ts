import { existsSync, writeFileSync } from 'node:fs';
import { answerTasks } from '../../src/helper-process';

export interface MoodyTask {
  does?: 'die' | 'hang' | 'throw';
  /** Misbehaves only until this file exists, and then makes it. */
  onceAt?: string;
}

answerTasks(({ does, onceAt }: MoodyTask) => {
  if (!does || (onceAt && existsSync(onceAt))) return process.pid;
  if (onceAt) writeFileSync(onceAt, '');
  if (does === 'throw') throw new Error('bad task');
  if (does === 'die') process.kill(process.pid, 'SIGKILL');
  return new Promise(() => undefined);
});
