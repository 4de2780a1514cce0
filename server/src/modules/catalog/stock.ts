import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { products } from '../../db/schema/catalog';

/** A quoted line has no product, and therefore no stock. */
interface StockLine {
  productId: string | null;
  qty: number;
}

const isRequestedProduct = sql`${products.id} = any(${sql.placeholder('productIds')})`;

// NO KEY UPDATE does not block the foreign key checks of cart and order lines.
const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ id: products.id })
    .from(products)
    .where(isRequestedProduct)
    .orderBy(products.id)
    .for('no key update')
    .prepare('lock_products'),
);

const getAdjustStockQuery = definePreparedQuery((db) =>
  db
    .update(products)
    .set({
      stock: sql`${products.stock} + (
        select sum(line.change)
        from unnest(${sql.placeholder('productIds')}::uuid[], ${sql.placeholder('changes')}::int[]) line (product_id, change)
        where line.product_id = ${products.id}
      )`,
    })
    .where(isRequestedProduct)
    .prepare('adjust_stock'),
);

/** Locks the products in ascending order of id. Their price and stock then stay as a later statement reads them. */
export async function lockProducts(tx: Transaction, productIds: string[]): Promise<void> {
  if (productIds.length > 0) await getLockQuery(tx).execute({ productIds });
}

async function adjustStock(tx: Transaction, lines: readonly StockLine[], sign: 1 | -1): Promise<void> {
  const productLines = lines.filter((line) => line.productId !== null);
  if (productLines.length === 0) return;
  await getAdjustStockQuery(tx).execute({
    productIds: productLines.map((line) => line.productId),
    changes: productLines.map((line) => sign * line.qty),
  });
}

/** The caller holds the locks of `lockProducts` and has checked the stock. A CHECK constraint rejects an oversell. */
export async function takeStock(tx: Transaction, lines: readonly StockLine[]): Promise<void> {
  await adjustStock(tx, lines, -1);
}

/** Takes the product locks itself. Pass all the lines of a transaction in one call, to keep the lock order. */
export async function releaseStock(tx: Transaction, lines: readonly StockLine[]): Promise<void> {
  await lockProducts(
    tx,
    lines.flatMap((line) => line.productId ?? []),
  );
  await adjustStock(tx, lines, 1);
}
