import type { CategoryId } from '@dhuri/domain';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow, type Queryable } from '../../../db/database';
import { PAGE_SIZE } from '../../../db/paging';
import { facetCounts, listings } from '../../../db/schema/catalog';
import type { ProductQuery } from '../schemas';
import type { Boosts } from '../search/interpretations';
import { selectRank } from '../search/rank';
import { BRAND_PREFIX } from './facet-keys';
import { createListingCondition, hasStoredCounts, hasTermCondition, type ListingFilter } from './listing-filter';

/** Counting and ranking by relevance read at most this many rows, and one more to show that there are more. */
export const MAX_COUNTED_ROWS = 5000;

/** A listing's rank, unit price and product id. The rank is 0 in a sort by price. */
export const PositionSchema = z.tuple([z.int32(), z.int(), z.uuid()]);
export type Position = z.infer<typeof PositionSchema>;

export interface ListingCounts {
  /** Each listing is counted in exactly one of these. */
  brands: [categoryId: CategoryId, productType: string, brandKey: string, count: number][];
  specs: [specKey: string, count: number][];
}

export interface ListingSearch {
  filter: ListingFilter;
  sort: ProductQuery['sort'];
  boosts?: Boosts;
  after?: Position;
}

const ZERO_RANK = sql`0`;

function selectMatches(filter: ListingFilter, rank: SQL): SQL {
  return sql`
    select category_id, product_type, brand_key, spec_keys, unit_paise, product_id, ${rank} as rank
    from ${listings}
    where ${createListingCondition(filter)}
    limit ${sql.raw(String(MAX_COUNTED_ROWS + 1))}
  `;
}

const MATCH_COUNTS = sql`json_build_object(
  'brands', array(
    select json_build_array(category_id, product_type, brand_key, count(*))
    from matches
    group by category_id, product_type, brand_key
  ),
  'specs', array(
    select json_build_array(spec_key, sum(count))
    from (select spec_keys, count(*) from matches group by spec_keys) variants, unnest(spec_keys) spec_key
    group by spec_key
  )
)`;

function selectStoredCounts({ categoryId, productType }: ListingFilter): SQL {
  const rows = sql`
    from ${facetCounts}
    where product_count > 0
      ${categoryId ? sql`and category_id = ${categoryId}` : undefined}
      ${productType ? sql`and product_type = ${productType}` : undefined}
  `;
  const isBrand = sql`starts_with(facet_key, ${BRAND_PREFIX})`;
  return sql`json_build_object(
    'brands', array(select json_build_array(category_id, product_type, facet_key, product_count) ${rows} and ${isBrand}),
    'specs', array(select json_build_array(facet_key, product_count) ${rows} and not ${isBrand} and ${productType !== undefined})
  )`;
}

function selectCounts(filter: ListingFilter): SQL {
  return hasStoredCounts(filter) ? selectStoredCounts(filter) : MATCH_COUNTS;
}

function selectPageByRank(after: Position | undefined): SQL {
  return sql`
    select rank, unit_paise, product_id
    from matches
    ${after && sql`where (rank, unit_paise, product_id) > ${after}`}
    order by rank, unit_paise, product_id
  `;
}

/**
 * Prices cluster by product type, so walking a price index to find a word or a brand can read most of the table.
 * MATERIALIZED makes such a search collect its matches first. One type or seller is small enough to walk.
 */
function selectPageByPrice({ filter, sort, after }: ListingSearch): SQL {
  const [comparison, direction] = sort === 'price_desc' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const collectsMatches = hasTermCondition(filter) && !filter.productType && !filter.sellerId;
  return sql`
    with priced_matches as ${collectsMatches ? sql`materialized` : sql`not materialized`} (
      select unit_paise, product_id from ${listings} where ${createListingCondition(filter)}
    )
    select 0 as rank, unit_paise, product_id
    from priced_matches
    ${after && sql`where (unit_paise, product_id) ${comparison} ${after.slice(1)}`}
    order by unit_paise ${direction}, product_id ${direction}
  `;
}

/** Returns up to `PAGE_SIZE + 1` positions and, for the first page, the counts. PostgreSQL skips an unused `matches`. */
export async function findListings(
  db: Queryable,
  search: ListingSearch,
): Promise<{ positions: Position[]; counts: ListingCounts | null }> {
  const { filter, sort, boosts, after } = search;
  const rank = boosts && sort === 'relevance' ? selectRank((name) => sql`${boosts[name]}::tsquery`) : undefined;
  const { rows } = await db.execute<{ positions: Position[]; counts: ListingCounts | null }>(sql`
    with matches as (${selectMatches(filter, rank ?? ZERO_RANK)})
    select
      array_to_json(array(
        select json_build_array(rank, unit_paise, product_id)
        from (${rank ? selectPageByRank(after) : selectPageByPrice(search)} limit ${PAGE_SIZE + 1}) page
      )) as positions,
      ${after ? sql`null` : selectCounts(filter)} as counts
  `);
  return getOnlyRow(rows);
}

export async function countListings(db: Queryable, filter: ListingFilter): Promise<ListingCounts> {
  const { rows } = await db.execute<{ counts: ListingCounts }>(
    sql`with matches as (${selectMatches(filter, ZERO_RANK)}) select ${selectCounts(filter)} as counts`,
  );
  return getOnlyRow(rows).counts;
}
