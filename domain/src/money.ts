import { normalizeTypedText } from './text';

const CURRENCY_PREFIX = /^(₹|rs\.?|inr)\s*/i;
const WHOLE_AMOUNT_SUFFIX = /\s*\/[-=]$/;
/** Plain digits, Indian grouping (1,25,000) or international grouping (125,000). A decimal comma matches none. */
const WHOLE_NUMBER = /^(\d+|[1-9]\d?(,\d{2})*,\d{3}|[1-9]\d{0,2}(,\d{3})+)$/;

/** Parses a non-negative integer with optional digit grouping. Returns null for any other text. */
export function parseWholeNumber(input: string): number | null {
  const text = normalizeTypedText(input);
  if (!WHOLE_NUMBER.test(text)) return null;
  const value = Number(text.replaceAll(',', ''));
  return Number.isSafeInteger(value) ? value : null;
}

/** Parses a typed rupee amount into paise without a floating-point step. Returns null when `input` is not an amount. */
export function parseRupees(input: string): number | null {
  const text = normalizeTypedText(input).replace(CURRENCY_PREFIX, '').replace(WHOLE_AMOUNT_SUFFIX, '');
  const match = /^([\d,]*)(?:\.(\d{0,2}))?$/.exec(text);
  if (!match || !/\d/.test(text)) return null;

  const rupees = parseWholeNumber(match[1] || '0');
  if (rupees === null) return null;
  const paise = rupees * 100 + Number((match[2] ?? '').padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** Formats a non-negative integer with Indian digit grouping: 1,23,456. */
export function formatWholeNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Formats with both decimals, for columns of amounts: ₹4,500.00. */
export function formatRupeesExact(paise: number): string {
  const sign = paise < 0 ? '−' : '';
  const magnitude = Math.abs(paise);
  return `${sign}₹${formatWholeNumber(Math.floor(magnitude / 100))}.${String(magnitude % 100).padStart(2, '0')}`;
}

/** Formats without decimals when the amount is whole rupees: ₹4,500 and ₹4,500.50. */
export function formatRupees(paise: number): string {
  return formatRupeesExact(paise).replace(/\.00$/, '');
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Splits `amountPaise` in proportion to `weights` by largest remainder, with ties to the later index.
 * Uses BigInt because amount × weight can exceed 2^53.
 */
export function allocateByWeight(amountPaise: number, weights: readonly number[]): number[] {
  const effectiveWeights = sumValues(weights) === 0 ? weights.map(() => 1) : weights;
  const totalWeight = BigInt(sumValues(effectiveWeights));
  const shares = effectiveWeights.map((weight, index) => {
    const product = BigInt(amountPaise) * BigInt(weight);
    return { index, paise: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });

  const unallocatedPaise = amountPaise - sumValues(shares.map((share) => share.paise));
  const byRemainder = [...shares].sort((left, right) => right.remainder - left.remainder || right.index - left.index);
  for (const share of byRemainder.slice(0, unallocatedPaise)) share.paise += 1;
  return shares.map((share) => share.paise);
}
