import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { files } from '../../db/schema/files';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { deleteFiles } from '../files/delete-files';

/**
 * For a company whose last member is deleted. A buyer's RFQs are deleted with their quotes and attachments.
 * A seller's quotes stay in the buyers' comparisons, but can no longer be accepted or ordered.
 */
export async function eraseCompanyRfqs(tx: Transaction, companyId: string, now: Date): Promise<void> {
  const deletedRfqs = await tx
    .delete(rfqs)
    .where(eq(rfqs.buyerCompanyId, companyId))
    .returning({ attachmentIds: rfqs.attachmentIds });
  const fileIds = deletedRfqs.flatMap((rfq) => rfq.attachmentIds);
  await deleteFiles(tx, inArray(files.id, fileIds));

  const isFromCompany = eq(quotes.sellerId, companyId);
  await tx
    .update(quotes)
    .set({ status: 'expired' })
    .where(and(isFromCompany, eq(quotes.status, 'sent')));
  await tx
    .update(quotes)
    .set({ orderDeadline: now })
    .where(and(isFromCompany, gt(quotes.orderDeadline, now)));
}
