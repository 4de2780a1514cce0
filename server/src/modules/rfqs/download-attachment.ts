import { toIstDate } from '@dhuri/domain';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { Member } from '../../actors';
import type { Context } from '../../context';
import { rfqs } from '../../db/schema/rfqs';
import { createNotFoundError } from '../../errors';
import type { Download } from '../files/download';
import { downloadFile } from '../files/stored-files';
import { isVisibleToSeller } from './rfq-access';

export async function downloadRfqAttachment(
  context: Context,
  member: Member,
  { rfqId, fileId }: { rfqId: string; fileId: string },
): Promise<Download> {
  const isVerifiedSeller = member.role === 'seller' && member.verification === 'verified';
  const isVisible = isVerifiedSeller
    ? isVisibleToSeller(member.companyId, toIstDate(context.clock.now()))
    : eq(rfqs.buyerCompanyId, member.companyId);

  const rfqCount = await context.db.$count(
    rfqs,
    and(eq(rfqs.id, rfqId), arrayContains(rfqs.attachmentIds, [fileId]), isVisible),
  );
  if (rfqCount === 0) throw createNotFoundError('Attachment');
  return downloadFile(context, fileId);
}
