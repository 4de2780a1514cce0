import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { products } from '../../src/db/schema/catalog';

/** Inserts a product at ₹500 with 18% GST and 100 in stock, unless the options say otherwise. */
export async function createProduct(context, seller, { unitPaise = 50_000, ...overrides } = {}) {
  const [product] = await context.db
    .insert(products)
    .values({
      sellerId: seller.companyId,
      sku: randomUUID(),
      categoryId: 'cutting-tools',
      productType: 'End mills',
      name: 'Carbide End Mill 6 mm',
      brand: 'Karvex',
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
      ...overrides,
    })
    .returning();
  return product;
}

export async function getStock(context, product) {
  const [row] = await context.db.select({ stock: products.stock }).from(products).where(eq(products.id, product.id));
  return row.stock;
}
