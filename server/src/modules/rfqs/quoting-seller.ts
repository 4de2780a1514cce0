import type { ShippingRule } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Queryable } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { selectShippingRules } from '../shipping/shipping-rules';

export interface QuotingSeller {
  id: string;
  legalName: string;
  gstin: string;
  stateCode: string;
  /** Empty unless the seller is verified, so that the quotes of any other seller have no price. */
  shippingRules: ShippingRule[];
}

export const QUOTING_SELLER_COLUMNS = {
  id: companies.id,
  legalName: companies.legalName,
  gstin: companies.gstin,
  stateCode: companies.stateCode,
  shippingRules: sql<
    ShippingRule[]
  >`case when ${companies.verification} = 'verified' then ${selectShippingRules(companies.id)} else '[]' end`,
};

const getSellerQuery = definePreparedQuery((db) =>
  db
    .select(QUOTING_SELLER_COLUMNS)
    .from(companies)
    .where(eq(companies.id, sql.placeholder('sellerId')))
    .prepare('get_quoting_seller'),
);

export async function loadQuotingSeller(db: Queryable, sellerId: string): Promise<QuotingSeller> {
  return getOnlyRow(await getSellerQuery(db).execute({ sellerId }));
}
