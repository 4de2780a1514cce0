import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { products, type Product } from '../../db/schema/catalog';
import { requireFound } from '../../errors';
import { lockListings, updateListings } from './listings/update-listings';

export type ProductInput = Omit<Product, 'id' | 'sellerId'>;
type ProductChanges = Partial<Pick<Product, 'stock' | 'priceTiers' | 'active'>>;

type SavedProduct = Pick<Product, 'id' | 'sku'>;

const INPUT_FIELDS = Object.keys(getTableColumns(products)).filter((field) => !['id', 'sellerId'].includes(field));
const INPUT_COLUMNS = INPUT_FIELDS.map(toSnakeCase);

function convertToRecord(product: ProductInput): object {
  return Object.fromEntries(
    INPUT_FIELDS.map((field, index) => [INPUT_COLUMNS[index], product[field as keyof ProductInput]]),
  );
}

/** Inserts or replaces products by SKU, and updates their listings. The SKUs in `batch` must be distinct. */
export async function saveProducts(tx: Transaction, sellerId: string, batch: ProductInput[]): Promise<SavedProduct[]> {
  await lockListings(tx);
  const skus = batch.map(({ sku }) => sku);
  // Checkout locks products by ascending id, and the upsert would lock them in the order of `batch`.
  await tx
    .select({ sku: products.sku })
    .from(products)
    .where(and(eq(products.sellerId, sellerId), isAnyOf(products.sku, skus)))
    .orderBy(products.id)
    .for('no key update');

  // One JSON parameter is several times faster to build and to parse than a parameter for each value.
  const columnList = sql.raw(INPUT_COLUMNS.join(', '));
  const { rows } = await tx.execute<{ id: string; sku: string }>(sql`
    insert into ${products} (seller_id, ${columnList})
    select ${sellerId}, ${columnList}
    from json_populate_recordset(null::${products}, ${JSON.stringify(batch.map(convertToRecord))})
    on conflict (seller_id, sku) do update
    set ${sql.raw(
      INPUT_COLUMNS.filter((column) => column !== 'sku')
        .map((column) => `${column} = excluded.${column}`)
        .join(', '),
    )}
    returning id, sku
  `);

  const idsBySku = new Map(rows.map((row) => [row.sku, row.id]));
  const savedProducts = batch.map((input) => ({ ...input, id: requireFound(idsBySku.get(input.sku), 'Product') }));
  await updateListings(tx, sellerId, savedProducts);
  return savedProducts.map(({ id, sku }) => ({ id, sku }));
}

/** Changes the stock, price or availability of one product, and returns the product before and after. */
export async function updateProduct(
  tx: Transaction,
  { sellerId, sku }: Pick<Product, 'sellerId' | 'sku'>,
  changes: ProductChanges,
): Promise<{ before: Product; after: Product }> {
  await lockListings(tx);
  const [row] = await tx
    .select()
    .from(products)
    .where(and(eq(products.sellerId, sellerId), eq(products.sku, sku)))
    .for('no key update');
  const before = requireFound(row, `Product with SKU ${sku}`);

  const { stock = before.stock, priceTiers = before.priceTiers, active = before.active } = changes;
  const after = { ...before, stock, priceTiers, active };
  await saveProducts(tx, sellerId, [after]);
  return { before, after };
}
