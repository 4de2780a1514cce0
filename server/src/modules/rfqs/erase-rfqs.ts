import { and, eq, gt } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions';
import { getOnlyRow, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { files } from '../../db/schema/files';
import { quotes, rfqs } from '../../db/schema/rfqs';
import { deleteFiles } from '../files/delete-files';
import { deleteCompanyMentions } from '../notifications/delete-company-mentions';

/** The other party's notifications about a quote hold the company's legal name, which can be a proprietor's own. */
async function deleteQuoteNotifications(tx: Transaction, companyId: string): Promise<void> {
  const { kind, legalName } = getOnlyRow(await tx.select().from(companies).where(eq(companies.id, companyId)));
  const [ownId, otherPartyId] =
    kind === 'buyer' ? [rfqs.buyerCompanyId, quotes.sellerId] : [quotes.sellerId, rfqs.buyerCompanyId];
  const rows = await tx
    .select({ rfqId: rfqs.id, otherPartyId })
    .from(quotes)
    .innerJoin(rfqs, eq(rfqs.id, quotes.rfqId))
    .where(eq(ownId, companyId));

  await deleteCompanyMentions(tx, {
    companyName: legalName,
    recipientCompanyIds: rows.map((row) => row.otherPartyId),
    targetIds: rows.map((row) => row.rfqId),
  });
}

/**
 * For a company whose last member is deleted. A buyer's RFQs are deleted with their quotes and attachments.
 * A seller's quotes stay in the buyers' comparisons, but can no longer be accepted or ordered.
 */
export async function eraseCompanyRfqs(tx: Transaction, companyId: string, now: Date): Promise<void> {
  await deleteQuoteNotifications(tx, companyId);

  const deletedRfqs = await tx
    .delete(rfqs)
    .where(eq(rfqs.buyerCompanyId, companyId))
    .returning({ attachmentIds: rfqs.attachmentIds });
  const fileIds = deletedRfqs.flatMap((rfq) => rfq.attachmentIds);
  await deleteFiles(tx, isAnyOf(files.id, fileIds));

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
