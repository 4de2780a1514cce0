import { parseGstin, parsePhone, type CategoryId } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database';
import { companies, users, type CompanyKind, type VerificationStatus } from '../../db/schema/companies';

/** A company as the operator sees it. */
export interface CompanySummary {
  id: string;
  kind: CompanyKind;
  legalName: string;
  gstin: string;
  verification: VerificationStatus;
  categories: CategoryId[];
  managerPhone: string | null;
  /** The number of other open companies with the same GSTIN. */
  duplicateCount: number;
  createdAt: Date;
  closedAt: Date | null;
}

function listCompanies(db: Queryable, condition: SQL | undefined, limit?: number): Promise<CompanySummary[]> {
  const others = alias(companies, 'others');
  const duplicateCount = db
    .select({ count: sql`count(*)` })
    .from(others)
    .where(and(eq(others.gstin, companies.gstin), ne(others.id, companies.id), isNull(others.closedAt)));

  const query = db
    .select({
      id: companies.id,
      kind: companies.kind,
      legalName: companies.legalName,
      gstin: companies.gstin,
      verification: companies.verification,
      categories: companies.categories,
      managerPhone: users.phone,
      duplicateCount: sql`${duplicateCount}`.mapWith(Number),
      createdAt: companies.createdAt,
      closedAt: companies.closedAt,
    })
    .from(companies)
    .leftJoin(users, and(eq(users.companyId, companies.id), eq(users.isTeamManager, true)))
    .where(condition)
    .orderBy(companies.createdAt);
  return limit === undefined ? query : query.limit(limit);
}

function createSearchCondition(db: Queryable, query: string): SQL {
  if (z.uuid().safeParse(query).success) return eq(companies.id, query);

  const parsedGstin = parseGstin(query);
  if (parsedGstin.ok) return eq(companies.gstin, parsedGstin.gstin);

  const phone = parsePhone(query);
  if (phone) return inArray(companies.id, db.select({ id: users.companyId }).from(users).where(eq(users.phone, phone)));

  return sql`strpos(lower(${companies.legalName}), lower(${query})) > 0`;
}

/** `query` is a company id, a GSTIN, a member's mobile number or a part of the legal name. */
export function findCompanies(db: Queryable, query: string, limit?: number): Promise<CompanySummary[]> {
  return listCompanies(db, createSearchCondition(db, query.trim()), limit);
}

/** Oldest first. */
export function listPendingSellers(db: Queryable): Promise<CompanySummary[]> {
  return listCompanies(db, and(eq(companies.verification, 'pending'), isNull(companies.closedAt)));
}

export function listVerifiedSellers(db: Queryable): Promise<CompanySummary[]> {
  return listCompanies(db, and(eq(companies.kind, 'seller'), eq(companies.verification, 'verified')));
}
