import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const DESTRUCTIVE_STATEMENT = /\b(drop (table|column|schema)|truncate|delete from)\b/i;

test.each(readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql')))(
  '%s removes no table, column or row',
  (name) => {
    expect(readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8')).not.toMatch(DESTRUCTIVE_STATEMENT);
  },
);

test('migration timestamps increase, because Drizzle skips a migration that is older than the last applied one', () => {
  const timestamps = journal.entries.map((entry) => entry.when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((left, right) => left - right));
});
