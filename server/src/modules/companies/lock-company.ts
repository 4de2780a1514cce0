import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { requireFound } from '../../errors';

export type CompanyRow = typeof companies.$inferSelect;

/**
 * Serialises changes to a company and its team. Only a cart's lock is taken before it.
 * It does not block inserts that refer to the company. A closed company is not found.
 */
export async function lockCompany(tx: Transaction, companyId: string): Promise<CompanyRow> {
  const [company] = await tx
    .select()
    .from(companies)
    .where(and(eq(companies.id, companyId), isNull(companies.closedAt)))
    .for('no key update');
  return requireFound(company, 'Company');
}
