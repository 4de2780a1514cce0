import type { IsoDate } from './dates';
import { calculateSubtotal, calculateTotals, getTaxSplit, type TaxableLine, type TaxSplit, type Totals } from './gst';
import { calculateEta, calculateShippingFee, type ShippingRule } from './shipping';

interface SellerGroupInput {
  sellerStateCode: string;
  deliveryStateCode: string;
  shippingRule: ShippingRule;
  lines: readonly TaxableLine[];
  /** The longest lead time among the group's quoted lines. */
  leadDays?: number;
  now: Date;
}

export interface SellerGroupPrice extends Totals {
  taxSplit: TaxSplit;
  shippingPaise: number;
  eta: IsoDate;
}

/** Prices one seller's lines. Product detail, cart, checkout, the quote form and the quote comparison all call this. */
export function priceSellerGroup(input: SellerGroupInput): SellerGroupPrice {
  const taxSplit = getTaxSplit(input.sellerStateCode, input.deliveryStateCode);
  const shippingPaise = calculateShippingFee(input.shippingRule, calculateSubtotal(input.lines));
  return {
    ...calculateTotals({ taxSplit, shippingPaise, lines: input.lines }),
    taxSplit,
    shippingPaise,
    eta: calculateEta(input.shippingRule, input.now, input.leadDays),
  };
}
