import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { createInsufficientStockError } from '../cart/cart-errors';
import { lockProducts, takeStock, type StockLine } from '../catalog/stock';

const getStockQuery = definePreparedQuery((db) =>
  db
    .select({ productId: products.id, availableQty: products.stock })
    .from(products)
    .where(sql`${products.id} = any(${sql.placeholder('productIds')})`)
    .prepare('get_stock'),
);

/** Checks the stock again under the products' locks, since another buyer may have taken it after the cart was read. */
export async function takeOrderStock(tx: Transaction, lines: StockLine[]): Promise<void> {
  const productIds = lines.flatMap((line) => line.productId ?? []);
  if (productIds.length === 0) return;

  await lockProducts(tx, productIds);
  const stocks = await getStockQuery(tx).execute({ productIds });
  const shortages = stocks.filter(({ productId, availableQty }) =>
    lines.some((line) => line.productId === productId && line.qty > availableQty),
  );
  if (shortages.length > 0) throw createInsufficientStockError(shortages);
  await takeStock(tx, lines);
}
