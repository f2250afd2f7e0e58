import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { DRIZZLE_OPTIONS, type Database, type Db } from './types';

const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(
  url: string,
  poolSize: number,
  log: Logger,
  { migrates } = { migrates: true },
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'lost an idle database connection'));
  // The pool does not listen to a connection that is lent out, and an unheard error would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    const client = await connect(pool);
    // Closing the connection gives the migrations' lock back.
    await (migrates ? migrateAlone(client) : Promise.resolve()).finally(() => client.release(true));
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: Object.assign(dbOver(pool), { transaction: pooledTransaction(pool) }), close: () => pool.end() };
}

const dbOver = (client: pg.Pool | pg.PoolClient): Db => drizzle(client, DRIZZLE_OPTIONS) as unknown as Db;

/** Drizzle's own keeps the connection when BEGIN fails, so database restarts would empty the pool for good. */
function pooledTransaction(pool: pg.Pool): Db['transaction'] {
  const dbOfClient = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = dbOfClient.get(client) ?? dbOver(client);
    dbOfClient.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

function connect(pool: pg.Pool): Promise<pg.PoolClient> {
  return pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Could not connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
}

async function migrateAlone(client: pg.PoolClient): Promise<void> {
  await client.query("select pg_advisory_lock(hashtext('detention-pay migrations'))");
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
}
