import {
  CATEGORY_IDS,
  formatRupees,
  formatWholeNumber,
  GST_RATES_PCT,
  isHsn,
  MAX_LINE_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TOTAL_PAISE,
  normalizeTypedText,
  parseRupees,
  parseWholeNumber,
  UNITS,
  type CategoryId,
  type Unit,
} from '@dhuri/domain';
import type { ProductSpec } from '../../../db/schema/catalog';
import { createNameLookup, type Cell } from './columns';
import { quoteText } from './problems';

/** What a parser returns for a cell that it rejects. `cause` continues a sentence that starts with the cell's text. */
export class InvalidCell {
  constructor(readonly cause: string) {}
}

export type CellParser<Value> = (text: string) => Value | InvalidCell;

const MAX_SPEC_COUNT = 50;
const MAX_IMAGE_COUNT = 10;
const LIST_SEPARATOR = /[;\n]/;
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|NAME\?)$/;
/** The control characters that are not whitespace, and the mark that an earlier conversion left for a lost character. */
const DAMAGED_CHARACTER = /[^\P{Cc}\s]|[\p{Surrogate}\uFFFD]/u;
/** Exports write `="0123"` to keep a spreadsheet from reading a code as a number. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const SCIENTIFIC_NOTATION = /^(\d)(?:\.(\d+))?E\+(\d+)$/i;
const DIGITS_LOST = new InvalidCell('is in scientific notation, which drops digits; format the column as text');

/** Returns the cell's trimmed text, with every line break as `\n`. */
export function readCellText(cell: Cell): string | InvalidCell {
  if (cell instanceof Date) return new InvalidCell('is a date; format the column as text and type the value again');

  const text = cell.trim().replace(TEXT_FORMULA, '$1').replace(/\r\n?/g, '\n').normalize();
  if (FORMULA_ERROR.test(text)) return new InvalidCell('is the error of a formula');
  if (DAMAGED_CHARACTER.test(text)) return new InvalidCell('contains a control character or a damaged character');
  return text;
}

export function createParagraphParser(maxLength: number): CellParser<string> {
  return (text) =>
    text.length > maxLength ? new InvalidCell(`has ${text.length} characters; the limit is ${maxLength}`) : text;
}

/** A line of text. Wrapped lines and repeated spaces become one space. */
export function createLineParser(maxLength: number): CellParser<string> {
  const parseParagraph = createParagraphParser(maxLength);
  return (text) => parseParagraph(text.replace(/\s+/g, ' '));
}

export const parseName = createLineParser(MAX_NAME_LENGTH);

/** A spreadsheet writes a long code as 8.2077E+07. The code is recoverable only when no digit was rounded away. */
function restoreDigits(text: string): string | InvalidCell {
  const [, firstDigit, otherDigits = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (!firstDigit) return text;
  return otherDigits.length === Number(exponent) ? firstDigit + otherDigits : DIGITS_LOST;
}

/** A SKU or a part number. */
export function parseCode(text: string): string | InvalidCell {
  const code = restoreDigits(normalizeTypedText(text));
  if (code === '') return new InvalidCell('has only invisible characters');
  return code instanceof InvalidCell ? code : parseName(code);
}

export function createWholeNumberParser(min: number, max: number): CellParser<number> {
  return (text) => {
    // Three zeros are not removed, because 1.000 can mean one thousand.
    const value = parseWholeNumber(text.replace(/\.00?$/, ''));
    if (value !== null && value >= min && value <= max) return value;
    return new InvalidCell(`is not a whole number from ${min} to ${formatWholeNumber(max)}`);
  };
}

export function parsePricePaise(text: string): number | InvalidCell {
  const paise = parseRupees(text);
  if (paise === null)
    return new InvalidCell('is not an amount in rupees with at most 2 digits after a decimal point, such as 1,250.50');
  if (paise === 0 || paise > MAX_TOTAL_PAISE)
    return new InvalidCell(`is not a price from ₹0.01 to ${formatRupees(MAX_TOTAL_PAISE)}`);
  return paise;
}

/** A cell that shows 18% holds 0.18. No rate is below 1%, so a fraction has only that meaning. */
export function parseGstRatePct(text: string): number | InvalidCell {
  const [, digits, percentSign] = /^(\d*\.?\d+)\s*(%?)$/.exec(normalizeTypedText(text)) ?? [];
  const value = Number(digits);
  const ratePct = GST_RATES_PCT.find((rate) => rate === value || (!percentSign && rate / 100 === value));
  return ratePct ?? new InvalidCell(`is not one of the GST rates ${GST_RATES_PCT.join(', ')}`);
}

export function parseHsn(text: string): string | InvalidCell {
  const typedText = restoreDigits(normalizeTypedText(text));
  if (typedText instanceof InvalidCell) return typedText;
  if (/^(\d{4}|\d{6})\.00$/.test(typedText))
    return new InvalidCell('can be read with or without its last two zeros; write the digits only');

  const numberText = typedText.replace(/\.0$|(?<=[\d,]{8})\.00$/, '');
  const hsn = numberText.replace(/^'|[\s,.-]/g, '');
  if (isHsn(hsn)) return hsn;
  if (/^\d+$/.test(hsn) && isHsn(`0${hsn}`))
    return new InvalidCell(`has ${hsn.length} digits, not 4, 6 or 8; a column of numbers drops a leading zero`);
  return new InvalidCell('is not an HSN code of 4, 6 or 8 digits');
}

function createChoiceParser<Name extends string>(
  names: readonly Name[],
  aliases: Partial<Record<Name, string[]>>,
): CellParser<Name> {
  const findName = createNameLookup(names, aliases);
  return (text) => findName(text) ?? new InvalidCell(`is not one of ${names.join(', ')}`);
}

export const parseCategoryId = createChoiceParser<CategoryId>(CATEGORY_IDS, {
  'power-hand-tools': ['Power and hand tools'],
  safety: ['Safety gear'],
  'abrasives-adhesives': ['Abrasives & tapes'],
});

export const parseUnit = createChoiceParser<Unit>(UNITS, {
  piece: ['pieces', 'pc', 'pcs', 'no', 'nos', 'each'],
  box: ['boxes'],
  pack: ['packs', 'packet', 'pkt'],
  set: ['sets'],
  pair: ['pairs', 'prs'],
  roll: ['rolls'],
  can: ['cans'],
  unit: ['units'],
  kg: ['kgs', 'kilogram'],
  litre: ['litres', 'liter', 'ltr'],
  metre: ['metres', 'meter', 'mtr'],
});

const parseYesOrNo = createChoiceParser(['yes', 'no'], {
  yes: ['y', 'true', '1', 'active'],
  no: ['n', 'false', '0', 'inactive'],
});

export function parseBoolean(text: string): boolean | InvalidCell {
  const answer = parseYesOrNo(text);
  return answer instanceof InvalidCell ? answer : answer === 'yes';
}

function splitList(text: string): string[] {
  return text
    .split(LIST_SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** `Diameter: 6 mm; Dilution: 1:50`. The first colon of an entry ends its name. */
export function parseSpecs(text: string): ProductSpec[] | InvalidCell {
  const entries = splitList(text);
  if (entries.length > MAX_SPEC_COUNT) return new InvalidCell(`has more than ${MAX_SPEC_COUNT} entries`);

  const specs: ProductSpec[] = [];
  for (const entry of entries) {
    const [, name, value] = /^([^:]*[^:\s]) ?: ?(.+)$/.exec(entry.replace(/\s+/g, ' ')) ?? [];
    if (!name || !value) return new InvalidCell(`has the entry ${quoteText(entry)}; expected "Name: value"`);
    if (entry.length > MAX_LINE_TEXT_LENGTH)
      return new InvalidCell(`has an entry longer than ${MAX_LINE_TEXT_LENGTH} characters`);
    if (specs.some((spec) => spec.name === name)) return new InvalidCell(`has ${quoteText(name)} twice`);
    specs.push({ name, value });
  }
  return specs;
}

export function parseImageNames(text: string): string[] | InvalidCell {
  const names = splitList(text);
  return names.length > MAX_IMAGE_COUNT ? new InvalidCell(`has more than ${MAX_IMAGE_COUNT} images`) : names;
}
