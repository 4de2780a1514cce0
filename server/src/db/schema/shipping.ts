import { SHIPPING_ZONES } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { check, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { paise } from '../columns';
import { companies } from './companies';

export const shippingZone = pgEnum('shipping_zone', SHIPPING_ZONES);

export const shippingRules = pgTable(
  'shipping_rules',
  {
    sellerId: uuid()
      .notNull()
      .references(() => companies.id),
    zone: shippingZone().notNull(),
    originPincode: text().notNull(),
    baseDays: integer().notNull(),
    feePaise: paise().notNull(),
    freeAbovePaise: paise(),
  },
  (table) => [
    primaryKey({ columns: [table.sellerId, table.zone] }),
    check('shipping_rules_not_negative', sql`${table.baseDays} >= 0 and ${table.feePaise} >= 0`),
  ],
);
