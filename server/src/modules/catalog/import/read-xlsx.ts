import readExcelFile, { type Sheet } from 'read-excel-file/node';
import { createMissingHeaderError, isHeaderRow, MAX_HEADER_ROW_NUMBER, type Cell } from './columns';
import { createFileError, quoteText } from './problems';
import type { SheetReader, SheetRow } from './sheet';

const CHUNK_ROW_COUNT = 500;
/** Excel shows 15 digits. Those after them are the noise of binary arithmetic, as in 1250.5000000000002. */
const SIGNIFICANT_DIGITS = 15;

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return value;
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  return String(value ?? '');
}

function convertRows(rows: unknown[][]): SheetRow[] {
  return rows.map((values) => ({ cells: values.map(convertCell) }));
}

function hasHeader({ data }: Sheet): boolean {
  return convertRows(data.slice(0, MAX_HEADER_ROW_NUMBER)).some((row) => isHeaderRow(row.cells));
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet {
  const catalogSheets = sheets.filter(hasHeader);
  if (catalogSheets.length === 0) throw createMissingHeaderError();

  const [sheet, otherSheet] = catalogSheets.filter(({ sheet }) => sheetName === undefined || sheet === sheetName);
  if (sheet && !otherSheet) return sheet;
  const names = catalogSheets.map(({ sheet }) => quoteText(sheet)).join(', ');
  throw createFileError(`Pass --sheet with one of the sheets that hold products: ${names}`);
}

export async function openXlsx(path: string, sheetName: string | undefined): Promise<SheetReader> {
  const sheets = await readExcelFile(path).catch((error: Error) => {
    throw createFileError(`The file is not a readable XLSX workbook: ${error.message}`);
  });
  const { data } = selectSheet(sheets, sheetName);

  return function* readChunks() {
    for (let index = 0; index < data.length; index += CHUNK_ROW_COUNT) {
      const rows = convertRows(data.slice(index, index + CHUNK_ROW_COUNT));
      yield { rows, fraction: (index + rows.length) / data.length };
    }
  };
}
