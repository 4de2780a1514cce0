import type { ShippingRule } from '@dhuri/domain';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery, type Queryable, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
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

const getRulesQuery = definePreparedQuery((db) =>
  db
    .select({ sellerId: companies.id, rules: selectShippingRules(companies.id) })
    .from(companies)
    .where(sql`${companies.id} = any(${sql.placeholder('sellerIds')})`)
    .prepare('load_shipping_rules'),
);

/** Returns the rules by seller id. Choose among them with `findShippingRule`. */
export async function loadShippingRules(db: Queryable, sellerIds: string[]): Promise<Map<string, ShippingRule[]>> {
  const rows = await getRulesQuery(db).execute({ sellerIds });
  return new Map(rows.map((row) => [row.sellerId, row.rules]));
}

/** Replaces all of the seller's rules. The seller does not deliver to a zone that `rules` omits. */
export async function setShippingRules(tx: Transaction, sellerId: string, rules: ShippingRule[]): Promise<void> {
  await tx.delete(shippingRules).where(eq(shippingRules.sellerId, sellerId));
  if (rules.length > 0) await tx.insert(shippingRules).values(rules.map((rule) => ({ ...rule, sellerId })));
}
