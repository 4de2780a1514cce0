import { formatRupeesExact, type PriceTier } from '@dhuri/domain';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { products, type Product } from '../../db/schema/catalog';
import { createValidationError, requireFound } from '../../errors';
import { lockListings } from './listings/update-listings';

interface PriceChanges {
  unitPaise?: number;
  /** Replaces every tier after the first. */
  discountTiers?: PriceTier[];
}

export function formatPriceTiers(tiers: PriceTier[]): string {
  return tiers.map(({ minQty, unitPaise }) => `${formatRupeesExact(unitPaise)} from ${minQty}`).join(', ');
}

function assertTiersInOrder(tiers: PriceTier[]): void {
  const isOutOfOrder = tiers.some((tier, index) => {
    const nextTier = tiers[index + 1];
    return nextTier && (nextTier.minQty <= tier.minQty || nextTier.unitPaise > tier.unitPaise);
  });
  if (!isOutOfOrder) return;

  const message = `quantities must rise and prices must not, but the result would be ${formatPriceTiers(tiers)}`;
  throw createValidationError([{ path: 'tiers', message }]);
}

/** Returns the product's stored tiers with the changes applied. It writes nothing. */
export async function mergePriceTiers(
  tx: Transaction,
  { sellerId, sku }: Pick<Product, 'sellerId' | 'sku'>,
  { unitPaise, discountTiers }: PriceChanges,
): Promise<PriceTier[]> {
  await lockListings(tx);
  const [product] = await tx
    .select({ priceTiers: products.priceTiers })
    .from(products)
    .where(and(eq(products.sellerId, sellerId), eq(products.sku, sku)));
  const storedTiers = requireFound(product, `Product with SKU ${sku}`).priceTiers;

  const firstTier = unitPaise === undefined ? storedTiers.slice(0, 1) : [{ minQty: 1, unitPaise }];
  const tiers = [...firstTier, ...(discountTiers ?? storedTiers.slice(1))];
  assertTiersInOrder(tiers);
  return tiers;
}
