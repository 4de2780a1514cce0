import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or an open transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & { $client: pg.PoolClient };

interface PoolOptions {
  url: string;
  poolSize: number;
  logger: Logger;
}

const CONNECTION_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 60_000;
const UNIQUE_VIOLATION_SQLSTATE = '23505';

export function createPool({ url, poolSize, logger }: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    // Starting the JIT compiler or parallel workers takes longer than any query here.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection is an uncaught exception. The pool replaces the connection.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(options: PoolOptions): Database {
  return drizzle({ client: createPool(options), casing: 'snake_case' });
}

/** One Drizzle instance per connection, so that `definePreparedQuery` builds its SQL once per connection. */
const connectionDatabases = new WeakMap<pg.PoolClient, Transaction>();

/** `work` must use only `tx`: waiting for a second connection while holding one can exhaust the pool. */
export async function runInTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = connectionDatabases.get(client) ?? drizzle({ client, casing: 'snake_case' });
  connectionDatabases.set(client, tx);
  try {
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}

/** Returns a getter that calls `prepare` once for each pool or connection. `prepare` ends in Drizzle's `.prepare(name)`. */
export function definePreparedQuery<Query>(prepare: (db: Queryable) => Query): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return (
    cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION_SQLSTATE && cause.constraint === constraintName
  );
}
