import { sql, type SQL } from 'drizzle-orm';
import type { Boosts } from './interpretations';

const RANK_TIER_SIZE = 1000;
/** Each boost outweighs all the later ones and any difference in word count. */
const BOOST_WEIGHTS: [keyof Boosts, number][] = [
  ['code', 8 * RANK_TIER_SIZE],
  ['noun', 4 * RANK_TIER_SIZE],
  ['literal', 2 * RANK_TIER_SIZE],
  ['size', RANK_TIER_SIZE],
];

/** A listing whose rank is below this has the part number or SKU that was asked for. */
export const CODE_MATCH_RANK = -7 * RANK_TIER_SIZE;

/** Returns the rank of a row of `listings`; a lower rank is a better match. `getBoost` returns a nullable tsquery. */
export function selectRank(getBoost: (name: keyof Boosts) => SQL): SQL {
  const boosts = BOOST_WEIGHTS.map(
    ([name, weight]) => sql`case when terms @@ ${getBoost(name)} then ${sql.raw(String(weight))} else 0 end`,
  );
  return sql`word_count - ${sql.join(boosts, sql` - `)}`;
}

/** Whether two ranks have the same boosts, and differ only in word count. */
export function isSameRankTier(left: number, right: number): boolean {
  return Math.floor(left / RANK_TIER_SIZE) === Math.floor(right / RANK_TIER_SIZE);
}
