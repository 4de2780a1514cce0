import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, sequenceNumber } from '../columns';
import { companies } from './companies';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    /** The company's address with the lowest number is its default. */
    number: sequenceNumber(),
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
  (table) => [index().on(table.companyId, table.number)],
);
