import { addDays, addMilliseconds, DAY_MS, DEFAULT_GST_RATE_PCT, HOUR_MS, toIstDate } from '@dhuri/domain';
import type { Buyer } from '../../src/actors';
import { removeFromCart } from '../../src/modules/cart/remove-from-cart';
import { storeFile } from '../../src/modules/files/store-file';
import { acceptQuote } from '../../src/modules/rfqs/accept-quote';
import { createRfq } from '../../src/modules/rfqs/create-rfq';
import { expireRfqsAndQuotes } from '../../src/modules/rfqs/expire-rfqs';
import { RfqInputSchema, type QuoteInput, type QuoteVersion } from '../../src/modules/rfqs/schemas';
import { sendQuote } from '../../src/modules/rfqs/send-quote';
import { withdrawRfq } from '../../src/modules/rfqs/withdraw-rfq';
import type { DevContext } from '../dev-context';
import type { DemoCompanies } from './demo-companies';
import { DEMO_RFQS, type DemoQuote, type DemoRfq } from './demo-rfqs';
import { createSampleDrawing } from './sample-drawing';

/** Makes even today's RFQ too old for the simulator, so that it stays without quotes. */
const MIN_AGE_MS = 2 * HOUR_MS;

function storeDrawings(context: DevContext, buyer: Buyer, names: string[]): Promise<string[]> {
  return Promise.all(
    names.map(async (name) => {
      const upload = { uploadedBy: buyer.userId, name: `${name}.pdf`, content: await createSampleDrawing(name) };
      return (await storeFile(context, upload)).id;
    }),
  );
}

function createQuoteInput({ items }: DemoRfq, { unitRupees, leadDays, validDays }: DemoQuote): QuoteInput {
  const lines = items.map(({ hsn }, itemIndex) => ({
    itemIndex,
    unitPaise: (unitRupees[itemIndex] ?? 0) * 100,
    gstRatePct: DEFAULT_GST_RATE_PCT,
    hsn,
  }));
  return { lines, leadDays, validDays };
}

async function seedRfq(context: DevContext, demo: DemoCompanies, demoRfq: DemoRfq, now: Date): Promise<void> {
  const buyer = demo[demoRfq.buyer];
  context.clock.set(addMilliseconds(now, -demoRfq.ageDays * DAY_MS - MIN_AGE_MS));
  const input = RfqInputSchema.parse({
    ...demoRfq,
    neededBy: addDays(toIstDate(now), demoRfq.neededInDays),
    attachmentIds: await storeDrawings(context, buyer, demoRfq.drawingNames ?? []),
  });
  const { id: rfqId } = await createRfq(context, buyer, input);

  const quotes: QuoteVersion[] = [];
  for (const demoQuote of demoRfq.quotes ?? []) {
    context.clock.advance(HOUR_MS);
    quotes.push(
      await sendQuote(context, demo.sellers[demoQuote.seller], { rfqId, ...createQuoteInput(demoRfq, demoQuote) }),
    );
  }

  const [firstQuote] = quotes;
  if (demoRfq.decision === 'withdraw') await withdrawRfq(context, buyer, rfqId);
  if (demoRfq.decision === 'accept' && firstQuote) {
    await acceptQuote(context, buyer, { quoteId: firstQuote.id, version: firstQuote.version });
    // The test logins start with an empty cart.
    await removeFromCart(context.db, buyer.userId, { quoteIds: [firstQuote.id] });
  }
}

export async function seedRfqs(context: DevContext, demo: DemoCompanies): Promise<void> {
  const now = context.clock.now();
  for (const demoRfq of DEMO_RFQS) await seedRfq(context, demo, demoRfq, now);

  context.clock.set(now);
  await expireRfqsAndQuotes(context);
}
