import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';

/** An advisory lock, because an empty cart has no row to lock. It is held until the transaction ends. */
export function selectCartLock(userId: Placeholder): SQL {
  return sql`select pg_advisory_xact_lock(hashtextextended('cart:' || ${userId}::uuid, 0))`;
}

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ isLocked: sql`true` })
    .from(sql`(${selectCartLock(sql.placeholder('userId'))}) as cart_lock`)
    .prepare('lock_cart'),
);

/** Comes before every other lock of a transaction. */
export async function lockCart(tx: Transaction, userId: string): Promise<void> {
  await getLockQuery(tx).execute({ userId });
}
