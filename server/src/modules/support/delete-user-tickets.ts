import { eq, inArray } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { files } from '../../db/schema/files';
import { ticketMessages, tickets } from '../../db/schema/support';
import { deleteFiles } from '../files/delete-files';

export async function deleteUserTickets(tx: Transaction, userId: string): Promise<void> {
  const ticketIds = tx.select({ id: tickets.id }).from(tickets).where(eq(tickets.userId, userId));
  const messages = await tx
    .delete(ticketMessages)
    .where(inArray(ticketMessages.ticketId, ticketIds))
    .returning({ attachmentIds: ticketMessages.attachmentIds });
  const fileIds = messages.flatMap((message) => message.attachmentIds);
  await deleteFiles(tx, isAnyOf(files.id, fileIds));
  await tx.delete(tickets).where(eq(tickets.userId, userId));
}
