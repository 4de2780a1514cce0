import { isStateCode } from './states';
import { removeSeparators } from './text';

type GstinErrorReason = 'length' | 'format' | 'state_code' | 'check_character';
type GstinResult = { ok: true; gstin: string; stateCode: string } | { ok: false; reason: GstinErrorReason };

const GSTIN_LENGTH = 15;
const GSTIN_FORMAT = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;
const LABEL_PREFIX = /^GST(IN)?(\/UIN)?(NO\.?|NUMBER)?:?/;
const RADIX = 36;

/** Calculates the Luhn mod 36 check character of the first 14 characters of a GSTIN. */
export function calculateGstinCheckCharacter(body: string): string {
  let sum = 0;
  for (const [index, character] of [...body].entries()) {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / RADIX) + (product % RADIX);
  }
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export function getGstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}

/** Normalises a typed or pasted GSTIN and validates its format, state code and check character. */
export function parseGstin(input: string): GstinResult {
  const gstin = removeSeparators(input).toUpperCase().replace(LABEL_PREFIX, '');
  if (gstin.length !== GSTIN_LENGTH) return { ok: false, reason: 'length' };
  if (!GSTIN_FORMAT.test(gstin)) return { ok: false, reason: 'format' };

  const stateCode = getGstinStateCode(gstin);
  if (!isStateCode(stateCode)) return { ok: false, reason: 'state_code' };
  if (!gstin.endsWith(calculateGstinCheckCharacter(gstin.slice(0, -1))))
    return { ok: false, reason: 'check_character' };
  return { ok: true, gstin, stateCode };
}
