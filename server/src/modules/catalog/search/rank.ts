import { sql, type SQL } from 'drizzle-orm';
import type { Boosts } from './interpretations';

/** Each boost outweighs all the later ones and any difference in word count. */
const BOOST_WEIGHTS: [keyof Boosts, number][] = [
  ['code', 8000],
  ['noun', 4000],
  ['literal', 2000],
  ['size', 1000],
];

/** A listing whose rank is below this has the part number or SKU that was asked for. */
export const CODE_MATCH_RANK = -7000;

/** Returns the rank of a row of `listings`; a lower rank is a better match. `getBoost` returns a nullable tsquery. */
export function selectRank(getBoost: (name: keyof Boosts) => SQL): SQL {
  const boosts = BOOST_WEIGHTS.map(
    ([name, weight]) => sql`case when terms @@ ${getBoost(name)} then ${sql.raw(String(weight))} else 0 end`,
  );
  return sql`word_count - ${sql.join(boosts, sql` - `)}`;
}
