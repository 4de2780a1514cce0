import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

export const pincodes = pgTable(
  'pincodes',
  {
    pincode: text().primaryKey(),
    district: text().notNull(),
    stateCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index().on(table.lat, table.lng)],
);
