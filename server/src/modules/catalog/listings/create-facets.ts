import type { Queryable } from '../../../db/database';
import type { Facets, ProductSummary } from '../schemas';
import { sortBySpecValue } from '../spec-order';
import { createSpecKey, getDecisiveSpecs, parseBrandKey } from './facet-keys';
import { countListings, type ListingCounts } from './find-listings';
import { listSpecNames, type ListingFilter } from './listing-filter';

const MAX_SPEC_FACET_COUNT = 6;

/** Sums the counts of equal values, and returns the most frequent value first. */
function sumByValue<Value extends string>(entries: [Value, number][]): { value: Value; count: number }[] {
  const counts = new Map<Value, number>();
  for (const [value, count] of entries) counts.set(value, (counts.get(value) ?? 0) + count);
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((left, right) => right.count - left.count || left.value.localeCompare(right.value));
}

export function getTotalCount(counts: ListingCounts): number {
  return counts.brands.reduce((total, [, , , count]) => total + count, 0);
}

function listSpecValues(counts: ListingCounts, name: string): Facets['brands'] {
  const keyPrefix = createSpecKey({ name, value: '' });
  const entries = counts.specs.filter(([specKey]) => specKey.startsWith(keyPrefix));
  return sortBySpecValue(sumByValue(entries.map(([specKey, count]) => [specKey.slice(keyPrefix.length), count])));
}

/** The values of a brand or spec filter in use are counted without that filter, so that the buyer can add another. */
export async function createFacets(
  db: Queryable,
  { filter, counts, items }: { filter: ListingFilter; counts: ListingCounts; items: ProductSummary[] },
): Promise<Facets> {
  const productTypes = sumByValue(counts.brands.map(([, productType, , count]) => [productType, count]));
  const mainType = productTypes.find(({ count }) => count > getTotalCount(counts) / 2)?.value;
  const mainSpecs = items
    .filter((item) => item.productType === mainType)
    .flatMap((item) => getDecisiveSpecs(item.specs));
  const filteredNames = listSpecNames(filter.specs);
  const specNames = listSpecNames([...mainSpecs, ...filter.specs]).filter(
    (name, index) => index < MAX_SPEC_FACET_COUNT || filteredNames.includes(name),
  );

  const specs: Facets['specs'] = [];
  for (const name of specNames) {
    const otherSpecs = filter.specs.filter((spec) => spec.name !== name);
    const specCounts = filteredNames.includes(name)
      ? await countListings(db, { ...filter, specs: otherSpecs })
      : counts;
    const values = listSpecValues(specCounts, name);
    if (values.length > 0) specs.push({ name, values });
  }

  const brandCounts = filter.brands.length > 0 ? await countListings(db, { ...filter, brands: [] }) : counts;
  return {
    categories: sumByValue(counts.brands.map(([categoryId, , , count]) => [categoryId, count])),
    productTypes,
    brands: sumByValue(brandCounts.brands.map(([, , brandKey, count]) => [parseBrandKey(brandKey), count])),
    specs,
  };
}
