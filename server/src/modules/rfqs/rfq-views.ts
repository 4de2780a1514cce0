import { formatRfqReference, getCurrentRfqStatus, toIstDate } from '@dhuri/domain';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { rfqs, type RfqItem, type RfqRow } from '../../db/schema/rfqs';
import { listAttachments } from '../files/stored-files';
import type { RfqContent, RfqHeading, RfqSummary } from './schemas';

const { items: itemsColumn, ...headingColumns } = getTableColumns(rfqs);

/** A list row needs only the first of up to 200 items. */
export const RFQ_SUMMARY_COLUMNS = {
  ...headingColumns,
  firstItem: sql<RfqItem>`${itemsColumn} -> 0`,
  itemCount: sql<number>`jsonb_array_length(${itemsColumn})`,
};

type RfqHeadingRow = Omit<RfqRow, 'items'>;

function createRfqHeading(rfq: RfqHeadingRow, now: Date): RfqHeading {
  return {
    id: rfq.id,
    reference: formatRfqReference(rfq.number),
    title: rfq.title,
    categoryId: rfq.categoryId,
    status: getCurrentRfqStatus(rfq, toIstDate(now)),
    neededBy: rfq.neededBy,
    pincode: rfq.pincode,
    city: rfq.city,
    stateCode: rfq.stateCode,
    createdAt: rfq.createdAt.toISOString(),
  };
}

export function createRfqSummary(
  rfq: RfqHeadingRow & { firstItem: RfqItem; itemCount: number },
  now: Date,
): RfqSummary {
  return { ...createRfqHeading(rfq, now), firstItem: rfq.firstItem, itemCount: rfq.itemCount };
}

export async function loadRfqContent(db: Queryable, rfq: RfqRow, now: Date): Promise<RfqContent> {
  const attachments = await listAttachments(db, rfq.attachmentIds, `/rfqs/${rfq.id}/attachments`);
  return { ...createRfqHeading(rfq, now), items: rfq.items, attachments };
}
