import { MAX_LINE_COUNT, splitPastedList } from '@dhuri/domain';
import type { Context } from '../../../context';
import { AppError } from '../../../errors';
import { listProductSummaries } from '../product-summaries';
import { resolveQueries } from '../search/resolve-queries';
import { findCandidates } from './find-candidates';
import { resolveLine, type Match } from './resolve-line';
import { parseList, type ParsedLine } from './parse-list';
import type { ListInput, ListLine } from './schemas';

const NO_MATCH: Match = { kind: 'none', offers: [] };

function listDescriptions({ fullDescription, quantity }: ParsedLine): string[] {
  if (!quantity) return [fullDescription];
  return quantity.confidence === 'stated' ? [quantity.description] : [quantity.description, fullDescription];
}

/** Matches every line of a pasted list with the same four SQL statements, however long the list is. */
export async function matchList(context: Context, { text, pincode }: ListInput): Promise<ListLine[]> {
  const list = splitPastedList(text);
  if (list.lines.length > MAX_LINE_COUNT) {
    throw new AppError(422, 'too_many_lines', `text has ${list.lines.length} lines; the limit is ${MAX_LINE_COUNT}`, {
      maxLineCount: MAX_LINE_COUNT,
    });
  }

  const lines = parseList(list);
  const descriptions = [...new Set(lines.flatMap(listDescriptions))];
  const interpretations = await resolveQueries(context.db, descriptions);
  const candidates = await findCandidates(context.db, interpretations);
  const productIds = [...new Set(candidates.flat().map(({ productId }) => productId))];
  const summaries = await listProductSummaries(context, productIds, pincode);

  const productsById = new Map(summaries.map((product) => [product.id, product]));
  const matches = new Map(
    descriptions.map((description, index): [string, Match] => {
      const offers = (candidates[index] ?? []).flatMap((candidate) => {
        const product = productsById.get(candidate.productId);
        return product ? { ...candidate, product } : [];
      });
      return [description, { kind: interpretations[index]?.kind ?? 'none', offers }];
    }),
  );
  return lines.map((line) => resolveLine(line, (description) => matches.get(description) ?? NO_MATCH));
}
