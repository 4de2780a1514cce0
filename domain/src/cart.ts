import { getPlaceOfSupplyWarning, getTaxSplit, sumTaxAmounts } from './gst';
import type { PlaceOfSupplyWarning, TaxAmounts, TaxSplit } from './gst';
import type { IsoDate } from './dates';
import { sumValues } from './money';
import { priceSellerGroup } from './seller-group';
import type { ShippingRule } from './shipping';
import { getTierUnitPaise, type PriceTier } from './tiers';

export const CART_LINE_ISSUES = ['unavailable', 'insufficient_stock', 'quote_expired', 'quote_ordered'] as const;
export type CartLineIssue = (typeof CART_LINE_ISSUES)[number];

interface UnpricedCartLine {
  qty: number;
  gstRatePct: number;
  priceTiers: PriceTier[];
  /** Null for a quoted line. */
  stock: number | null;
  quote: { leadDays: number } | null;
  issue: CartLineIssue | null;
}

interface UnpricedCartGroup<Seller, Line> {
  seller: Seller;
  /** Null when the seller does not deliver to the address. */
  shippingRule: ShippingRule | null;
  lines: Line[];
}

interface OrderTotals extends TaxAmounts {
  subtotalPaise: number;
  shippingPaise: number;
  taxPaise: number;
  totalPaise: number;
}

interface PricedCartGroup<Seller, Line> extends UnpricedCartGroup<Seller, Line & { unitPaise: number }>, OrderTotals {
  taxSplit: TaxSplit;
  /** Null when no line of the group can be ordered. */
  eta: IsoDate | null;
  /** The further subtotal that makes shipping free. Null when it is free already, or never is. */
  freeShippingGapPaise: number | null;
}

export interface PricedCart<Seller, Line> extends OrderTotals {
  groups: PricedCartGroup<Seller, Line>[];
  placeOfSupplyWarning: PlaceOfSupplyWarning;
  /** CGST and SGST that the buyer cannot claim as input tax credit. */
  nonCreditableTaxPaise: number;
}

interface Supply {
  buyerStateCode: string;
  deliveryStateCode: string;
  now: Date;
}

export function sumOrderTotals(parts: readonly OrderTotals[]): OrderTotals {
  return {
    subtotalPaise: sumValues(parts.map((part) => part.subtotalPaise)),
    shippingPaise: sumValues(parts.map((part) => part.shippingPaise)),
    ...sumTaxAmounts(parts),
    taxPaise: sumValues(parts.map((part) => part.taxPaise)),
    totalPaise: sumValues(parts.map((part) => part.totalPaise)),
  };
}

/** Returns the lines that count towards the totals and that checkout orders. The others stay in the cart. */
export function listOrderableLines<Line extends UnpricedCartLine>(group: UnpricedCartGroup<unknown, Line>): Line[] {
  return group.shippingRule ? group.lines.filter((line) => line.issue === null) : [];
}

/** Evaluates `insufficient_stock` again, since `qty` may have changed. Any other issue stands. */
function getLineIssue({ issue, stock, qty }: UnpricedCartLine): CartLineIssue | null {
  if (issue !== null && issue !== 'insufficient_stock') return issue;
  return stock !== null && qty > stock ? 'insufficient_stock' : null;
}

function priceCartGroup<Seller extends { stateCode: string }, Line extends UnpricedCartLine>(
  { seller, shippingRule, lines: unpricedLines }: UnpricedCartGroup<Seller, Line>,
  { deliveryStateCode, now }: Supply,
): PricedCartGroup<Seller, Line> {
  const lines = unpricedLines.map((line) => ({
    ...line,
    unitPaise: getTierUnitPaise(line.priceTiers, line.qty),
    issue: getLineIssue(line),
  }));
  const group = { seller, shippingRule, lines, taxSplit: getTaxSplit(seller.stateCode, deliveryStateCode) };
  const orderableLines = listOrderableLines(group);
  if (!shippingRule || orderableLines.length === 0) {
    return { ...group, ...sumOrderTotals([]), eta: null, freeShippingGapPaise: null };
  }

  const price = priceSellerGroup({
    sellerStateCode: seller.stateCode,
    deliveryStateCode,
    shippingRule,
    lines: orderableLines,
    leadDays: Math.max(...orderableLines.map((line) => line.quote?.leadDays ?? 0)),
    now,
  });
  const { freeAbovePaise } = shippingRule;
  const freeShippingGapPaise =
    price.shippingPaise > 0 && freeAbovePaise !== null ? freeAbovePaise - price.subtotalPaise : null;
  return { ...group, ...price, lines, freeShippingGapPaise };
}

/** Prices a cart on the server, and in the app while edits are not yet synced. Other fields of a line are kept. */
export function priceCart<Seller extends { stateCode: string }, Line extends UnpricedCartLine>(
  unpricedGroups: readonly UnpricedCartGroup<Seller, Line>[],
  supply: Supply,
): PricedCart<Seller, Line> {
  const groups = unpricedGroups.map((group) => priceCartGroup(group, supply));
  const totals = sumOrderTotals(groups);
  const intraStateTaxPaise = totals.cgstPaise + totals.sgstPaise;
  const warning = getPlaceOfSupplyWarning({ ...supply, taxSplit: intraStateTaxPaise > 0 ? 'intra' : 'inter' });
  return {
    groups,
    ...totals,
    placeOfSupplyWarning: warning,
    nonCreditableTaxPaise: warning === 'itc_unavailable' ? intraStateTaxPaise : 0,
  };
}

interface CartExpectation {
  expectedLines: { id: string; qty: number; unitPaise: number }[];
  expectedShippingPaise: number;
  expectedTaxPaise: number;
  expectedTotalPaise: number;
}

/** Returns what the buyer has seen of `cart`, which checkout compares with the server's prices. */
export function getCartExpectation(cart: PricedCart<unknown, UnpricedCartLine & { id: string }>): CartExpectation {
  return {
    expectedLines: cart.groups.flatMap(listOrderableLines).map(({ id, qty, unitPaise }) => ({ id, qty, unitPaise })),
    expectedShippingPaise: cart.shippingPaise,
    expectedTaxPaise: cart.taxPaise,
    expectedTotalPaise: cart.totalPaise,
  };
}
