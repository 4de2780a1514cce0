import { bigint, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { companies } from './companies';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    /** The sort order. The company's address with the lowest number is its default. */
    number: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    label: text().notNull(),
    line1: text().notNull(),
    city: text().notNull(),
    pincode: text().notNull(),
    stateCode: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    contactName: text(),
    contactPhone: text(),
  },
  (table) => [index().on(table.companyId, table.number), index().on(table.contactPhone)],
);
