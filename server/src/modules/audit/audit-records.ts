import { desc, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { auditRecords } from '../../db/schema/audit';

type AuditRecord = typeof auditRecords.$inferSelect;

/** Takes the transaction of the change, so that neither exists without the other. */
export async function insertAuditRecord(tx: Transaction, record: Omit<AuditRecord, 'number'>): Promise<void> {
  await tx.insert(auditRecords).values(record);
}

/** Newest first. */
export function listAuditRecords(db: Queryable, filter: { subjectId?: string; limit: number }): Promise<AuditRecord[]> {
  return db
    .select()
    .from(auditRecords)
    .where(filter.subjectId === undefined ? undefined : eq(auditRecords.subjectId, filter.subjectId))
    .orderBy(desc(auditRecords.number))
    .limit(filter.limit);
}
