import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DEMO_CATALOG_DIRECTORY, DEMO_SELLERS } from '../../dev/seed/demo-companies';
import { runInTransaction } from '../../src/db/database';
import { checkCatalog } from '../../src/modules/catalog/import/check-catalog';
import { importCatalog } from '../../src/modules/catalog/import/import-catalog';
import { saveProducts } from '../../src/modules/catalog/save-products';
import { createSeller } from '../support/companies';
import { createProductValues } from '../support/products';

/** Imports the demo products without their images. */
export async function importDemoCatalog(context) {
  for (const { slug, legalName } of DEMO_SELLERS) {
    const seller = await createSeller(context, { legalName });
    const catalog = await checkCatalog(context.storage, {
      path: join(DEMO_CATALOG_DIRECTORY, 'products', `${slug}.csv`),
    });
    await runInTransaction(context.db, (tx) => importCatalog(tx, { sellerId: seller.companyId, catalog }));
  }
}

/** Saves searchable products. Each is a set of overrides, with `unitPaise` for one tier and `specs` as an object. */
export function listProducts(context, seller, products) {
  const batch = products.map(({ unitPaise, specs = {}, ...overrides }) => ({
    ...createProductValues(unitPaise),
    name: 'Carbide End Mill',
    specs: Object.entries(specs).map(([name, value]) => ({ name, value })),
    ...overrides,
  }));
  return runInTransaction(context.db, (tx) => saveProducts(tx, seller.companyId, batch));
}

/** Lists the products under a product type of their own, which keeps the tests of one file apart. */
export async function createProductType(context, products, sellerOptions?) {
  const productType = `Type ${randomUUID()}`;
  const seller = await createSeller(context, sellerOptions);
  const saved = await listProducts(
    context,
    seller,
    products.map((product) => ({ productType, ...product })),
  );
  return { productType, seller, saved, product: saved[0], key: { sellerId: seller.companyId, sku: saved[0].sku } };
}
