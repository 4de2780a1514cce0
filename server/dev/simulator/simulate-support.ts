import type { TicketTopic } from '@dhuri/domain';
import { runInTransaction } from '../../src/db/database';
import { replyToTicket } from '../../src/modules/support/answer-ticket';
import { listAllTickets } from '../../src/modules/support/list-tickets';
import type { DevContext } from '../dev-context';

const REPLY_DELAY_MS = 8000;
const MAX_TICKET_COUNT = 100;

const FIRST_REPLIES: Record<TicketTopic, string> = {
  technical: 'Thank you for writing. Which material are you working on, and on which machine?',
  bulk_scheduling: 'Thank you. We are checking stock and dispatch dates with the seller, and will confirm here.',
  order_issue: 'Sorry about this. We are looking into it and will update you here.',
};
const FOLLOW_UP_REPLY = 'Noted, thank you. We have added this to your request.';

/** Replies to each open ticket whose last message is the user's. */
export async function simulateSupport(context: DevContext): Promise<void> {
  const cutoffMs = context.clock.now().getTime() - REPLY_DELAY_MS;
  const openTickets = await listAllTickets(context.db, { status: 'open', limit: MAX_TICKET_COUNT });

  for (const { number, topic, createdAt, lastMessage } of openTickets) {
    if (lastMessage.from !== 'user' || Date.parse(lastMessage.at) > cutoffMs) continue;
    const text = lastMessage.at === createdAt ? FIRST_REPLIES[topic] : FOLLOW_UP_REPLY;
    await runInTransaction(context.db, (tx) => replyToTicket(context, tx, { ticketNumber: number, text }));
  }
}
