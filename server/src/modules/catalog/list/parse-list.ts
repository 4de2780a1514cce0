import {
  LIST_CELL_SEPARATOR,
  MAX_LINE_TEXT_LENGTH,
  normalizeTypedText,
  QUANTITY_HEADING,
  type PastedList,
} from '@dhuri/domain';
import { tokenize } from '../search/tokenize';
import { findQuantity, trimPunctuation, type QuantityReading } from './find-quantity';

interface LineContent {
  /** The line without its serial number and price, for when the number in `quantity` turns out to be a size. */
  fullDescription: string;
  quantity: QuantityReading | null;
}

export interface ParsedLine extends LineContent {
  /** As the buyer wrote it. */
  text: string;
}

const LIST_MARKER = /^(?:[^\p{L}\d(.]+|\.(?!\d))?(?:\(?(?:\d{1,3}|[a-z])(?:\.?\)|\]|\.(?!\d))\s*)?/iu;
const LEADING_NUMBER = /^(\d{1,3})[\s|;:,-]+/;
const PRICE =
  /(?:@\s*(?:₹|rs\.?)?|₹|(?<!\p{L})(?:rs\.?|rate|inr)[\s:]*)\s*[\d,]+(?:\.\d+)?(?:\/-)?|(?<![\d,])[\d,]+\/-/giu;
const COURTESY_WORDS =
  /^(?:(?:please|pls|kindly|send|need|also|and)\s+)+|(?:[\s,]+(?:please|pls|urgent|each|chahiye|bhejo|चाहिए))+$/gi;
const NUMERIC_CELL = /^[\d,]+(?:\.\d+)?$/;
const UNIT_HEADING = /^(?:units?|uom)$/i;
const IGNORED_HEADING =
  /^(?:#|no\.?|s[rl]?\.? ?(?:no|n)?\.?|serial.*|.*(?:rate|price|amount|total|value|hsn|gst|date|remarks?|notes?).*)$/i;

/** The quantity patterns take quadratic time on some text, so everything that reaches them is cut to a line's length. */
function truncateText(text: string): string {
  return [...normalizeTypedText(text).replace(/\s+/g, ' ')].slice(0, MAX_LINE_TEXT_LENGTH).join('');
}

function splitCells(line: string): string[] {
  return line.split(LIST_CELL_SEPARATOR).map((cell) => truncateText(cell).replace(/^"(.*)"$/, '$1'));
}

function cleanText(text: string): string {
  return trimPunctuation(
    truncateText(text).replace(LIST_MARKER, '').replace(PRICE, '').trim().replace(COURTESY_WORDS, ''),
  );
}

function parseText(text: string): LineContent {
  const fullDescription = cleanText(text);
  return { fullDescription, quantity: findQuantity(fullDescription) };
}

function parseRowWithHeadings(cells: string[], headings: string[]): LineContent {
  const getCell = (heading: RegExp): string => cells[headings.findIndex((text) => heading.test(text))] ?? '';
  const descriptionCells = cells.filter(
    (_cell, index) =>
      ![QUANTITY_HEADING, UNIT_HEADING, IGNORED_HEADING].some((heading) => heading.test(headings[index] ?? '')),
  );
  const description = cleanText(descriptionCells.join(' '));
  const quantity = findQuantity(`item qty ${getCell(QUANTITY_HEADING)} ${getCell(UNIT_HEADING)}`.trim());
  // Anything left beside the number, such as "kg" or a second number, makes the cell unclear.
  const confidence = quantity?.description === 'item' ? 'stated' : 'possible';
  return { fullDescription: description, quantity: quantity && { ...quantity, description, confidence } };
}

/** Numeric cells after the quantity are prices. Without a unit, one of several numeric cells is only a guess. */
function parseRow(cells: string[]): LineContent {
  const numericCells = cells.filter((cell) => NUMERIC_CELL.test(cell));
  const text = cells.filter((cell) => !NUMERIC_CELL.test(cell)).join(' ');
  const lastTextIndex = cells.findLastIndex((cell) => !NUMERIC_CELL.test(cell));

  const withUnit = parseText(cells.slice(0, lastTextIndex + 1).join(' '));
  if (numericCells.length === 0 || (withUnit.quantity?.unit && withUnit.quantity.confidence === 'stated'))
    return withUnit;
  if (numericCells.length === 1) return parseText(`${text} - ${numericCells[0]}`);

  // A description without a number has its size in the first numeric cell.
  const sizeCount = /\d/.test(text) ? 0 : 1;
  const { fullDescription, quantity } = parseText(
    `${text} ${numericCells.slice(0, sizeCount).join('')} - ${numericCells[sizeCount]}`,
  );
  return { fullDescription, quantity: quantity && { ...quantity, confidence: 'possible' } };
}

function parseLine(line: string): LineContent {
  const cells = splitCells(line).filter((cell) => cell !== '');
  return cells.length > 1 ? parseRow(cells) : parseText(line);
}

function getLeadingNumber(line: string | undefined): number {
  return Number(LEADING_NUMBER.exec(normalizeTypedText(line ?? ''))?.[1]);
}

/** A leading number that counts up with its neighbours is a serial number, or by chance a quantity. */
function parseNumberedLine(line: string): LineContent {
  const [firstToken] = tokenize(line);
  if (firstToken?.kind === 'number' && firstToken.unit) return parseLine(line);

  const withoutSerial = parseLine(normalizeTypedText(line).replace(LEADING_NUMBER, ''));
  if (withoutSerial.quantity && withoutSerial.quantity.confidence !== 'possible') return withoutSerial;

  const { quantity } = parseLine(line);
  if (quantity?.unit) return parseLine(line);
  const fallback = quantity && { ...quantity, confidence: 'possible' as const };
  return { ...withoutSerial, quantity: withoutSerial.quantity ?? fallback };
}

export function parseList({ headings, lines }: PastedList): ParsedLine[] {
  return lines.map((line, index) => {
    const text = line.replace(/\s+/g, ' ').trim();
    const cells = splitCells(line);
    if (headings.length > 1 && cells.length > 1) return { text, ...parseRowWithHeadings(cells, headings) };

    const number = getLeadingNumber(line);
    const isSerial =
      getLeadingNumber(lines[index - 1]) === number - 1 ||
      getLeadingNumber(lines[index + 1]) === number + 1 ||
      (number === 1 && index === 0 && cells.length > 2);
    return { text, ...(isSerial ? parseNumberedLine(line) : parseLine(line)) };
  });
}
