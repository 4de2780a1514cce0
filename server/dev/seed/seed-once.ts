import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import type { Database } from '../../src/db/database';
import { companies } from '../../src/db/schema/companies';
import { pincodes } from '../../src/db/schema/pincodes';

/** Exists only from the start of a seed to its end. The seed runs many transactions, so it cannot roll back. */
const MARKER_SCHEMA = 'unfinished_seed';

async function hasUnfinishedSeed(client: pg.PoolClient): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_namespace where nspname = $1', [MARKER_SCHEMA]);
  return rowCount === 1;
}

async function removeUnfinishedSeed(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public' and tablename <> $1`,
    [getTableName(pincodes)],
  );
  await client.query(`truncate ${rows.map((row) => row.name).join(', ')} restart identity`);
  await client.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
}

/** Calls `seed` unless the database already has companies. What an interrupted call left is removed first. */
export async function seedOnce(db: Database, seed: () => Promise<void>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [MARKER_SCHEMA]);
    if (await hasUnfinishedSeed(client)) await removeUnfinishedSeed(client);
    if ((await db.$count(companies)) > 0) return;

    await client.query(`create schema if not exists ${MARKER_SCHEMA}`);
    await seed();
    await client.query('analyze');
    await client.query(`drop schema ${MARKER_SCHEMA}`);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
