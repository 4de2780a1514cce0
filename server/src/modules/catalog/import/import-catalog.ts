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
    for await (const batch of readComparedProducts(tx, { ...input, onProgress: reportSaving })) {
      const changes = batch
        .filter(({ stored }) => !stored || updatedSkus.has(stored.sku))
        .map(({ product }) => product);
      if (changes.length > 0) await saveProducts(tx, seller.id, changes);
    }
  }
  onProgress?.(1);
  return counts;
}
