/**
 * The terms of `listings.terms`. A word or a bare number is its own term.
 * Every other kind starts with a symbol, so that the prefix of a word never matches it.
 */
import { normalizeText } from './tokenize';

const MAX_CODE_LENGTH = 60;

export function createNumberTerm(value: number): string {
  return String(Number(value.toFixed(4)));
}

export function createMeasureTerm(value: number, baseUnit: string): string {
  return `=${createNumberTerm(value)}${baseUnit}`;
}

export function createDimensionsTerm(first: number, second: number): string {
  return `=${createNumberTerm(first)}x${createNumberTerm(second)}`;
}

/** Returns a part number or SKU without its separators. */
export function normalizeCode(text: string): string {
  const characters =
    normalizeText(text)
      .replaceAll('×', 'x')
      .match(/[\p{L}\p{M}\d]/gu) ?? [];
  return characters.slice(0, MAX_CODE_LENGTH).join('');
}

export function createCodeTerm(code: string): string {
  return `#${code}`;
}

/** Marks what the product is: the noun of its type, or the number of its first spec. Such a match ranks higher. */
export function createKeyTerm(term: string): string {
  return `^${term}`;
}

/** Marks a detail, such as a flute length. Details are searched only when nothing matches without them. */
export function createDetailTerm(term: string): string {
  return `~${term}`;
}
