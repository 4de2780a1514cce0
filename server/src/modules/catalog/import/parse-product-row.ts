import { MAX_LINE_TEXT_LENGTH, MAX_MESSAGE_LENGTH, MAX_QUANTITY, type PriceTier } from '@dhuri/domain';
import type { ProductInput } from '../save-products';
import type { Cell, Column, Header } from './columns';
import {
  createLineParser,
  createParagraphParser,
  createWholeNumberParser,
  InvalidCell,
  parseBoolean,
  parseCategoryId,
  parseCode,
  parseGstRatePct,
  parseHsn,
  parseImageNames,
  parseName,
  parsePricePaise,
  parseSpecs,
  parseUnit,
  readCellText,
  type CellParser,
} from './parse-cells';
import { quoteText, type ImportProblem } from './problems';

type OptionalField = 'partNumber' | 'description' | 'specs' | 'active';

/** An optional field is undefined when the file does not have its column. */
type ImportedProduct = Omit<ProductInput, OptionalField | 'images'> & Partial<Pick<ProductInput, OptionalField>>;

export interface ProductRow {
  rowNumber: number;
  /** Set even when another cell is invalid, so that a duplicate is reported in the same run. */
  sku?: string;
  imageNames?: string[];
  /** False when the file has no tier column. */
  hasTierColumns?: boolean;
  /** Null when `problems` is not empty. */
  product: ImportedProduct | null;
  problems: ImportProblem[];
}

interface RowReader {
  problems: ImportProblem[];
  reportProblem(column: Column, cause: string): void;
  /** Returns undefined after reporting a problem. */
  readRequired<Value>(column: Column, parse: CellParser<Value>): Value | undefined;
  /** Returns `emptyValue` for an empty cell, and undefined for a missing column or after reporting a problem. */
  readOptional<Value, Empty>(column: Column, parse: CellParser<Value>, emptyValue: Empty): Value | Empty | undefined;
}

const MAX_STOCK = 1_000_000_000;
const MAX_WEIGHT_GRAMS = 100_000_000;
const TIER_COLUMNS = [
  ['tier_2_min_qty', 'tier_2_price'],
  ['tier_3_min_qty', 'tier_3_price'],
] as const;

export const parseStock = createWholeNumberParser(0, MAX_STOCK);
const parseWeightGrams = createWholeNumberParser(0, MAX_WEIGHT_GRAMS);
export const parseTierQuantity = createWholeNumberParser(2, MAX_QUANTITY);
const parseProductName = createLineParser(MAX_LINE_TEXT_LENGTH);
const parseDescription = createParagraphParser(MAX_MESSAGE_LENGTH);

function createRowReader(header: Header, cells: Cell[], rowNumber: number): RowReader {
  const problems: ImportProblem[] = [];
  const reportProblem: RowReader['reportProblem'] = (column, cause) => problems.push({ rowNumber, column, cause });

  const readOptional: RowReader['readOptional'] = (column, parse, emptyValue) => {
    const index = header.indexes.get(column);
    if (index === undefined) return undefined;
    const cell = cells[index] ?? '';
    const text = readCellText(cell);
    if (text === '') return emptyValue;

    const value = text instanceof InvalidCell ? text : parse(text);
    if (!(value instanceof InvalidCell)) return value;
    const shownText = cell instanceof Date ? cell.toISOString().slice(0, 10) : cell.trim();
    reportProblem(column, `${quoteText(shownText)} ${value.cause}`);
    return undefined;
  };

  const readRequired: RowReader['readRequired'] = (column, parse) => {
    const value = readOptional(column, parse, null);
    if (value === null) reportProblem(column, 'is empty');
    return value ?? undefined;
  };

  return { problems, reportProblem, readRequired, readOptional };
}

function readPriceTiers(row: RowReader, header: Header): PriceTier[] | undefined {
  const unitPaise = row.readRequired('price', parsePricePaise);
  const tiers = unitPaise === undefined ? [] : [{ minQty: 1, unitPaise }];

  for (const [quantityColumn, priceColumn] of TIER_COLUMNS) {
    const minQty = header.indexes.has(quantityColumn)
      ? row.readOptional(quantityColumn, parseTierQuantity, null)
      : null;
    const tierPaise = header.indexes.has(priceColumn) ? row.readOptional(priceColumn, parsePricePaise, null) : null;
    if (minQty && tierPaise === null) row.reportProblem(priceColumn, `is empty, but ${quantityColumn} is set`);
    if (minQty === null && tierPaise) row.reportProblem(quantityColumn, `is empty, but ${priceColumn} is set`);
    if (!minQty || !tierPaise) continue;

    const previousTier = tiers.at(-1);
    if (previousTier && minQty <= previousTier.minQty)
      row.reportProblem(quantityColumn, `${minQty} is not above the previous tier's ${previousTier.minQty}`);
    if (previousTier && tierPaise > previousTier.unitPaise)
      row.reportProblem(priceColumn, "is higher than the previous tier's price; a tier price is the price of one unit");
    tiers.push({ minQty, unitPaise: tierPaise });
  }
  return unitPaise === undefined ? undefined : tiers;
}

function hasEveryValue<Fields extends object>(
  fields: Fields,
): fields is { [Name in keyof Fields]: Exclude<Fields[Name], undefined> } & Fields {
  return !Object.values(fields).includes(undefined);
}

export function parseProductRow(header: Header, cells: Cell[], rowNumber: number): ProductRow {
  const row = createRowReader(header, cells, rowNumber);
  const requiredFields = {
    sku: row.readRequired('sku', parseCode),
    name: row.readRequired('name', parseProductName),
    brand: row.readRequired('brand', parseName),
    categoryId: row.readRequired('category', parseCategoryId),
    productType: row.readRequired('product_type', parseName),
    hsn: row.readRequired('hsn', parseHsn),
    gstRatePct: row.readRequired('gst_rate_pct', parseGstRatePct),
    unit: row.readRequired('unit', parseUnit),
    priceTiers: readPriceTiers(row, header),
    stock: row.readRequired('stock', parseStock),
    weightGrams: row.readRequired('weight_grams', parseWeightGrams),
    countryOfOrigin: row.readRequired('country_of_origin', parseName),
  };
  const optionalFields = {
    partNumber: row.readOptional('part_number', parseCode, null),
    description: row.readOptional('description', parseDescription, ''),
    specs: row.readOptional('specs', parseSpecs, []),
    active: row.readOptional('active', parseBoolean, undefined),
  };
  const imageNames = row.readOptional('images', parseImageNames, []);

  const isValid = row.problems.length === 0 && hasEveryValue(requiredFields);
  const product = isValid ? { ...requiredFields, ...optionalFields } : null;
  const hasTierColumns = TIER_COLUMNS.flat().some((column) => header.indexes.has(column));
  return { rowNumber, sku: requiredFields.sku, imageNames, hasTierColumns, product, problems: row.problems };
}
