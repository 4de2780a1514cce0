import { count, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { deletionRequests, pendingContactErasures } from '../../db/schema/privacy';

type DeletionRequestSummary = typeof deletionRequests.$inferSelect & {
  /** Orders that keep their delivery contact until their sub-orders end. */
  openOrderCount: number;
};

/** For the operator. Newest first. */
export function listDeletionRequests(db: Queryable, limit: number): Promise<DeletionRequestSummary[]> {
  return db
    .select({ ...getTableColumns(deletionRequests), openOrderCount: count(pendingContactErasures.orderId) })
    .from(deletionRequests)
    .leftJoin(pendingContactErasures, eq(pendingContactErasures.userId, deletionRequests.userId))
    .groupBy(deletionRequests.userId)
    .orderBy(desc(deletionRequests.requestedAt))
    .limit(limit);
}
