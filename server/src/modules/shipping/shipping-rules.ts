import type { ShippingRule } from '@dhuri/domain';
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { shippingRules } from '../../db/schema/shipping';

/** A select field with the rules of `sellerId`, for a query that needs them without another round trip. */
export function selectShippingRules(sellerId: SQLWrapper): SQL<ShippingRule[]> {
  return sql<ShippingRule[]>`(
    select coalesce(json_agg(json_build_object(
      'zone', rule.zone,
      'originPincode', rule.origin_pincode,
      'baseDays', rule.base_days,
      'feePaise', rule.fee_paise,
      'freeAbovePaise', rule.free_above_paise
    ) order by rule.zone), '[]')
    from ${shippingRules} rule
    where rule.seller_id = ${sellerId}
  )`;
}

export function listShippingRules(db: Queryable, sellerId: string): Promise<ShippingRule[]> {
  const { sellerId: sellerIdColumn, ...ruleColumns } = getTableColumns(shippingRules);
  return db.select(ruleColumns).from(shippingRules).where(eq(sellerIdColumn, sellerId)).orderBy(shippingRules.zone);
}

/** Replaces all of the seller's rules. The seller does not deliver to a zone that `rules` omits. */
export async function setShippingRules(tx: Transaction, sellerId: string, rules: ShippingRule[]): Promise<void> {
  await tx.delete(shippingRules).where(eq(shippingRules.sellerId, sellerId));
  if (rules.length > 0) await tx.insert(shippingRules).values(rules.map((rule) => ({ ...rule, sellerId })));
}
