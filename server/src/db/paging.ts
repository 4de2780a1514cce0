import { lt, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createValidationError } from '../errors';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a page from up to `PAGE_SIZE + 1` rows. The extra row only shows that another page exists. */
export function createPage<Row>(rows: Row[], getPosition: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getPosition(lastItem))).toString('base64url') };
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError([{ path: 'cursor', message: 'is not a nextCursor of this list' }]);
  }
}

/** The condition for a list in descending order of a `sequenceNumber` column. */
export function isBeforeCursor(column: Column, cursor: string | undefined): SQL | undefined {
  return cursor === undefined ? undefined : lt(column, decodeCursor(cursor, z.int()));
}
