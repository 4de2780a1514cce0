import { is, sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';

export type SqlValue<Expression> = Expression extends SQL<infer Value> ? Value : never;

type JsonField = Column | SQL;
type DateAsString<Value> = Value extends Date ? string : Value;
type JsonValue<Field> = Field extends Column ? DateAsString<GetColumnData<Field>> : SqlValue<Field>;

/** A timestamp column takes the format of `Date.toISOString`. */
function toJsonValue(field: JsonField): JsonField {
  return is(field, PgTimestamp) ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : field;
}

/** A typed `json_build_object`. The keys of `fields` become SQL literals, so they must be constants. */
export function buildJsonObject<Fields extends Record<string, JsonField>>(
  fields: Fields,
): SQL<{ [Key in keyof Fields]: JsonValue<Fields[Key]> }> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${toJsonValue(field)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** A subquery that nests child rows in their parent's row. `source` starts at FROM, and its ORDER BY is kept. */
export function selectJsonArray<Fields extends Record<string, JsonField>>(
  fields: Fields,
  source: SQL,
): SQL<{ [Key in keyof Fields]: JsonValue<Fields[Key]> }[]> {
  return sql`to_json(array(select ${buildJsonObject(fields)} ${source}))`;
}
