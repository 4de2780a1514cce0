import { removeSeparators } from './text';

/** Parses a pin code: 6 digits that do not start with 0. Returns null for any other text. */
export function parsePincode(input: string): string | null {
  const pincode = removeSeparators(input);
  return /^[1-9]\d{5}$/.test(pincode) ? pincode : null;
}
