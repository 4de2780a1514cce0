import { and, arrayContains, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { ticketMessages, tickets } from '../../db/schema/support';
import { requireFound } from '../../errors';
import type { Download } from '../files/download';
import { downloadFile } from '../files/stored-files';
import { isUserTicket } from './ticket-rows';

export async function downloadTicketAttachment(
  context: Context,
  userId: string,
  { id: ticketId, fileId }: { id: string; fileId: string },
): Promise<Download> {
  const [message] = await context.db
    .select({ id: ticketMessages.id })
    .from(ticketMessages)
    .innerJoin(tickets, eq(tickets.id, ticketMessages.ticketId))
    .where(and(isUserTicket(userId, ticketId), arrayContains(ticketMessages.attachmentIds, [fileId])));
  requireFound(message, 'Attachment');
  return downloadFile(context, fileId);
}
