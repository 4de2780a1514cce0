import { formatPhone, IST_OFFSET_MS } from '@dhuri/domain';
import Table from 'cli-table3';

type CellValue = string | number | null | undefined;

/** Every control character but the line feed, and the characters that reorder text. */
const CONTROL_CHARACTER = /[^\P{Cc}\n]|[\u202A-\u202E\u2066-\u2069]/gu;
const DECIMAL_NUMBER = /^−?₹?[\d,]+\.\d+$/;
const MAX_CELL_LENGTH = 60;
const BORDER_PARTS = ['top', 'top-mid', 'top-left', 'top-right', 'bottom', 'bottom-mid', 'bottom-left', 'bottom-right'];
const ROW_PARTS = ['left', 'left-mid', 'mid', 'mid-mid', 'right', 'right-mid'];
const BORDERLESS: Table.TableConstructorOptions = {
  chars: { ...Object.fromEntries([...BORDER_PARTS, ...ROW_PARTS].map((part) => [part, ''])), middle: '  ' },
  style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
};

/** Keeps users' text from driving the terminal. The notation is JSON's, so escaped JSON parses to the same value. */
export function escapeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** One line, so that users' text cannot imitate another row. */
function formatCell(value: CellValue): string {
  return escapeControlCharacters(String(value ?? '-').replace(/\s+/g, ' '));
}

function renderRows(rows: Table.HorizontalTableRow[]): string {
  const table = new Table(BORDERLESS);
  for (const row of rows) table.push(row);
  return table.toString().replace(/ +$/gm, '');
}

/** `columns` maps each heading to the function that reads its cell. Numbers and amounts are aligned to the right. */
export function formatTable<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => CellValue>,
  emptyText: string,
): string {
  if (rows.length === 0) return emptyText;

  const values = rows.map((row) => Object.values(columns).map((getValue) => getValue(row)));
  const alignments = Object.keys(columns).map((_, index) =>
    values.some((row) => typeof row[index] === 'number' || DECIMAL_NUMBER.test(String(row[index]))) ? 'right' : 'left',
  );
  const headings = Object.keys(columns).map((heading) => heading.toUpperCase());
  return renderRows(
    [headings, ...values].map((row) =>
      row.map((value, index) => ({ content: formatCell(value), hAlign: alignments[index] })),
    ),
  );
}

/** A label and its value on each line. A field without a value is left out. */
export function formatFields(fields: Record<string, CellValue>): string {
  const entries = Object.entries(fields).filter(([, value]) => value !== null && value !== undefined);
  return renderRows(entries.map(([label, value]) => [label, formatCell(value)]));
}

export function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_CELL_LENGTH ? `${characters.slice(0, MAX_CELL_LENGTH - 1).join('')}…` : text;
}

/** 2027-01-10 11:30, in IST. */
export function formatTime(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + IST_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}

export function formatOptionalPhone(phone: string | null | undefined): string | null {
  return phone ? formatPhone(phone) : null;
}

/** Marks every line of a user's message, so that none of them can pass for the command's own output. */
export function formatQuotation(text: string): string {
  return text.replace(/\r\n/g, '\n').replace(/^/gm, '> ');
}
