import type { Transaction } from '../../db/database';
import { ticketMessages } from '../../db/schema/support';
import { attachFiles } from '../files/stored-files';
import { notify } from '../notifications/notify';
import type { MessageInput } from './schemas';
import type { TicketRow } from './ticket-rows';

/** The event updates the thread on the user's other devices. */
export async function insertUserMessage(
  tx: Transaction,
  { id: ticketId, userId }: TicketRow,
  { text, attachmentIds }: MessageInput,
  now: Date,
): Promise<void> {
  await attachFiles(tx, { userId, fileIds: attachmentIds, allowedKinds: ['image', 'pdf'] });
  await tx.insert(ticketMessages).values({ ticketId, sender: 'user', text, attachmentIds, at: now });
  await notify(tx, now, [{ to: { userId }, event: { name: 'ticket.message', data: { ticketId } } }]);
}
