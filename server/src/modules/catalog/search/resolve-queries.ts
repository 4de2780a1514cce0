import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { listings } from '../../../db/schema/catalog';
import { canRewrite, listInterpretations, type Interpretation } from './interpretations';
import { tokenizeQuery } from './query-tokens';
import { loadVocabulary } from './vocabulary';

/** Returns for each query its first interpretation that matches a product, or null. It runs two SQL statements. */
export async function resolveQueries(db: Queryable, queries: string[]): Promise<(Interpretation | null)[]> {
  const vocabulary = await loadVocabulary(db, queries.map(tokenizeQuery).filter(canRewrite));
  const interpretations = queries.map((query) => listInterpretations(query, vocabulary));
  const tsqueries = interpretations.map((candidates) => candidates.map(({ tsquery }) => tsquery));

  // Without MATERIALIZED, the planner expects an early match and scans the table instead of the index.
  const { rows } = await db.execute<{ candidate_index: number | null }>(sql`
    select (
      select candidate.number::int - 1
      from json_array_elements_text(query.candidates) with ordinality candidate (tsquery, number)
      where exists (
        with matches as materialized (select from ${listings} where terms @@ (select candidate.tsquery::tsquery))
        select from matches
      )
      order by candidate.number
      limit 1
    ) as candidate_index
    from json_array_elements(${JSON.stringify(tsqueries)}) with ordinality query (candidates, number)
    order by query.number
  `);
  return rows.map((row, index) => interpretations[index]?.[row.candidate_index ?? -1] ?? null);
}
