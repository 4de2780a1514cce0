import pg from 'pg';
import { expect } from 'vitest';

/**
 * Holds the row locks of `lockQuery` while `contenders` start, one at a time, and releases them once `blockedCount`
 * wait for a lock. Each contender has then read all that it reads without a lock, and they proceed in the given order.
 */
export async function forceRace(context, { lockQuery, contenders, blockedCount = contenders.length }) {
  const holder = new pg.Client({ connectionString: context.config.databaseUrl });
  await holder.connect();

  async function countBlockedConnections() {
    await holder.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await holder.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  const results = [];
  try {
    await holder.query('begin');
    await holder.query(lockQuery);
    for (const startContender of contenders) {
      results.push(startContender());
      await expect.poll(countBlockedConnections, { interval: 10 }).toBe(Math.min(results.length, blockedCount));
    }
    await holder.query('commit');
  } finally {
    await holder.end();
  }
  return Promise.all(results);
}
