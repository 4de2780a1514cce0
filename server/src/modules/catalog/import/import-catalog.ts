import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database';
import { products } from '../../../db/schema/catalog';
import { AppError } from '../../../errors';
import { lockCompany } from '../../companies/lock-company';
import { lockListings } from '../listings/update-listings';
import { saveProducts } from '../save-products';
import {
  compareCatalog,
  matchSkus,
  readComparedProducts,
  type CatalogImport,
  type ImportCounts,
} from './compare-catalog';

/** The part of the progress that the comparison stands for. */
const COMPARISON_FRACTION = 0.2;
const FIRST_ANALYZE_COUNT = 5000;

/** Checkout locks products by ascending id. Locking them in the order of the file instead could deadlock with it. */
async function lockProductsBySku(tx: Transaction, sellerId: string, skus: string[]): Promise<void> {
  const lockedProducts = tx
    .select({ id: products.id })
    .from(products)
    .where(matchSkus(sellerId, skus))
    .orderBy(products.id)
    .for('no key update');
  await tx.$count(lockedProducts.as('locked_products'));
}

async function saveChanges(tx: Transaction, input: CatalogImport, updatedSkus: Set<string>): Promise<void> {
  let createdCount = 0;
  let nextAnalyzeCount = FIRST_ANALYZE_COUNT;

  for await (const batch of readComparedProducts(tx, input)) {
    const changes = batch.filter(({ stored }) => !stored || updatedSkus.has(stored.sku));
    if (changes.length > 0)
      await saveProducts(
        tx,
        input.sellerId,
        changes.map(({ product }) => product),
      );

    // While the planner believes that the seller has few products, it scans all of them for each batch of SKUs.
    createdCount += changes.filter(({ stored }) => !stored).length;
    if (createdCount >= nextAnalyzeCount) {
      await tx.execute(sql`analyze (skip_locked) ${products} (seller_id, sku)`);
      nextAnalyzeCount *= 4;
    }
  }
}

/**
 * Upserts the products by SKU. The caller's transaction makes it all or nothing.
 * Unchanged products are neither locked nor written, so buyers can order them meanwhile.
 */
export async function importCatalog(tx: Transaction, { onProgress, ...input }: CatalogImport): Promise<ImportCounts> {
  const seller = await lockCompany(tx, input.sellerId);
  if (seller.kind !== 'seller' || seller.verification !== 'verified')
    throw new AppError(409, 'seller_not_verified', `${seller.legalName} is not a verified seller`);
  await lockListings(tx);

  const reportComparison = (fraction: number): void => onProgress?.(fraction * COMPARISON_FRACTION);
  const { counts, updatedSkus } = await compareCatalog(tx, { ...input, onProgress: reportComparison });

  if (counts.createdCount + counts.updatedCount > 0) {
    await lockProductsBySku(tx, seller.id, [...updatedSkus]);
    const reportSaving = (fraction: number): void =>
      onProgress?.(COMPARISON_FRACTION + fraction * (1 - COMPARISON_FRACTION));
    await saveChanges(tx, { ...input, onProgress: reportSaving }, updatedSkus);
  }
  onProgress?.(1);
  return counts;
}
