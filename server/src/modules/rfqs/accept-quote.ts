import { calculateOrderDeadline, getCurrentQuoteStatus, toIstDate } from '@dhuri/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, runInTransaction, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { quotes, rfqs, type QuoteRow, type RfqRow } from '../../db/schema/rfqs';
import { AppError } from '../../errors';
import { addQuoteToCart } from '../cart/add-quote-to-cart';
import { lockCart } from '../cart/lock-cart';
import { assertQuoteOrderable } from '../cart/restore-quote';
import { notify } from '../notifications/notify';
import { announceToBuyer, announceToSeller } from './announcements';
import { priceQuote } from './price-quote';
import { loadQuotingSeller } from './quoting-seller';
import { assertRfqOpen, lockRfq } from './rfq-access';

interface LockedQuote {
  rfq: RfqRow;
  quote: QuoteRow;
}

/** Locks the buyer's cart, the RFQ and the quote, in the server's lock order. */
async function lockBuyerQuote(tx: Transaction, buyer: Buyer, quoteId: string): Promise<LockedQuote> {
  await lockCart(tx, buyer.userId);
  const rfqId = tx.select({ rfqId: quotes.rfqId }).from(quotes).where(eq(quotes.id, quoteId));
  const rfq = await lockRfq(tx, rfqId, eq(rfqs.buyerCompanyId, buyer.companyId));
  const quote = getOnlyRow(await tx.select().from(quotes).where(eq(quotes.id, quoteId)).for('update'));
  return { rfq, quote };
}

async function assertSellerAvailable(tx: Transaction, { rfq, quote }: LockedQuote, now: Date): Promise<void> {
  const seller = await loadQuotingSeller(tx, quote.sellerId);
  if (!priceQuote({ rfq, quote, seller, now })) {
    throw new AppError(409, 'quote_unavailable', `The seller is not verified or does not deliver to ${rfq.pincode}`);
  }
}

function assertQuoteAcceptable({ rfq, quote }: LockedQuote, now: Date): void {
  assertRfqOpen(rfq, now);
  if (getCurrentQuoteStatus(quote, rfq.neededBy, toIstDate(now)) !== 'sent') {
    throw new AppError(409, 'quote_expired', `The quote has expired; validUntil is ${quote.validUntil}`);
  }
}

async function awardRfq(tx: Transaction, { rfq, quote }: LockedQuote, now: Date): Promise<void> {
  await tx.update(rfqs).set({ status: 'accepted', acceptedAt: now }).where(eq(rfqs.id, rfq.id));
  await tx
    .update(quotes)
    .set({ status: 'accepted', orderDeadline: calculateOrderDeadline(quote.validUntil, now) })
    .where(eq(quotes.id, quote.id));
  const lostQuotes = await tx
    .update(quotes)
    .set({ status: 'lost' })
    .where(and(eq(quotes.rfqId, rfq.id), ne(quotes.id, quote.id)))
    .returning({ sellerId: quotes.sellerId });

  const { companyName } = getOnlyRow(
    await tx.select({ companyName: companies.legalName }).from(companies).where(eq(companies.id, rfq.buyerCompanyId)),
  );
  await notify(tx, now, [
    announceToBuyer(rfq),
    announceToSeller(rfq, quote.sellerId, { type: 'quote.accepted', companyName }),
    ...lostQuotes.map(({ sellerId }) => announceToSeller(rfq, sellerId, { type: 'quote.lost' })),
  ]);
}

/** Accepts the quote and puts it in the caller's cart. Repeating the call only puts it in the cart again. */
export async function acceptQuote(
  context: Context,
  buyer: Buyer,
  { quoteId, version }: { quoteId: string; version: number },
): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    const lockedQuote = await lockBuyerQuote(tx, buyer, quoteId);
    const { quote } = lockedQuote;
    const now = context.clock.now();
    if (quote.version !== version) {
      throw new AppError(409, 'quote_revised', `version is ${version}, but the quote is at version ${quote.version}`);
    }
    await assertSellerAvailable(tx, lockedQuote, now);

    if (quote.status === 'accepted') {
      await assertQuoteOrderable(tx, buyer, quoteId, now);
    } else {
      assertQuoteAcceptable(lockedQuote, now);
      await awardRfq(tx, lockedQuote, now);
    }
    await addQuoteToCart(tx, { userId: buyer.userId, quoteId });
  });
}
