import { EventEmitter } from 'node:events';
import type { Clock } from '@detention/core';
import type { Logger } from 'pino';
import { openDatabase } from './db/open';
import type { Database, Db } from './db/types';
import { createLog } from './log';
import { defaultPasswordHasher, type PasswordHasher } from './password-hasher';
import type { Config } from './settings/config';
import { openStorage } from './storage/open';
import type { Storage } from './storage/types';

export interface Context {
  config: Config;
  db: Db;
  clock: Clock;
  storage: Storage;
  log: Logger;
  passwords: PasswordHasher;
  /** PUBLIC_URL, or this server's own loopback address once it listens. No trailing slash. */
  publicUrl: string;
  /** Emit a job's name, after the commit, to have it run now and not at its next turn. */
  jobAlarms: EventEmitter;
  close(): Promise<void>;
}

/** For a command: opens the database by the operator's settings, and closes it afterwards. */
export type WithContext = (work: (context: Context) => Promise<void>) => Promise<void>;

export type ContextParts = Partial<Pick<Context, 'clock' | 'log' | 'passwords'> & { database: Database }>;

export async function openContext(config: Config, parts: ContextParts = {}): Promise<Context> {
  const log = parts.log ?? createLog(config);
  const storage = await openStorage(config);
  const database = parts.database ?? (await openDatabase(config, log));
  return {
    config,
    db: database.db,
    clock: parts.clock ?? Date.now,
    storage,
    log,
    passwords: parts.passwords ?? defaultPasswordHasher,
    publicUrl: config.PUBLIC_URL ?? `http://localhost:${config.PORT}`,
    jobAlarms: new EventEmitter(),
    close: () => database.close(),
  };
}
