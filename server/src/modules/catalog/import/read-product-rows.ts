import { createMissingHeaderError, findColumn, isHeaderRow, parseHeader, type Cell, type Header } from './columns';
import { parseProductRow, type ProductRow } from './parse-product-row';
import type { SheetReader, SheetRow } from './sheet';

interface ProductRowChunk {
  header: Header;
  rows: ProductRow[];
  /** The part of the sheet that has been read, from 0 to 1. */
  fraction: number;
}

function isEmpty(cell: Cell | undefined): boolean {
  return String(cell ?? '').trim() === '';
}

/** An empty row, or the header again, as in files that were joined. */
function isSkipped(header: Header, cells: Cell[]): boolean {
  const columns = [...header.indexes];
  return (
    columns.every(([, index]) => isEmpty(cells[index])) ||
    columns.every(([column, index]) => findColumn(String(cells[index])) === column)
  );
}

function findRowError(header: Header, { cells, syntaxError }: SheetRow): string | undefined {
  if (syntaxError) return syntaxError;
  if (cells.slice(header.cellCount).every(isEmpty)) return undefined;
  return `has ${cells.length} cells, but the header has ${header.cellCount}; quote a cell that contains the delimiter`;
}

/** Parses the rows below the header. Rows above it are a title. */
export async function* readProductRows(readSheet: SheetReader): AsyncGenerator<ProductRowChunk> {
  let header: Header | undefined;
  let rowNumber = 0;

  for await (const chunk of readSheet()) {
    const rows: ProductRow[] = [];
    for (const row of chunk.rows) {
      rowNumber += 1;
      if (!header) {
        if (isHeaderRow(row.cells)) header = parseHeader(row.cells, rowNumber);
        continue;
      }

      const cause = findRowError(header, row);
      if (cause) rows.push({ rowNumber, product: null, problems: [{ rowNumber, column: null, cause }] });
      else if (!isSkipped(header, row.cells)) rows.push(parseProductRow(header, row.cells, rowNumber));
    }
    if (header) yield { header, rows, fraction: chunk.fraction };
  }
  if (!header) throw createMissingHeaderError();
}
