import { join } from 'node:path';
import { calculateGstinCheckCharacter } from '@dhuri/domain';
import type { CompanyActor, Seller } from '../../src/actors';
import { getOnlyRow, runInTransaction } from '../../src/db/database';
import { listAddresses } from '../../src/modules/addresses/list-addresses';
import { checkCatalog } from '../../src/modules/catalog/import/check-catalog';
import { importCatalog } from '../../src/modules/catalog/import/import-catalog';
import { createCompany } from '../../src/modules/companies/create-company';
import { setSellerCategories, verifySeller } from '../../src/modules/sellers/review-seller';
import { CompanyInputSchema, type CompanyInput } from '../../src/modules/companies/schemas';
import { findOrCreateUser } from '../../src/modules/companies/users';
import { setShippingRules } from '../../src/modules/shipping/shipping-rules';
import type { DevContext } from '../dev-context';
import { TEST_LOGINS } from '../test-logins';
import {
  DEMO_CATALOG_DIRECTORY,
  DEMO_SELLERS,
  TEST_SELLER_SLUG,
  type DemoBuyer,
  type DemoCompanies,
  type DemoSeller,
} from './demo-companies';

type DemoCompany = Omit<CompanyInput, 'kind'> & { phone: string };

function appendCheckCharacter(gstinBody: string): string {
  return gstinBody + calculateGstinCheckCharacter(gstinBody);
}

const BUYER = {
  phone: TEST_LOGINS.buyer.phone,
  userName: 'Test Buyer',
  legalName: 'Trivenika Precision Works Pvt Ltd',
  gstin: appendCheckCharacter('07ZZZCT5101A1Z'),
  billingAddress: { line1: '48, Barakhamba Lane', city: 'New Delhi', pincode: '110001' },
};

const NEAR_LIMIT_BUYER = {
  phone: TEST_LOGINS.lowCreditBuyer.phone,
  userName: 'Test Buyer',
  legalName: 'Mayurika Engineering Works',
  gstin: appendCheckCharacter('07ZZZFM5202B1Z'),
  billingAddress: { line1: 'B-17, Mayapuri Industrial Area Phase I', city: 'New Delhi', pincode: '110064' },
};

const PENDING_SELLER = {
  phone: TEST_LOGINS.pendingSeller.phone,
  userName: 'Test Seller',
  legalName: 'Chambalika Hardware Traders',
  gstin: appendCheckCharacter('08ZZZFC5303C1Z'),
  billingAddress: { line1: 'F-22, Vishwakarma Industrial Area', city: 'Jaipur', pincode: '302013' },
};

async function signUp(context: DevContext, kind: CompanyInput['kind'], company: DemoCompany): Promise<CompanyActor> {
  const userId = await runInTransaction(context.db, (tx) => findOrCreateUser(tx, company.phone, context.clock.now()));
  return { userId, companyId: await createCompany(context, userId, CompanyInputSchema.parse({ ...company, kind })) };
}

async function seedBuyer(context: DevContext, company: DemoCompany): Promise<DemoBuyer> {
  const buyer = await signUp(context, 'buyer', company);
  return { ...buyer, addressId: getOnlyRow(await listAddresses(context, buyer)).id };
}

async function seedSeller(context: DevContext, demoSeller: DemoSeller, index: number): Promise<Seller> {
  const { slug, categories, shippingRules, billingAddress } = demoSeller;
  const user =
    slug === TEST_SELLER_SLUG
      ? { phone: TEST_LOGINS.seller.phone, userName: 'Test Seller' }
      : { phone: `+91900000010${index}`, userName: 'Sales desk' };
  const seller = await signUp(context, 'seller', { ...demoSeller, ...user });
  const { companyId } = seller;

  const catalog = await checkCatalog(context.storage, {
    path: join(DEMO_CATALOG_DIRECTORY, 'products', `${slug}.csv`),
    imagesDirectory: join(DEMO_CATALOG_DIRECTORY, 'images'),
  });
  await runInTransaction(context.db, async (tx) => {
    await verifySeller(context, tx, { companyId });
    await setSellerCategories(context, tx, { companyId, categories });
    await setShippingRules(
      tx,
      companyId,
      shippingRules.map((rule) => ({ ...rule, originPincode: billingAddress.pincode })),
    );
    await importCatalog(tx, { sellerId: companyId, catalog });
  });
  return seller;
}

export async function seedCompanies(context: DevContext): Promise<DemoCompanies> {
  const sellers = {} as DemoCompanies['sellers'];
  for (const [index, seller] of DEMO_SELLERS.entries()) sellers[seller.slug] = await seedSeller(context, seller, index);
  await signUp(context, 'seller', PENDING_SELLER);

  return {
    sellers,
    buyer: await seedBuyer(context, BUYER),
    nearLimitBuyer: await seedBuyer(context, NEAR_LIMIT_BUYER),
  };
}
