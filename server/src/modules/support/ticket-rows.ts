import { formatTicketReference } from '@dhuri/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { tickets } from '../../db/schema/support';
import { requireFound } from '../../errors';
import type { TicketHead } from './schemas';

export type TicketRow = typeof tickets.$inferSelect;

/** A ticket belongs to its user, not to the user's company. */
export function isUserTicket(userId: string, ticketId: string): SQL | undefined {
  return and(eq(tickets.id, ticketId), eq(tickets.userId, userId));
}

export async function lockTicket(tx: Transaction, condition: SQL | undefined): Promise<TicketRow> {
  const [ticket] = await tx.select().from(tickets).where(condition).for('update');
  return requireFound(ticket, 'Ticket');
}

export function toTicketHead({ id, number, topic, status, createdAt }: TicketRow): TicketHead {
  return { id, reference: formatTicketReference(number), topic, status, createdAt: createdAt.toISOString() };
}
