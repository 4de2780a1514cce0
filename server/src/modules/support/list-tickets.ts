import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { companies, users } from '../../db/schema/companies';
import { ticketMessages, tickets } from '../../db/schema/support';
import type { TicketSummary } from './schemas';
import { toTicketHead, type TicketRow } from './ticket-rows';

interface OperatorTicketSummary extends TicketSummary {
  number: number;
  requester: { name: string | null; phone: string | null; legalName: string | null };
}

/** Newest first. */
async function selectTickets(
  db: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<OperatorTicketSummary[]> {
  const lastMessage = db
    .select({ sender: ticketMessages.sender, text: ticketMessages.text, at: ticketMessages.at })
    .from(ticketMessages)
    .where(eq(ticketMessages.ticketId, tickets.id))
    .orderBy(desc(ticketMessages.number))
    .limit(1)
    .as('last_message');
  const rows = await db
    .select({
      ticket: tickets,
      message: { from: lastMessage.sender, text: lastMessage.text, at: lastMessage.at },
      requester: { name: users.name, phone: users.phone, legalName: companies.legalName },
    })
    .from(tickets)
    .innerJoinLateral(lastMessage, sql`true`)
    .innerJoin(users, eq(users.id, tickets.userId))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(condition)
    .orderBy(desc(tickets.number))
    .limit(limit);

  return rows.map(({ ticket, message, requester }) => ({
    ...toTicketHead(ticket),
    number: ticket.number,
    lastMessage: { ...message, at: message.at.toISOString() },
    requester,
  }));
}

export async function listTickets(db: Queryable, userId: string, cursor?: string): Promise<Page<TicketSummary>> {
  const condition = and(eq(tickets.userId, userId), isBeforeCursor(tickets.number, cursor));
  const page = createPage(await selectTickets(db, condition, PAGE_SIZE + 1), (ticket) => ticket.number);
  return {
    ...page,
    items: page.items.map(({ id, reference, topic, status, createdAt, lastMessage }) => ({
      id,
      reference,
      topic,
      status,
      createdAt,
      lastMessage,
    })),
  };
}

/** For the operator: the newest `limit` tickets of every user. */
export function listAllTickets(
  db: Queryable,
  { status, limit }: { status: TicketRow['status']; limit: number },
): Promise<OperatorTicketSummary[]> {
  return selectTickets(db, eq(tickets.status, status), limit);
}
