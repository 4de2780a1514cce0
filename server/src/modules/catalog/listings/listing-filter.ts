import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { listings, type ProductSpec } from '../../../db/schema/catalog';
import type { ProductQuery } from '../schemas';
import { matchAll, matchAny, matchTerm } from '../search/tsquery';
import { createBrandKey, createSpecKey } from './facet-keys';

export interface ListingFilter extends Pick<
  ProductQuery,
  'categoryId' | 'productType' | 'sellerId' | 'minPricePaise' | 'maxPricePaise'
> {
  tsquery?: string;
  /** A listing has any of the brands. */
  brands: string[];
  /** For each name, a listing has any of the values. */
  specs: ProductSpec[];
}

export function listSpecNames(specs: ProductSpec[]): string[] {
  return [...new Set(specs.map(({ name }) => name))];
}

export function hasTermCondition({ tsquery, brands, specs }: ListingFilter): boolean {
  return tsquery !== undefined || brands.length > 0 || specs.length > 0;
}

/** Whether `facet_counts` has the counts for `filter`. */
export function hasStoredCounts(filter: ListingFilter): boolean {
  const { sellerId, minPricePaise, maxPricePaise } = filter;
  return !hasTermCondition(filter) && [sellerId, minPricePaise, maxPricePaise].every((value) => value === undefined);
}

export function createListingCondition(filter: ListingFilter): SQL {
  const { categoryId, productType, sellerId, minPricePaise, maxPricePaise, tsquery, brands, specs } = filter;
  const keyGroups = [
    brands.map(createBrandKey),
    ...listSpecNames(specs).map((name) => specs.filter((spec) => spec.name === name).map(createSpecKey)),
  ];
  const tsqueries = keyGroups.filter((keys) => keys.length > 0).map((keys) => matchAny(keys.map(matchTerm)));
  if (tsquery) tsqueries.push(tsquery);

  const condition = and(
    tsqueries.length > 0 ? sql`${listings.terms} @@ ${matchAll(tsqueries)}::tsquery` : undefined,
    categoryId && eq(listings.categoryId, categoryId),
    productType === undefined ? undefined : eq(listings.productType, productType),
    sellerId === undefined ? undefined : eq(listings.sellerId, sellerId),
    minPricePaise === undefined ? undefined : gte(listings.unitPaise, minPricePaise),
    maxPricePaise === undefined ? undefined : lte(listings.unitPaise, maxPricePaise),
  );
  return condition ?? sql`true`;
}
