const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DEVANAGARI_DIGITS = /[\u0966-\u096F]/g;
const DEVANAGARI_ZERO_CODE_POINT = 0x0966;

/** Removes the invisible characters that pasted text carries, and converts Devanagari digits to ASCII. */
export function normalizeTypedText(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DEVANAGARI_DIGITS, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE_POINT))
    .trim();
}

/** Normalises a typed identifier, in which whitespace and hyphens carry no meaning. */
export function removeSeparators(input: string): string {
  return normalizeTypedText(input).replace(/[\s\u2010-\u2015-]/g, '');
}
