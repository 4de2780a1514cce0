import { UNITS, type PriceTier } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  primaryKey,
  smallint,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { paise, primaryId } from '../columns';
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

export type Product = typeof products.$inferSelect;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * The search index: one row for each active product of a verified seller.
 * It is apart from `products`, so that a change of stock writes none of these indexes.
 */
export const listings = pgTable(
  'listings',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id),
    sellerId: uuid().notNull(),
    /** The price of one unit, for filters and sorting. Responses read prices from `products`. */
    unitPaise: paise().notNull(),
    /** Equal for the offers of several sellers or brands that have the same name and decisive specs. */
    variantHash: bigint({ mode: 'number' }).notNull(),
    /** Equal for the products of one type that have the same decisive specs, in any order. */
    specHash: uuid().notNull(),
    categoryId: categoryId().notNull(),
    /** Of equally good matches, the one with fewer other words ranks first. */
    wordCount: smallint().notNull(),
    productType: text().notNull(),
    brandKey: text().notNull(),
    specKeys: text().array().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index('listings_terms').using('gin', table.terms),
    index().on(table.unitPaise, table.productId),
    index().on(table.categoryId, table.unitPaise, table.productId),
    index().on(table.productType, table.unitPaise, table.productId),
    index().on(table.sellerId, table.unitPaise, table.productId),
    index().on(table.specHash, table.unitPaise, table.productId),
    index().on(table.sellerId, table.productType, table.brandKey),
  ],
);

/** The number of listings with each brand and decisive spec value, so that browsing counts no rows. */
export const facetCounts = pgTable(
  'facet_counts',
  {
    categoryId: categoryId().notNull(),
    productType: text().notNull(),
    facetKey: text().notNull(),
    productCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productType, table.categoryId, table.facetKey] })],
);

/** The vocabulary that typos are corrected against. */
export const searchWords = pgTable(
  'search_words',
  {
    term: text().primaryKey(),
    /** The spelling that a correction shows. */
    word: text().notNull(),
  },
  (table) => [
    index('search_words_initial').on(sql`left(${table.term}, 1)`),
    index('search_words_sound').on(sql`metaphone(${table.term}, 8)`),
    index('search_words_trigrams').using('gin', table.term.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
);
