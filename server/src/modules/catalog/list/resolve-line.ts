import { getTierUnitPaise, type Unit } from '@dhuri/domain';
import type { ProductSummary } from '../schemas';
import type { Interpretation } from '../search/interpretations';
import { CODE_MATCH_RANK, isSameRankTier } from '../search/rank';
import type { Candidate } from './find-candidates';
import type { QuantityReading } from './find-quantity';
import type { ParsedLine } from './parse-list';
import type { ListDoubt, ListLine } from './schemas';

interface Offer extends Candidate {
  product: ProductSummary;
}

/** What a search for one description found, best offer first. */
export interface Match {
  kind: Interpretation['kind'] | 'none';
  offers: Offer[];
}

const MAX_OPTION_COUNT = 5;
/** Buyers count any of these in pieces, or call either container a box. */
const INTERCHANGEABLE_UNITS: Unit[][] = [
  ['piece', 'unit', 'roll', 'can'],
  ['box', 'pack'],
];

function isCodeMatch({ offers }: Match): boolean {
  return offers[0] !== undefined && offers[0].rank < CODE_MATCH_RANK;
}

/** A ball nose end mill does not compete with a plain one: the buyer would have named the longer type. */
function hasCompetingVariant({ offers: [best, ...others] }: Match): boolean {
  if (!best) return false;
  const bestType = best.product.productType.toLowerCase();
  return others.some(
    ({ rank, variantHash, product }) =>
      variantHash !== best.variantHash &&
      isSameRankTier(rank, best.rank) &&
      !product.productType.toLowerCase().endsWith(` ${bestType}`),
  );
}

/** Puts first the cheapest offer of the best variant that can be delivered in full, then one offer of each variant. */
function listOptions({ offers }: Match, qty: number): ProductSummary[] {
  const isAvailable = ({ product }: Offer): boolean =>
    product.stock >= qty && product.delivery?.isDeliverable !== false;
  const getPrice = ({ product }: Offer): number => getTierUnitPaise(product.priceTiers, qty);
  const variants = [...new Set(offers.map(({ variantHash }) => variantHash))].map((variantHash) =>
    offers
      .filter((offer) => offer.variantHash === variantHash)
      .sort(
        (left, right) =>
          left.rank - right.rank ||
          Number(isAvailable(right)) - Number(isAvailable(left)) ||
          getPrice(left) - getPrice(right),
      ),
  );
  return [...variants.flatMap((variant) => variant.slice(0, 1)), ...variants.flatMap((variant) => variant.slice(1))]
    .slice(0, MAX_OPTION_COUNT)
    .map(({ product }) => product);
}

function isQuantityCertain({ confidence }: QuantityReading, match: Match, fullMatch: Match): boolean {
  if (confidence === 'stated') return true;
  if (confidence === 'possible') return false;
  if (isCodeMatch(match)) return true;
  // The number may be a detail of the product, or a second dimension that is not in the catalogue.
  return fullMatch.kind !== 'approximate' && !match.offers[0]?.product.name.includes('×');
}

/** Without a unit, 20 of a product that is sold in boxes may be 20 pieces. A part number refers to the unit of sale. */
function isUnitCertain(unit: Unit | null, product: ProductSummary, match: Match): boolean {
  if (unit === null) return !['box', 'pack'].includes(product.unit) || isCodeMatch(match);
  return (
    unit === product.unit || INTERCHANGEABLE_UNITS.some((units) => units.includes(unit) && units.includes(product.unit))
  );
}

/** Chooses between the readings of a line with and without its quantity, and names what the buyer has to settle. */
export function resolveLine(line: ParsedLine, getMatch: (description: string) => Match): ListLine {
  const fullMatch = getMatch(line.fullDescription);
  const shortMatch = getMatch(line.quantity?.description ?? line.fullDescription);
  const isSize = line.quantity?.confidence !== 'stated' && fullMatch.kind === 'exact' && !isCodeMatch(shortMatch);
  const [quantity, match] = isSize ? [null, fullMatch] : [line.quantity, shortMatch];

  const qty = quantity?.qty ?? 1;
  const unit = quantity?.unit ?? null;
  const options = listOptions(match, qty);
  const doubts: ListDoubt[] = [];
  if (match.kind !== 'exact' || hasCompetingVariant(match)) doubts.push('product');
  if (!quantity || !isQuantityCertain(quantity, match, fullMatch)) doubts.push('quantity');
  else if (options[0] && !isUnitCertain(unit, options[0], match)) doubts.push('unit');

  return { text: line.text, description: quantity?.description ?? line.fullDescription, qty, unit, doubts, options };
}
