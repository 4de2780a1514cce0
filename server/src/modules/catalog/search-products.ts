import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../db/paging';
import { createFacets, getTotalCount } from './listings/create-facets';
import { parseSpec } from './listings/facet-keys';
import {
  findListings,
  MAX_COUNTED_ROWS,
  PositionSchema,
  type ListingCounts,
  type ListingSearch,
  type Position,
} from './listings/find-listings';
import { hasStoredCounts, type ListingFilter } from './listings/listing-filter';
import { listProductSummaries } from './product-summaries';
import type { ProductPage, ProductQuery, Suggestions } from './schemas';
import { interpretLiterally, type Interpretation } from './search/interpretations';
import { resolveQueries } from './search/resolve-queries';

interface SearchResult {
  filter: ListingFilter;
  interpretation?: Interpretation;
  positions: Position[];
  counts: ListingCounts | null;
}

const SUGGESTED_TYPE_COUNT = 3;
const SUGGESTED_PRODUCT_COUNT = 6;

async function runSearch(db: Queryable, search: ListingSearch, interpretation?: Interpretation): Promise<SearchResult> {
  const filter = { ...search.filter, tsquery: interpretation?.tsquery };
  return { filter, interpretation, ...(await findListings(db, { ...search, filter, boosts: interpretation?.boosts })) };
}

/** Most queries match as typed, which takes one statement. Filters never cause a correction or a relaxation. */
async function runTextSearch(db: Queryable, search: ListingSearch, text: string): Promise<SearchResult> {
  const literalInterpretation = interpretLiterally(text);
  if (!literalInterpretation) return { filter: search.filter, positions: [], counts: { brands: [], specs: [] } };

  const literalResult = await runSearch(db, search, literalInterpretation);
  if (literalResult.positions.length > 0) return literalResult;

  const [interpretation] = await resolveQueries(db, [text]);
  return interpretation && interpretation.kind !== 'exact' ? runSearch(db, search, interpretation) : literalResult;
}

export async function searchProducts(context: Context, query: ProductQuery): Promise<ProductPage> {
  const { db } = context;
  const { q, pincode, sort, cursor, brand = [], spec = [], ...columnFilter } = query;
  const search = {
    filter: { ...columnFilter, brands: brand, specs: spec.map(parseSpec) },
    sort,
    after: cursor === undefined ? undefined : decodeCursor(cursor, PositionSchema),
  };
  const { filter, interpretation, positions, counts } = await (q
    ? runTextSearch(db, search, q)
    : runSearch(db, search));

  const page = createPage(positions, (position) => position);
  const items = await listProductSummaries(
    context,
    page.items.map(([, , productId]) => productId),
    pincode,
  );
  const totalCount = counts && getTotalCount(counts);
  const isCountCapped = totalCount !== null && totalCount > MAX_COUNTED_ROWS && !hasStoredCounts(filter);
  return {
    items,
    nextCursor: page.nextCursor,
    totalCount: isCountCapped ? MAX_COUNTED_ROWS : totalCount,
    isCountCapped,
    facets: counts && (await createFacets(db, { filter, counts, items })),
    correctedQuery: interpretation?.correctedQuery ?? null,
    ignoredWords: interpretation?.ignoredWords ?? [],
  };
}

export async function suggestProducts(context: Context, text: string): Promise<Suggestions> {
  const { items, facets, correctedQuery } = await searchProducts(context, { q: text, sort: 'relevance' });
  const distinctItems = items.filter((item, index) => items.findIndex(({ name }) => name === item.name) === index);
  return {
    correctedQuery,
    productTypes: facets?.productTypes.slice(0, SUGGESTED_TYPE_COUNT) ?? [],
    products: distinctItems.slice(0, SUGGESTED_PRODUCT_COUNT),
  };
}
