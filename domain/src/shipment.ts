export const MAX_AWB_LENGTH = 40;
/** ₹50,000. */
export const E_WAY_BILL_THRESHOLD_PAISE = 5_000_000;

/** `totalPaise` is the consignment value, which includes GST. */
export function needsEWayBill(totalPaise: number): boolean {
  return totalPaise > E_WAY_BILL_THRESHOLD_PAISE;
}
