import { truncate } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import {
  formatCsv,
  PRODUCT,
  readProblems,
  readProducts,
  ROW,
  toSheetRows,
  writeCsv,
  writeText,
  writeWorkbook,
} from './catalog-files';

const CSV = formatCsv([ROW]);
const [HEADER_LINE, ROW_LINE] = CSV.split('\n');
const MEGABYTE = 1024 * 1024;

function renameColumns(rename) {
  return formatCsv([Object.fromEntries(Object.entries(ROW).map(([column, value]) => [rename(column), value]))]);
}

describe('CSV', () => {
  test.each([
    ['no peculiarity', CSV],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['CRLF', formatCsv([ROW], { newline: '\r\n' })],
    ['CRLF after quoted cells', `${formatCsv([ROW], { newline: '\r\n', quotes: true })}\r\n`],
    ['CR alone', formatCsv([ROW], { newline: '\r' })],
    ['mixed line endings', `${HEADER_LINE}\r\n${ROW_LINE}\n\r\n`],
    ['semicolons', formatCsv([ROW], { delimiter: ';' })],
    ['tabs', formatCsv([ROW], { delimiter: '\t' })],
    ['upper-case headers with spaces', renameColumns((column) => ` ${column.toUpperCase().replaceAll('_', ' ')} `)],
    [
      'headers in trade words',
      renameColumns((column) => ({ hsn: 'HSN Code', gst_rate_pct: 'GST %', price: 'Price (₹)' })[column] ?? column),
    ],
    ['columns in reverse order', formatCsv([ROW], { columns: Object.keys(ROW).reverse() })],
    ['a title with commas above semicolons', `Price list, April, 2027\n\n${formatCsv([ROW], { delimiter: ';' })}`],
    ['empty rows', `${HEADER_LINE}\n\n,,,\n${ROW_LINE}\n  \n`],
    ['a repeated header', `${CSV}\n${HEADER_LINE}`],
    ["the seller's own columns", formatCsv([{ 'Sr. No.': 1, ...ROW, Remarks: 'New' }, { 'Sr. No.': 2 }])],
  ])('reads a file with %s', async (_, content) => {
    expect(await readProducts(await writeText(content))).toEqual([PRODUCT]);
  });

  test.each([
    ['windows-1252', Buffer.from(CSV, 'latin1')],
    ['utf-16le', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ])('reads %s when the encoding is given', async (encoding, content) => {
    expect(await readProducts(await writeText(content), { encoding })).toEqual([PRODUCT]);
  });

  test('keeps characters and quoted lines whole across chunks', async () => {
    const description = `${'कार्बाइड '.repeat(100)}\n"₹"`;
    const rows = Array.from({ length: 1000 }, (_, index) => ({ ...ROW, sku: `EM-${index}`, description }));

    const products = await readProducts(await writeCsv(rows));

    expect(products.map((product) => product.description)).toEqual(rows.map(() => description));
  });

  test.each([
    ['is not UTF-8', Buffer.from(CSV, 'latin1'), 'is not utf-8 text'],
    ['is empty', '', 'No header'],
    ['has no product', HEADER_LINE, 'no products'],
    ['lacks a column', CSV.replace(',price,', ',Price incl. GST,'), 'lacks the columns price'],
    ['has a column twice', formatCsv([{ ...ROW, Price: '9' }]), 'has the column price twice'],
    ['has a fourth tier', formatCsv([{ ...ROW, tier_4_price: '9' }]), '"tier_4_price"'],
    ['is a PDF', '%PDF-1.4\n', 'neither CSV nor XLSX'],
    ['never closes a quotation', `${CSV}\n"${'x,'.repeat(MEGABYTE)}`, 'Row 3 is longer than 1 MB'],
  ])('refuses a file that %s', async (_, content, message) => {
    await expect(readProducts(await writeText(content))).rejects.toThrow(message);
  });

  test('refuses a file above 200 MB', async () => {
    const path = await writeText(CSV);
    await truncate(path, 200 * MEGABYTE + 1);

    await expect(readProducts(path)).rejects.toThrow('CSV limit of 200 MB');
  });

  test.each([
    ['an unquoted delimiter', `${ROW_LINE},extra`, 'has 21 cells, but the header has 20'],
    ['an unmatched quotation mark', ROW_LINE.replace('35°', '1/2" shank'), 'unmatched quotation mark'],
  ])('reports a row with %s', async (_, line, cause) => {
    expect(await readProblems(await writeText(`${HEADER_LINE}\n${line}`))).toEqual([
      { rowNumber: 2, column: null, cause: expect.stringContaining(cause) },
    ]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const rows = [
      { ...ROW, description: 'Two\nlines' },
      { ...ROW, sku: 'EM-8', stock: 'many' },
    ];

    expect(await readProblems(await writeText(`Price list\n\n${formatCsv(rows)}`))).toMatchObject([{ rowNumber: 5 }]);
  });
});

describe('XLSX', () => {
  test('reads numbers as their cells show them', async () => {
    const row = { ...ROW, hsn: 82_077_010, gst_rate_pct: 0.18, price: 1250.5000000000002, stock: 300 };

    expect(await readProducts(await writeWorkbook({ Products: toSheetRows(row) }))).toEqual([PRODUCT]);
  });

  test('finds the products behind a cover sheet', async () => {
    const path = await writeWorkbook({ Cover: [['Price list']], Products: toSheetRows(ROW) });

    expect(await readProducts(path)).toEqual([PRODUCT]);
  });

  test('asks which sheet to read when two hold products', async () => {
    const path = await writeWorkbook({ Old: toSheetRows(ROW), New: toSheetRows(ROW) });

    await expect(readProducts(path)).rejects.toThrow('"Old", "New"');
  });

  test('reads the named sheet', async () => {
    const path = await writeWorkbook({ Old: toSheetRows({ ...ROW, stock: 1 }), New: toSheetRows(ROW) });

    expect(await readProducts(path, { sheetName: 'New' })).toEqual([PRODUCT]);
  });

  test('reports a part number that became a date, counting the empty rows above the header', async () => {
    const rows = toSheetRows({ ...ROW, part_number: new Date('2027-03-10') });

    expect(await readProblems(await writeWorkbook({ Products: [[null], [null], ...rows] }))).toEqual([
      { rowNumber: 4, column: 'part_number', cause: expect.stringContaining('is a date') },
    ]);
  });

  test('refuses a truncated workbook', async () => {
    const path = await writeWorkbook({ Products: toSheetRows(ROW) });
    await truncate(path, 1500);

    await expect(readProducts(path)).rejects.toThrow('not a readable XLSX workbook');
  });

  test('refuses a workbook above 20 MB', async () => {
    const path = await writeWorkbook({ Products: toSheetRows(ROW) });
    await truncate(path, 20 * MEGABYTE + 1);

    await expect(readProducts(path)).rejects.toThrow('XLSX limit of 20 MB');
  });
});
