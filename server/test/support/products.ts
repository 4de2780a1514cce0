import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { products } from '../../src/db/schema/catalog';

/** A product with 18% GST and 100 in stock. */
export function createProductValues(unitPaise = 50_000) {
  return {
    sku: randomUUID(),
    categoryId: 'cutting-tools',
    productType: 'End mills',
    name: 'Carbide End Mill 6 mm',
    brand: 'Karvex',
    partNumber: null,
    description: '',
    specs: [{ name: 'Diameter', value: '6 mm' }],
    hsn: '82077010',
    gstRatePct: 18,
    unit: 'piece',
    priceTiers: [{ minQty: 1, unitPaise }],
    stock: 100,
    weightGrams: 24,
    countryOfOrigin: 'India',
    images: [],
    active: true,
  };
}

/** Inserts a product without a search listing, at ₹500 unless the options say otherwise. */
export async function createProduct(context, seller, { unitPaise, ...overrides } = {}) {
  const [product] = await context.db
    .insert(products)
    .values({ sellerId: seller.companyId, ...createProductValues(unitPaise), ...overrides })
    .returning();
  return product;
}

export async function getStock(context, product) {
  const [row] = await context.db.select({ stock: products.stock }).from(products).where(eq(products.id, product.id));
  return row.stock;
}
