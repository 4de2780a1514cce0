import { CATEGORY_IDS } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';

export const companyKind = pgEnum('company_kind', ['buyer', 'seller']);
export const verificationStatus = pgEnum('verification_status', ['pending', 'verified', 'rejected']);
export const categoryId = pgEnum('category_id', CATEGORY_IDS);
export const language = pgEnum('language', ['en', 'hi']);

export type CompanyKind = (typeof companyKind.enumValues)[number];
export type VerificationStatus = (typeof verificationStatus.enumValues)[number];
export type Language = (typeof language.enumValues)[number];

export interface PostalAddress {
  line1: string;
  city: string;
  pincode: string;
  stateCode: string;
}

export const companies = pgTable(
  'companies',
  {
    id: primaryId(),
    kind: companyKind().notNull(),
    legalName: text().notNull(),
    gstin: text().notNull(),
    /** From the GSTIN. */
    stateCode: text().notNull(),
    billingAddress: jsonb().$type<PostalAddress>().notNull(),
    /** Only sellers are reviewed; a buyer starts as verified. */
    verification: verificationStatus().notNull(),
    rejectionReason: text(),
    categories: categoryId().array().notNull().default([]),
    createdAt: instant().notNull(),
    /** Set when the last member requests deletion. */
    closedAt: instant(),
  },
  (table) => [
    unique().on(table.gstin, table.id),
    uniqueIndex('companies_verified_seller_gstin')
      .on(table.gstin)
      .where(sql`${table.kind} = 'seller' and ${table.verification} = 'verified'`),
  ],
);

/** A user's role is the kind of its company. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** E.164. Null after a deletion request. */
    phone: text().unique(),
    name: text(),
    language: language().notNull().default('en'),
    companyId: uuid().references(() => companies.id),
    joinedAt: instant(),
    isTeamManager: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.companyId),
    uniqueIndex('users_team_manager')
      .on(table.companyId)
      .where(sql`${table.isTeamManager}`),
  ],
);
