import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { listings } from '../../../db/schema/catalog';
import type { Interpretation } from '../search/interpretations';
import { selectRank } from '../search/rank';

export interface Candidate {
  productId: string;
  rank: number;
  variantHash: number;
}

const MAX_RANKED_ROWS = 500;
const MAX_OFFERS_PER_VARIANT = 3;
const MAX_CANDIDATE_COUNT = 12;

/** Returns the best listings of each interpretation in one statement, with only a few offers of any one variant. */
export async function findCandidates(
  db: Queryable,
  interpretations: (Interpretation | null)[],
): Promise<Candidate[][]> {
  const searches = interpretations.map((interpretation, index) => ({
    index,
    query: interpretation?.tsquery,
    ...interpretation?.boosts,
  }));
  const { rows } = await db.execute<{ candidates: Candidate[] }>(sql`
    select array_to_json(array(
      with matches as materialized (
        select product_id, variant_hash, unit_paise, ${selectRank((name) => sql`search.${sql.identifier(name)}`)} as rank
        from ${listings}
        where terms @@ search.query
      )
      select json_build_object('productId', product_id, 'rank', rank, 'variantHash', variant_hash)
      from (
        select *, row_number() over (partition by variant_hash order by rank, unit_paise, product_id) as offer_number
        from (select * from matches limit ${MAX_RANKED_ROWS}) ranked_matches
      ) offers
      where offer_number <= ${MAX_OFFERS_PER_VARIANT}
      order by rank, unit_paise, product_id
      limit ${MAX_CANDIDATE_COUNT}
    )) as candidates
    from json_to_recordset(${JSON.stringify(searches)})
      search (index int, query tsquery, code tsquery, noun tsquery, literal tsquery, size tsquery)
    order by search.index
  `);
  return rows.map(({ candidates }) => candidates);
}
