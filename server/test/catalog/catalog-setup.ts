import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DEMO_CATALOG_DIRECTORY, DEMO_SELLERS } from '../../dev/seed/demo-companies';
import { runInTransaction } from '../../src/db/database';
import { checkCatalog } from '../../src/modules/catalog/import/check-catalog';
import { importCatalog } from '../../src/modules/catalog/import/import-catalog';
import { saveProducts } from '../../src/modules/catalog/save-products';
import { createSeller } from '../support/companies';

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
  const batch = products.map(({ unitPaise = 50_000, specs = {}, ...overrides }) => ({
    sku: randomUUID(),
    categoryId: 'cutting-tools',
    productType: 'End mills',
    name: 'Carbide End Mill',
    brand: 'Karvex',
    partNumber: null,
    description: '',
    specs: Object.entries(specs).map(([name, value]) => ({ name, value })),
    hsn: '82077010',
    gstRatePct: 18,
    unit: 'piece',
    priceTiers: [{ minQty: 1, unitPaise }],
    stock: 100,
    weightGrams: 24,
    countryOfOrigin: 'India',
    images: [],
    active: true,
    ...overrides,
  }));
  return runInTransaction(context.db, (tx) => saveProducts(tx, seller.companyId, batch));
}
