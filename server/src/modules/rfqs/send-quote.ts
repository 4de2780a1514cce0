import { addDays, calculateSubtotal, joinQuoteLines, toIstDate } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { quotes, rfqs, type QuoteLine } from '../../db/schema/rfqs';
import { AppError, createValidationError } from '../../errors';
import { assertTotalAllowed } from '../cart/cart-errors';
import { notify } from '../notifications/notify';
import { announceToBuyer, announceToSeller } from './announcements';
import { priceQuote } from './price-quote';
import { loadQuotingSeller } from './quoting-seller';
import { assertRfqOpen, isInSellerCategories, lockRfq } from './rfq-access';
import type { QuoteInput, QuoteVersion } from './schemas';

/** Returns the lines in `itemIndex` order. */
function requireOneLinePerItem(lines: QuoteLine[], itemCount: number): QuoteLine[] {
  const sortedLines = [...lines].sort((left, right) => left.itemIndex - right.itemIndex);
  if (lines.length !== itemCount || sortedLines.some((line, index) => line.itemIndex !== index)) {
    const message = `must contain each itemIndex from 0 to ${itemCount - 1} exactly once`;
    throw createValidationError([{ path: 'lines', message }]);
  }
  return sortedLines;
}

/** Creates the seller's quote for the RFQ, or replaces it with a new version. */
export function sendQuote(
  context: Context,
  actor: Seller,
  input: QuoteInput & { rfqId: string },
  request?: IdempotentRequest,
): Promise<QuoteVersion> {
  return runIdempotently(context, request, async (tx) => {
    const rfq = await lockRfq(tx, input.rfqId, isInSellerCategories(actor.companyId));
    const now = context.clock.now();
    assertRfqOpen(rfq, now);

    const terms = {
      lines: requireOneLinePerItem(input.lines, rfq.items.length),
      leadDays: input.leadDays,
      validUntil: addDays(toIstDate(now), input.validDays),
      status: 'sent' as const,
      sentAt: now,
    };
    // Checked before pricing as well, because pricing is exact only for safe integers.
    assertTotalAllowed(calculateSubtotal(joinQuoteLines(rfq.items, terms.lines)));
    const seller = await loadQuotingSeller(tx, actor.companyId);
    const price = priceQuote({ rfq, quote: terms, seller, now });
    if (!price) throw new AppError(409, 'not_deliverable', `The seller has no shipping rule for ${rfq.pincode}`);
    assertTotalAllowed(price.totalPaise);

    const quote = getOnlyRow(
      await tx
        .insert(quotes)
        .values({ ...terms, rfqId: rfq.id, sellerId: seller.id, version: 1 })
        .onConflictDoUpdate({
          target: [quotes.rfqId, quotes.sellerId],
          set: { ...terms, version: sql`${quotes.version} + 1` },
        })
        .returning({ id: quotes.id, version: quotes.version }),
    );
    if (rfq.status === 'open') await tx.update(rfqs).set({ status: 'quoted' }).where(eq(rfqs.id, rfq.id));

    const type = quote.version === 1 ? 'quote.sent' : 'quote.revised';
    await notify(tx, now, [
      announceToBuyer(rfq, { type, companyName: seller.legalName, amountPaise: price.totalPaise }),
      announceToSeller(rfq, seller.id),
    ]);
    return quote;
  });
}
