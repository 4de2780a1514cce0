import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { ticketMessages, tickets } from '../../db/schema/support';
import { AppError } from '../../errors';
import { insertUserMessage } from './insert-user-message';
import type { MessageInput } from './schemas';
import { isUserTicket, lockTicket } from './ticket-rows';

/** A thread is returned in one response. */
const MAX_MESSAGE_COUNT = 200;

/** A message to a closed ticket reopens it. */
export function sendMessage(
  context: Context,
  userId: string,
  { ticketId, ...message }: MessageInput & { ticketId: string },
  request?: IdempotentRequest,
): Promise<{ id: string }> {
  return runIdempotently(context, request, async (tx) => {
    const ticket = await lockTicket(tx, isUserTicket(userId, ticketId));
    if ((await tx.$count(ticketMessages, eq(ticketMessages.ticketId, ticketId))) >= MAX_MESSAGE_COUNT) {
      throw new AppError(409, 'message_limit', `A ticket can have at most ${MAX_MESSAGE_COUNT} messages`, {
        maxCount: MAX_MESSAGE_COUNT,
      });
    }

    if (ticket.status === 'closed') await tx.update(tickets).set({ status: 'open' }).where(eq(tickets.id, ticketId));
    await insertUserMessage(tx, ticket, message, context.clock.now());
    return { id: ticketId };
  });
}
