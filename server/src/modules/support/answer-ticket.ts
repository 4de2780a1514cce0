import { formatTicketReference } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { ticketMessages, tickets } from '../../db/schema/support';
import { AppError } from '../../errors';
import { notify } from '../notifications/notify';
import { lockTicket, type TicketRow } from './ticket-rows';

async function lockOpenTicket(tx: Transaction, ticketNumber: number): Promise<TicketRow> {
  const ticket = await lockTicket(tx, eq(tickets.number, ticketNumber));
  if (ticket.status === 'closed') {
    throw new AppError(409, 'ticket_closed', `Ticket ${formatTicketReference(ticketNumber)} is closed`);
  }
  return ticket;
}

async function notifyUser(
  tx: Transaction,
  { id, number, userId }: TicketRow,
  type: 'ticket.replied' | 'ticket.closed',
  now: Date,
): Promise<void> {
  await notify(tx, now, [
    {
      to: { userId },
      event: { name: 'ticket.message', data: { ticketId: id } },
      notification: { type, target: { kind: 'ticket', id }, reference: formatTicketReference(number) },
    },
  ]);
}

export async function replyToTicket(
  context: Context,
  tx: Transaction,
  { ticketNumber, text }: { ticketNumber: number; text: string },
): Promise<void> {
  const ticket = await lockOpenTicket(tx, ticketNumber);
  const now = context.clock.now();
  await tx.insert(ticketMessages).values({ ticketId: ticket.id, sender: 'support', text, attachmentIds: [], at: now });
  await notifyUser(tx, ticket, 'ticket.replied', now);
}

export async function closeTicket(
  context: Context,
  tx: Transaction,
  { ticketNumber }: { ticketNumber: number },
): Promise<void> {
  const ticket = await lockOpenTicket(tx, ticketNumber);
  await tx.update(tickets).set({ status: 'closed' }).where(eq(tickets.id, ticket.id));
  await notifyUser(tx, ticket, 'ticket.closed', context.clock.now());
}
