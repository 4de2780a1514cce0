import { addDays, DAY_MS, HOUR_MS, toIstDate } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import { getOnlyRow, runInTransaction } from '../../src/db/database';
import { tickets } from '../../src/db/schema/support';
import { closeTicket, replyToTicket } from '../../src/modules/support/answer-ticket';
import { createTicket } from '../../src/modules/support/create-ticket';
import type { TicketInput } from '../../src/modules/support/schemas';
import type { DevContext } from '../dev-context';
import type { DemoBuyer, DemoCompanies } from './demo-companies';

/** Returns the ticket's number. */
async function createAnsweredTicket(
  context: DevContext,
  buyer: DemoBuyer,
  { reply, ...input }: Pick<TicketInput, 'topic' | 'text' | 'schedule'> & { reply: string },
): Promise<number> {
  const { id } = await createTicket(context, buyer, { ...input, attachmentIds: [] });
  const { number } = getOnlyRow(await context.db.select().from(tickets).where(eq(tickets.id, id)));
  context.clock.advance(HOUR_MS);
  await runInTransaction(context.db, (tx) => replyToTicket(context, tx, { ticketNumber: number, text: reply }));
  return number;
}

export async function seedSupport(context: DevContext, { buyer }: DemoCompanies): Promise<void> {
  const today = toIstDate(context.clock.now());

  context.clock.advance(-9 * DAY_MS);
  const ticketNumber = await createAnsweredTicket(context, buyer, {
    topic: 'technical',
    text: 'Our M10 taps keep breaking in blind holes in SS 304. Which type should we buy?',
    schedule: [],
    reply: 'Use a spiral flute HSS-E tap, which lifts the chips out of a blind hole. Drill 8.5 mm and use cutting oil.',
  });
  await runInTransaction(context.db, (tx) => closeTicket(context, tx, { ticketNumber }));

  context.clock.advance(7 * DAY_MS);
  await createAnsweredTicket(context, buyer, {
    topic: 'bulk_scheduling',
    text: 'We need 100 mm cutting discs for a three-month fabrication job. Can they come monthly?',
    schedule: [14, 44, 74].map((dayCount) => ({ qty: 2000, date: addDays(today, dayCount) })),
    reply: 'Yes, the seller can meet all three dates. Send a quote request for the first lot to fix the price.',
  });
}
