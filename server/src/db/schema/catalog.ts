import { UNITS, type PriceTier } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { categoryId, companies } from './companies';

export const unit = pgEnum('unit', UNITS);

export interface ProductSpec {
  name: string;
  value: string;
}

export const products = pgTable(
  'products',
  {
    id: primaryId(),
    sellerId: uuid()
      .notNull()
      .references(() => companies.id),
    sku: text().notNull(),
    categoryId: categoryId().notNull(),
    productType: text().notNull(),
    name: text().notNull(),
    brand: text().notNull(),
    partNumber: text(),
    description: text().notNull(),
    /** The most decisive entries first. A jsonb object would lose that order. */
    specs: jsonb().$type<ProductSpec[]>().notNull(),
    hsn: text().notNull(),
    gstRatePct: integer().notNull(),
    unit: unit().notNull(),
    /** In ascending order of `minQty`, starting at 1. */
    priceTiers: jsonb().$type<PriceTier[]>().notNull(),
    stock: integer().notNull(),
    weightGrams: integer().notNull(),
    countryOfOrigin: text().notNull(),
    /** Content hashes of the stored images. */
    images: text().array().notNull(),
    active: boolean().notNull(),
  },
  (table) => [unique().on(table.sellerId, table.sku), check('products_stock_not_negative', sql`${table.stock} >= 0`)],
);
