import { allocateByWeight, sumValues } from './money';

export const GST_RATES_PCT = [0, 5, 12, 18, 28] as const;
export const DEFAULT_GST_RATE_PCT = 18;
export const TAX_SPLITS = ['intra', 'inter'] as const;
export const PLACE_OF_SUPPLY_WARNINGS = ['none', 'delivery_state_differs', 'itc_unavailable'] as const;

export type TaxSplit = (typeof TAX_SPLITS)[number];
export type PlaceOfSupplyWarning = (typeof PLACE_OF_SUPPLY_WARNINGS)[number];

export interface TaxableLine {
  qty: number;
  unitPaise: number;
  gstRatePct: number;
}

export interface TaxAmounts {
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
}

export interface LineTax extends TaxAmounts {
  shippingSharePaise: number;
  taxablePaise: number;
}

interface TotalsInput {
  taxSplit: TaxSplit;
  shippingPaise: number;
  lines: readonly TaxableLine[];
}

export interface Totals extends TaxAmounts {
  /** In the order of the input lines. */
  lines: LineTax[];
  subtotalPaise: number;
  taxPaise: number;
  totalPaise: number;
}

export function isGstRate(ratePct: number): boolean {
  return GST_RATES_PCT.some((rate) => rate === ratePct);
}

export function isHsn(text: string): boolean {
  return /^(\d{2}){2,4}$/.test(text);
}

export function getTaxSplit(sellerStateCode: string, deliveryStateCode: string): TaxSplit {
  return sellerStateCode === deliveryStateCode ? 'intra' : 'inter';
}

/** A buyer cannot claim input tax credit for CGST and SGST paid in a state where it is not registered. */
export function getPlaceOfSupplyWarning(supply: {
  buyerStateCode: string;
  deliveryStateCode: string;
  taxSplit: TaxSplit;
}): PlaceOfSupplyWarning {
  if (supply.buyerStateCode === supply.deliveryStateCode) return 'none';
  return supply.taxSplit === 'intra' ? 'itc_unavailable' : 'delivery_state_differs';
}

export function calculateSubtotal(lines: readonly TaxableLine[]): number {
  return sumValues(lines.map((line) => line.qty * line.unitPaise));
}

/** Rounds half up. Each half of an intra-state tax is rounded by itself, because the e-invoice portal rejects unequal halves. */
function calculateTax(taxablePaise: number, gstRatePct: number, taxSplit: TaxSplit): TaxAmounts {
  if (taxSplit === 'inter') {
    return { cgstPaise: 0, sgstPaise: 0, igstPaise: Math.floor((taxablePaise * gstRatePct + 50) / 100) };
  }
  const halfPaise = Math.floor((taxablePaise * gstRatePct + 100) / 200);
  return { cgstPaise: halfPaise, sgstPaise: halfPaise, igstPaise: 0 };
}

export function sumTaxAmounts(amounts: readonly TaxAmounts[]): TaxAmounts {
  return {
    cgstPaise: sumValues(amounts.map((amount) => amount.cgstPaise)),
    sgstPaise: sumValues(amounts.map((amount) => amount.sgstPaise)),
    igstPaise: sumValues(amounts.map((amount) => amount.igstPaise)),
  };
}

/** Shipping is taxable: each line carries a share of it, by value, at the line's rate. */
export function calculateTotals({ taxSplit, shippingPaise, lines }: TotalsInput): Totals {
  const shippingShares = allocateByWeight(
    shippingPaise,
    lines.map((line) => line.qty * line.unitPaise),
  );
  const lineTaxes = lines.map((line, index) => {
    const shippingSharePaise = shippingShares[index] ?? 0;
    const taxablePaise = line.qty * line.unitPaise + shippingSharePaise;
    return { shippingSharePaise, taxablePaise, ...calculateTax(taxablePaise, line.gstRatePct, taxSplit) };
  });

  const subtotalPaise = calculateSubtotal(lines);
  const taxAmounts = sumTaxAmounts(lineTaxes);
  const taxPaise = taxAmounts.cgstPaise + taxAmounts.sgstPaise + taxAmounts.igstPaise;
  return {
    lines: lineTaxes,
    subtotalPaise,
    ...taxAmounts,
    taxPaise,
    totalPaise: subtotalPaise + shippingPaise + taxPaise,
  };
}
