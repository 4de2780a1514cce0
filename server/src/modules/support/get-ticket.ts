import { formatOrderReference } from '@dhuri/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { products } from '../../db/schema/catalog';
import { orders } from '../../db/schema/orders';
import { ticketMessages, tickets } from '../../db/schema/support';
import { requireFound } from '../../errors';
import { listAttachments } from '../files/stored-files';
import type { Ticket } from './schemas';
import { isUserTicket, toTicketHead } from './ticket-rows';

async function listMessages(db: Queryable, ticketId: string): Promise<Ticket['messages']> {
  const messages = await db
    .select()
    .from(ticketMessages)
    .where(eq(ticketMessages.ticketId, ticketId))
    .orderBy(ticketMessages.number);
  const fileIds = messages.flatMap((message) => message.attachmentIds);
  const attachments = await listAttachments(db, fileIds, `/tickets/${ticketId}/attachments`);

  return messages.map(({ id, sender, text, at, attachmentIds }) => ({
    id,
    from: sender,
    text,
    at: at.toISOString(),
    attachments: attachments.filter((attachment) => attachmentIds.includes(attachment.id)),
  }));
}

async function loadTicket(db: Queryable, condition: SQL | undefined): Promise<Ticket> {
  const [row] = await db
    .select({
      ticket: tickets,
      order: { id: orders.id, number: orders.number },
      product: { id: products.id, name: products.name, unit: products.unit },
    })
    .from(tickets)
    .leftJoin(orders, eq(orders.id, tickets.orderId))
    .leftJoin(products, eq(products.id, tickets.productId))
    .where(condition);
  const { ticket, order, product } = requireFound(row, 'Ticket');

  return {
    ...toTicketHead(ticket),
    order: order && { id: order.id, reference: formatOrderReference(order.number) },
    product,
    schedule: ticket.schedule,
    messages: await listMessages(db, ticket.id),
  };
}

export function getTicket(db: Queryable, userId: string, ticketId: string): Promise<Ticket> {
  return loadTicket(db, isUserTicket(userId, ticketId));
}

/** For the operator. `ticketNumber` is the number in the ticket's reference. */
export function getTicketByNumber(db: Queryable, ticketNumber: number): Promise<Ticket> {
  return loadTicket(db, eq(tickets.number, ticketNumber));
}
