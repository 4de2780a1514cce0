import { normalizeTypedText } from '@dhuri/domain';
import { findUnit, type MeasureUnit } from './measures';

export interface WordToken {
  kind: 'word';
  text: string;
  /** The singular form. */
  term: string;
}

export interface NumberToken {
  kind: 'number';
  /** As written, with its series and unit. */
  text: string;
  value: number;
  unit?: MeasureUnit;
  /** The letters that the number is attached to: "m" in M8, "er" in ER32. */
  series?: string;
  /** The number before the multiplication sign: 100 for the 6 of "100 × 6". */
  previousDimension?: number;
}

export type Token = WordToken | NumberToken;

/** Latin accents, and the Devanagari nukta, which people type or omit freely. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u093C]/g;
const MULTIPLICATION_SIGN = /(?<=\d ?(?:mm|cm|m|inch|in|ft|")?) ?[x×*] ?(?=\.?\d)/g;
const THOUSANDS_SEPARATOR = /(?<=(?<![\d.,])\d{1,2}),(?=\d{3}(?!\d))/g;

const LETTERS = String.raw`[\p{L}\p{M}]`;
const NUMBER = String.raw`(?:[1-9][ -])?\d{1,2}/(?:2|4|8|16|32|64)(?![\d.])|\d{1,15}(?:\.\d{1,6})?|(?<![\p{L}\p{M}\d.])\.\d{1,6}`;
const NUMBER_PATTERN = new RegExp(
  String.raw`(?<sign>× )?(?<series>(?<!${LETTERS})[a-z]{1,4})?(?<number>${NUMBER})`,
  'uy',
);
/** Letters that a digit follows are the series of the next number, as in "2525 M12". */
const UNIT_PATTERN = new RegExp(String.raw`[ -]?(?<spelling>["°]|${LETTERS}+(?![\p{L}\p{M}\d]))`, 'uy');
/** The length bound keeps two joined words within the 255 bytes that PostgreSQL's `metaphone` accepts. */
const WORD_PATTERN = new RegExp(`${LETTERS}{1,30}`, 'uy');
/** Count nouns that are also written before their number, as in "Grit 60". */
const LEADING_NOUNS = new Set(['grit', 'flute', 'ग्रिट']);

export function normalizeText(text: string): string {
  return normalizeTypedText(text)
    .replace(/(?<=\d)(?=[¼½¾⅛⅜⅝⅞])/g, ' ')
    .replace(/[”“″]|['’]{2}/g, '"')
    .replace(/[™®©]|(?<=\p{L})['’]/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ø⌀\s]+/g, ' ')
    .replaceAll('⁄', '/')
    .replaceAll('ँ', 'ं')
    .replaceAll('ॉ', 'ा')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(MULTIPLICATION_SIGN, ' × ');
}

function removePluralSuffix(word: string): string {
  if (word.length <= 3 || /(ss|us|is)$/.test(word)) return word;
  if (/(shel|hal)ves$/.test(word)) return `${word.slice(0, -3)}f`;
  if (/.{2}ies$/.test(word)) return `${word.slice(0, -3)}y`;
  if (/(ch|sh|x|ss)es$/.test(word)) return word.slice(0, -2);
  return word.replace(/s$/, '');
}

export function createWordToken(text: string): WordToken {
  return { kind: 'word', text, term: removePluralSuffix(text) };
}

/** Reads "8.5", "1/2" and "1 1/2". */
function parseNumber(text: string): number {
  return text.split(/[ -]/).reduce((total, part) => {
    const [numerator, denominator = 1] = part.split('/');
    return total + Number(numerator) / Number(denominator);
  }, 0);
}

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Appends the number at `index` with its unit to `tokens`, and returns the length that it read. */
function readNumber(text: string, index: number, tokens: Token[]): number {
  const match = matchAt(NUMBER_PATTERN, text, index);
  if (!match?.groups?.number) return 0;
  const { sign = '', series, number } = match.groups;

  const unitMatch = matchAt(UNIT_PATTERN, text, index + match[0].length);
  const unit = findUnit(removePluralSuffix(unitMatch?.groups?.spelling ?? ''));
  const writtenText = match[0] + (unit ? unitMatch?.[0] : '');
  const token: NumberToken = {
    kind: 'number',
    text: writtenText.slice(sign.length),
    value: parseNumber(number),
    unit,
    series,
  };

  const previousToken = tokens.at(-1);
  if (sign && previousToken?.kind === 'number') token.previousDimension = previousToken.value;
  if (!unit && !series && previousToken?.kind === 'word' && LEADING_NOUNS.has(previousToken.term)) {
    tokens.pop();
    token.unit = findUnit(previousToken.term);
    token.text = `${previousToken.text} ${token.text}`;
  }
  tokens.push(token);
  return writtenText.length;
}

/** In "100 × 6 mm", the last unit applies to every dimension. */
function distributeUnits(tokens: Token[]): void {
  for (let index = tokens.length - 1; index > 0; index--) {
    const [previousToken, token] = [tokens[index - 1], tokens[index]];
    if (token?.kind !== 'number' || previousToken?.kind !== 'number' || token.previousDimension === undefined) continue;
    const isLength = token.unit?.base === 'mm' || token.unit?.base === 'inch';
    if (isLength && !previousToken.series) previousToken.unit ??= token.unit;
  }
}

/** Splits a product's text or a query into words, and numbers that are bound to their units. */
export function tokenize(input: string): Token[] {
  const text = normalizeText(input);
  const tokens: Token[] = [];
  let index = 0;
  while (index < text.length) {
    const numberLength = readNumber(text, index, tokens);
    const word = numberLength === 0 ? matchAt(WORD_PATTERN, text, index)?.[0] : undefined;
    if (word) tokens.push(createWordToken(word));
    index += numberLength || word?.length || String.fromCodePoint(text.codePointAt(index) ?? 0).length;
  }
  distributeUnits(tokens);
  return tokens;
}

export function isWord(token: Token): token is WordToken {
  return token.kind === 'word';
}

/** Returns text that tokenizes to `tokens` again. */
export function formatTokens(tokens: Token[]): string {
  return tokens
    .map((token) => (isWord(token) || token.previousDimension === undefined ? token.text : `× ${token.text}`))
    .join(' ');
}
