import { and, eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { cartLines, cartQuotes } from '../../db/schema/cart';

const getDeleteLinesQuery = definePreparedQuery((db) =>
  db
    .delete(cartLines)
    .where(
      and(
        eq(cartLines.userId, sql.placeholder('userId')),
        sql`${cartLines.productId} = any(${sql.placeholder('productIds')})`,
      ),
    )
    .prepare('delete_cart_lines'),
);

export async function removeFromCart(
  db: Queryable,
  userId: string,
  { productIds = [], quoteIds = [] }: { productIds?: string[]; quoteIds?: string[] },
): Promise<void> {
  if (productIds.length > 0) await getDeleteLinesQuery(db).execute({ userId, productIds });
  if (quoteIds.length > 0) {
    await db.delete(cartQuotes).where(and(eq(cartQuotes.userId, userId), inArray(cartQuotes.quoteId, quoteIds)));
  }
}
