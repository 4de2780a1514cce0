import { findShippingRule, getCurrentQuoteStatus, joinQuoteLines, priceSellerGroup, toIstDate } from '@dhuri/domain';
import type { QuoteRow, RfqRow } from '../../db/schema/rfqs';
import type { QuotingSeller } from './quoting-seller';
import type { Award, Quote, QuotePrice } from './schemas';

interface PricingInput<QuoteFields> {
  rfq: RfqRow;
  quote: QuoteFields;
  seller: QuotingSeller;
  now: Date;
}

/** Prices the quote as a cart that holds nothing else. Returns null when the seller does not deliver to the RFQ. */
export function priceQuote({
  rfq,
  quote,
  seller,
  now,
}: PricingInput<Pick<QuoteRow, 'lines' | 'leadDays'>>): QuotePrice | null {
  const shippingRule = findShippingRule(seller.shippingRules, rfq.pincode);
  if (!shippingRule) return null;

  const price = priceSellerGroup({
    sellerStateCode: seller.stateCode,
    deliveryStateCode: rfq.stateCode,
    shippingRule,
    lines: joinQuoteLines(rfq.items, quote.lines),
    leadDays: quote.leadDays,
    now,
  });
  const { subtotalPaise, shippingPaise, cgstPaise, sgstPaise, igstPaise, totalPaise, taxPaise, eta } = price;
  return { subtotalPaise, shippingPaise, cgstPaise, sgstPaise, igstPaise, taxPaise, totalPaise, eta };
}

export function createQuoteView({ rfq, quote, seller, now }: PricingInput<QuoteRow>, award: Award | null): Quote {
  const status = getCurrentQuoteStatus(quote, rfq.neededBy, toIstDate(now));
  // The arrival date moves with the clock only while the quote can still lead to an order.
  const pricedAt = status === 'sent' || award?.status === 'orderable' ? now : (rfq.acceptedAt ?? quote.sentAt);
  return {
    id: quote.id,
    version: quote.version,
    status,
    lines: quote.lines,
    leadDays: quote.leadDays,
    validUntil: quote.validUntil,
    sentAt: quote.sentAt.toISOString(),
    price: priceQuote({ rfq, quote, seller, now: pricedAt }),
  };
}
