import { addMilliseconds, DAY_MS } from '@dhuri/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { AppError } from '../errors';
import { definePreparedQuery, getOnlyRow, runInTransaction, type Transaction } from './database';
import { idempotencyKeys } from './schema/infrastructure';

export interface IdempotentRequest {
  userId: string;
  key: string;
  /** Digest of the path and the body. */
  requestHash: string;
}

/** Long enough for a phone that stays offline over a holiday to replay its queue. */
const KEY_LIFETIME_MS = 7 * DAY_MS;

const matchesKey = and(
  eq(idempotencyKeys.userId, sql.placeholder('userId')),
  eq(idempotencyKeys.key, sql.placeholder('key')),
);

const getInsertKeyQuery = definePreparedQuery((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
);

const getStoreResultQuery = definePreparedQuery((db) =>
  db
    .update(idempotencyKeys)
    .set({ result: sql`${sql.placeholder('resultJson')}::json` })
    .where(matchesKey)
    .prepare('store_idempotent_result'),
);

const getStoredKeyQuery = definePreparedQuery((db) =>
  db.select().from(idempotencyKeys).where(matchesKey).prepare('get_idempotency_key'),
);

/**
 * Runs `work` in a transaction at most once for `request`, and returns the stored result on a replay.
 * The result must be JSON data. A failure rolls the key back with the work, so only successes are stored.
 * Without `request`, this is a plain transaction.
 */
export function runIdempotently<Result extends object>(
  context: Context,
  request: IdempotentRequest | undefined,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!request) return runInTransaction(context.db, work);

  return runInTransaction(context.db, async (tx) => {
    // A concurrent request with the same key blocks on this insert until the first one ends.
    const { rowCount } = await getInsertKeyQuery(tx).execute({ ...request, createdAt: context.clock.now() });
    if (rowCount === 0) return (await getStoredResult(tx, request)) as Result;

    const result = await work(tx);
    await getStoreResultQuery(tx).execute({ ...request, resultJson: JSON.stringify(result) });
    return result;
  });
}

async function getStoredResult(tx: Transaction, request: IdempotentRequest): Promise<unknown> {
  const storedKey = getOnlyRow(await getStoredKeyQuery(tx).execute({ ...request }));
  if (storedKey.requestHash !== request.requestHash) {
    throw new AppError(422, 'idempotency_key_reused', 'Idempotency-Key was already used with another request');
  }
  return storedKey.result;
}

export async function deleteUserIdempotencyKeys(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}

export async function deleteExpiredIdempotencyKeys({ db, clock }: Context): Promise<void> {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, addMilliseconds(clock.now(), -KEY_LIFETIME_MS)));
}
