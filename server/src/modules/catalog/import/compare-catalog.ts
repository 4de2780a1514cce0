import { isDeepStrictEqual } from 'node:util';
import { getTierUnitPaise, type PriceTier } from '@dhuri/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { products } from '../../../db/schema/catalog';
import type { ProductInput } from '../save-products';
import type { CheckedCatalog } from './check-catalog';
import type { ProductRow } from './parse-product-row';
import { createFileError } from './problems';
import { readProductRows } from './read-product-rows';

export interface CatalogImport {
  sellerId: string;
  catalog: CheckedCatalog;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

interface ComparedProduct {
  product: ProductInput;
  /** Undefined for a new product. */
  stored: ProductInput | undefined;
}

type OptionalFields = Pick<ProductInput, 'partNumber' | 'description' | 'specs' | 'images' | 'active' | 'priceTiers'>;

const NEW_PRODUCT_FIELDS: OptionalFields = {
  partNumber: null,
  description: '',
  specs: [],
  images: [],
  active: true,
  priceTiers: [],
};

function rejectChangedFile(): never {
  throw createFileError('The file changed during the import. Nothing was imported');
}

export function matchSkus(sellerId: string, skus: (string | undefined)[]): SQL | undefined {
  return and(eq(products.sellerId, sellerId), sql`${products.sku} = any(${sql.param(skus)})`);
}

/** A stored tier that is no cheaper than the new price is not a discount any more, and is dropped. */
function keepDiscounts(newTiers: PriceTier[], storedTiers: PriceTier[]): PriceTier[] {
  const unitPaise = getTierUnitPaise(newTiers, 1);
  return [...newTiers, ...storedTiers.filter((tier) => tier.minQty > 1 && tier.unitPaise < unitPaise)];
}

/** A column that the file does not have keeps its stored value. */
function completeProduct(row: ProductRow, catalog: CheckedCatalog, stored = NEW_PRODUCT_FIELDS): ProductInput {
  const { product, imageNames, rowNumber } = row;
  if (!product || catalog.rowNumbersBySku.get(product.sku) !== rowNumber) rejectChangedFile();

  const hashesByName = catalog.imageHashesByName;
  const hashes = hashesByName && imageNames?.map((name) => hashesByName.get(name) ?? rejectChangedFile());
  return {
    ...product,
    priceTiers: row.hasTierColumns ? product.priceTiers : keepDiscounts(product.priceTiers, stored.priceTiers),
    partNumber: product.partNumber === undefined ? stored.partNumber : product.partNumber,
    description: product.description ?? stored.description,
    specs: product.specs ?? stored.specs,
    active: product.active ?? stored.active,
    images: hashes ? [...new Set(hashes)] : stored.images,
  };
}

/** Reads the file again in batches, with the stored version of each product. */
export async function* readComparedProducts(db: Queryable, input: CatalogImport): AsyncGenerator<ComparedProduct[]> {
  const { sellerId, catalog } = input;
  let rowCount = 0;
  for await (const { rows, fraction } of readProductRows(catalog.readSheet)) {
    const skus = rows.map((row) => row.sku);
    const storedProducts = await db.select().from(products).where(matchSkus(sellerId, skus));
    const storedBySku = new Map<string | undefined, ProductInput>(storedProducts.map((stored) => [stored.sku, stored]));

    yield rows.map((row) => {
      const stored = storedBySku.get(row.sku);
      return { product: completeProduct(row, catalog, stored), stored };
    });
    rowCount += rows.length;
    input.onProgress?.(fraction);
  }
  if (rowCount !== catalog.rowNumbersBySku.size) rejectChangedFile();
}

/** Finds what an import would change. It writes nothing. */
export async function compareCatalog(
  db: Queryable,
  input: CatalogImport,
): Promise<{ counts: ImportCounts; updatedSkus: Set<string> }> {
  const rowCount = input.catalog.rowNumbersBySku.size;
  const storedCount = await db.$count(products, matchSkus(input.sellerId, [...input.catalog.rowNumbersBySku.keys()]));

  const updatedSkus = new Set<string>();
  if (storedCount > 0) {
    for await (const batch of readComparedProducts(db, input)) {
      for (const { product, stored } of batch)
        if (stored && !isDeepStrictEqual(stored, { ...stored, ...product })) updatedSkus.add(stored.sku);
    }
  }
  const updatedCount = updatedSkus.size;
  return {
    updatedSkus,
    counts: { createdCount: rowCount - storedCount, updatedCount, unchangedCount: storedCount - updatedCount },
  };
}
