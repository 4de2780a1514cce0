import { createFileError, quoteText } from './problems';

/** A date is kept apart from text, because it means that the spreadsheet program changed what was typed. */
export type Cell = string | Date;

const REQUIRED_COLUMNS = [
  'sku',
  'name',
  'brand',
  'category',
  'product_type',
  'hsn',
  'gst_rate_pct',
  'unit',
  'price',
  'stock',
  'weight_grams',
  'country_of_origin',
] as const;

const OPTIONAL_COLUMNS = [
  'part_number',
  'description',
  'specs',
  'tier_2_min_qty',
  'tier_2_price',
  'tier_3_min_qty',
  'tier_3_price',
  'images',
  'active',
] as const;

export type Column = (typeof REQUIRED_COLUMNS)[number] | (typeof OPTIONAL_COLUMNS)[number];

const COLUMN_ALIASES: Partial<Record<Column, string[]>> = {
  sku: ['SKU code'],
  name: ['Product name', 'Item name'],
  hsn: ['HSN code', 'HSN/SAC'],
  gst_rate_pct: ['GST', 'GST rate'],
  unit: ['UOM'],
  price: ['Price (INR)', 'Price (Rs)', 'Unit price'],
  weight_grams: ['Weight (g)'],
  part_number: ['Part no'],
  specs: ['Specifications'],
  active: ['Is active'],
};

export const MAX_HEADER_ROW_NUMBER = 50;
const MIN_HEADER_COLUMN_COUNT = 3;

export interface Header {
  indexes: Map<Column, number>;
  cellCount: number;
  /** Headings that are not part of the format, such as a seller's own remarks. */
  ignoredColumns: string[];
}

/** Drops case, spaces and punctuation, so that `Product Type` equals `product_type`. */
function createLookupKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns a function that finds the name for any of its spellings. */
export function createNameLookup<Name extends string>(
  names: readonly Name[],
  aliases: Partial<Record<Name, string[]>>,
): (text: string) => Name | undefined {
  const namesByKey = new Map(
    names.flatMap((name) => [name, ...(aliases[name] ?? [])].map((spelling) => [createLookupKey(spelling), name])),
  );
  return (text) => namesByKey.get(createLookupKey(text));
}

export const findColumn = createNameLookup<Column>([...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS], COLUMN_ALIASES);

export function isHeaderRow(cells: Cell[]): boolean {
  return cells.filter((cell) => findColumn(String(cell))).length >= MIN_HEADER_COLUMN_COUNT;
}

export function createMissingHeaderError(): Error {
  return createFileError(
    `No header in the first ${MAX_HEADER_ROW_NUMBER} rows. Expected the columns ${REQUIRED_COLUMNS.join(', ')}`,
  );
}

export function parseHeader(cells: Cell[], rowNumber: number): Header {
  const headings = cells.map((cell) => String(cell).trim());
  const indexes = new Map<Column, number>();
  const ignoredColumns: string[] = [];
  const causes: string[] = [];

  for (const [index, heading] of headings.entries()) {
    const column = findColumn(heading);
    if (column && indexes.has(column)) causes.push(`has the column ${column} twice`);
    else if (column) indexes.set(column, index);
    // Ignoring a price column would sell at a price that the seller did not set.
    else if (/^tier/i.test(heading)) causes.push(`has ${quoteText(heading)}, which is not a tier_2 or tier_3 column`);
    else if (heading) ignoredColumns.push(heading);
  }

  const missingColumns = REQUIRED_COLUMNS.filter((column) => !indexes.has(column));
  if (missingColumns.length > 0) causes.push(`lacks the columns ${missingColumns.join(', ')}`);
  if (causes.length > 0) throw createFileError(`The header in row ${rowNumber} ${causes.join(', and ')}`);
  return { indexes, cellCount: cells.length, ignoredColumns };
}
