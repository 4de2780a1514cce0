import { fileURLToPath } from 'node:url';
import type { CategoryId, ShippingZone } from '@dhuri/domain';
import type { Buyer, Seller } from '../../src/actors';
import type { PostalAddress } from '../../src/db/schema/companies';
import sellers from '../demo-catalog/sellers.json';

export type DemoSellerSlug =
  | 'yamunika-tooling'
  | 'sahyagiri-industrial'
  | 'ajikrupa-machine-tools'
  | 'noyyalam-safety'
  | 'arkavathi-workspace'
  | 'satlujia-forge';

export interface DemoSeller {
  slug: DemoSellerSlug;
  legalName: string;
  gstin: string;
  billingAddress: PostalAddress;
  categories: CategoryId[];
  shippingRules: { zone: ShippingZone; baseDays: number; feePaise: number; freeAbovePaise: number }[];
}

export interface DemoBuyer extends Buyer {
  addressId: string;
}

export interface DemoCompanies {
  buyer: DemoBuyer;
  nearLimitBuyer: DemoBuyer;
  sellers: Record<DemoSellerSlug, Seller>;
}

export const DEMO_CATALOG_DIRECTORY = fileURLToPath(new URL('../demo-catalog', import.meta.url));
export const DEMO_SELLERS = sellers as DemoSeller[];

/** The one demo seller with a test login. The simulator acts for the others. */
export const TEST_SELLER_SLUG: DemoSellerSlug = 'yamunika-tooling';
