import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../../db/database';
import { products } from '../../../db/schema/catalog';
import { AppError } from '../../../errors';
import { lockCompany } from '../../companies/lock-company';
import { lockListings } from '../listings/update-listings';
import { saveProducts, type ProductInput } from '../save-products';
import type { CheckedCatalog } from './check-catalog';
import type { ProductRow } from './parse-product-row';
import { createFileError } from './problems';
import { readProductRows } from './read-product-rows';

export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
}

interface CatalogImport {
  sellerId: string;
  catalog: CheckedCatalog;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** What a product keeps when the file does not have the column. */
const OPTIONAL_FIELDS = {
  partNumber: products.partNumber,
  description: products.description,
  specs: products.specs,
  images: products.images,
  active: products.active,
};

type OptionalFields = Pick<ProductInput, keyof typeof OPTIONAL_FIELDS>;

const NEW_PRODUCT_FIELDS: OptionalFields = { partNumber: null, description: '', specs: [], images: [], active: true };

function rejectChangedFile(): never {
  throw createFileError('The file changed during the import. Nothing was imported');
}

function matchSkus(sellerId: string, skus: (string | undefined)[]): SQL | undefined {
  return and(eq(products.sellerId, sellerId), sql`${products.sku} = any(${sql.param(skus)})`);
}

async function loadStoredFields(
  tx: Transaction,
  sellerId: string,
  rows: ProductRow[],
): Promise<Map<string, OptionalFields>> {
  const skus = rows.map((row) => row.sku);
  const storedRows = await tx
    .select({ sku: products.sku, fields: OPTIONAL_FIELDS })
    .from(products)
    .where(matchSkus(sellerId, skus));
  return new Map(storedRows.map(({ sku, fields }) => [sku, fields]));
}

function completeProduct(row: ProductRow, catalog: CheckedCatalog, stored = NEW_PRODUCT_FIELDS): ProductInput {
  const { product, imageNames, rowNumber } = row;
  if (!product || catalog.rowNumbersBySku.get(product.sku) !== rowNumber) rejectChangedFile();

  const hashesByName = catalog.imageHashesByName;
  const hashes = hashesByName && imageNames?.map((name) => hashesByName.get(name) ?? rejectChangedFile());
  return {
    ...product,
    partNumber: product.partNumber === undefined ? stored.partNumber : product.partNumber,
    description: product.description ?? stored.description,
    specs: product.specs ?? stored.specs,
    active: product.active ?? stored.active,
    images: hashes ? [...new Set(hashes)] : stored.images,
  };
}

/** Counts what `importCatalog` would create and update. */
export async function countImportChanges(db: Queryable, { sellerId, catalog }: CatalogImport): Promise<ImportCounts> {
  const skus = [...catalog.rowNumbersBySku.keys()];
  const updatedCount = await db.$count(products, matchSkus(sellerId, skus));
  return { createdCount: skus.length - updatedCount, updatedCount };
}

/** Checkout locks products by ascending id. Locking them in the order of the file instead could deadlock with it. */
async function lockListedProducts(tx: Transaction, { sellerId, catalog }: CatalogImport): Promise<void> {
  const skus = [...catalog.rowNumbersBySku.keys()];
  const lockedProducts = tx
    .select({ id: products.id })
    .from(products)
    .where(matchSkus(sellerId, skus))
    .orderBy(products.id)
    .for('no key update');
  await tx.$count(lockedProducts.as('locked_products'));
}

/** The second pass of an import: upserts every product by SKU. The caller's transaction makes it all or nothing. */
export async function importCatalog(tx: Transaction, input: CatalogImport): Promise<ImportCounts> {
  const { sellerId, catalog } = input;
  const seller = await lockCompany(tx, sellerId);
  if (seller.kind !== 'seller' || seller.verification !== 'verified')
    throw new AppError(409, 'seller_not_verified', `${seller.legalName} is not a verified seller`);

  await lockListings(tx);
  const counts = await countImportChanges(tx, input);
  await lockListedProducts(tx, input);

  let savedCount = 0;
  for await (const { rows, fraction } of readProductRows(catalog.readSheet)) {
    if (rows.length === 0) continue;
    const storedFields = counts.updatedCount > 0 ? await loadStoredFields(tx, sellerId, rows) : undefined;
    const batch = rows.map((row) => completeProduct(row, catalog, storedFields?.get(row.sku ?? '')));
    await saveProducts(tx, sellerId, batch);
    savedCount += batch.length;
    input.onProgress?.(fraction);
  }
  if (savedCount !== catalog.rowNumbersBySku.size) rejectChangedFile();
  return counts;
}
