import { getQuoteLabels, type IsoDate } from '@dhuri/domain';
import type { BuyerRfq, ComparedQuote, QuotePrice } from './schemas';

type UnlabelledQuote = Omit<ComparedQuote, 'labels'>;
type CompetingQuote = UnlabelledQuote & { price: QuotePrice };

function isCompeting(quote: UnlabelledQuote): quote is CompetingQuote {
  return quote.price !== null && quote.status !== 'expired';
}

function findLowestUnitPrices([firstQuote, ...otherQuotes]: CompetingQuote[]): number[] {
  if (!firstQuote || otherQuotes.length === 0) return [];
  return firstQuote.lines.map((line, index) =>
    Math.min(line.unitPaise, ...otherQuotes.map((quote) => quote.lines[index]?.unitPaise ?? Infinity)),
  );
}

/** Labelled and accepted quotes come first, because a phone shows only three columns. */
function getColumnRank({ labels, status }: ComparedQuote): number {
  return labels.length > 0 || status === 'accepted' ? 0 : 1;
}

/** Sorts and labels the quotes that compete. Expired and unpriced quotes follow them, without labels. */
export function compareQuotes(
  quotes: UnlabelledQuote[],
  neededBy: IsoDate,
): Pick<BuyerRfq, 'quotes' | 'lowestUnitPaise'> {
  const competingQuotes = quotes
    .filter(isCompeting)
    .sort((left, right) => left.price.totalPaise - right.price.totalPaise);

  const labelledQuotes = competingQuotes.map((quote) => {
    const competitors = competingQuotes.filter((other) => other !== quote).map((other) => other.price);
    return { ...quote, labels: getQuoteLabels(quote.price, competitors, neededBy) };
  });
  labelledQuotes.sort((left, right) => getColumnRank(left) - getColumnRank(right));
  const otherQuotes = quotes.filter((quote) => !isCompeting(quote)).map((quote) => ({ ...quote, labels: [] }));
  return { quotes: [...labelledQuotes, ...otherQuotes], lowestUnitPaise: findLowestUnitPrices(competingQuotes) };
}
