import { countDaysBetween, toIstDate, type IsoDate, type QuoteLabel, type QuoteStatus } from '@dhuri/domain';
import type { Style, Worksheet } from 'exceljs';
import type { BuyerRfq, ComparedQuote, QuotePrice } from './schemas';

/** A string is always written as a text cell, so a description that starts with `=` is never evaluated. */
type Value = string | number | Date;

interface SummaryRow {
  heading: string;
  getValue: (quote: ComparedQuote) => Value;
  style?: Partial<Style>;
}

const WRAPPED: Partial<Style> = { alignment: { wrapText: true, vertical: 'top' } };
const RUPEES: Partial<Style> = { numFmt: '#,##0.00' };
const DATE: Partial<Style> = { numFmt: 'd mmm yyyy' };
const HEADING: Partial<Style> = {
  font: { bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE8F3FF' } },
};
const LOWEST: Partial<Style> = {
  font: { bold: true, color: { argb: 'FF166534' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFDCFCE7' } },
};

const ITEM_COLUMNS = [
  { heading: 'No.', width: 6 },
  { heading: 'Item', width: 36, style: WRAPPED },
  { heading: 'Specification', width: 30, style: WRAPPED },
  { heading: 'Quantity', width: 10 },
  { heading: 'Unit', width: 8 },
];
const QUOTE_COLUMNS = [
  { heading: 'Unit price (₹)', width: 14, style: RUPEES },
  { heading: 'GST %', width: 7 },
  { heading: 'HSN', width: 11 },
  { heading: 'Amount (₹)', width: 17, style: RUPEES },
];

const LABEL_NAMES: Record<QuoteLabel, string> = {
  lowest_total: 'Lowest total',
  lowest_on_time: 'Lowest on time',
  fastest: 'Fastest',
};
const STATUS_NAMES: Record<QuoteStatus, string> = {
  sent: 'Awaiting decision',
  accepted: 'Accepted',
  lost: 'Not chosen',
  expired: 'Expired',
};

const SELLER_ROWS: SummaryRow[] = [
  { heading: 'Seller', getValue: (quote) => quote.seller.legalName, style: HEADING },
  { heading: 'GSTIN', getValue: (quote) => quote.seller.gstin },
];

/** Returns the 1-based number of the quote's first column. */
function getColumnNumber(quoteIndex: number): number {
  return ITEM_COLUMNS.length + quoteIndex * QUOTE_COLUMNS.length + 1;
}

function describeLateness(neededBy: IsoDate, eta: IsoDate): string {
  const lateDays = countDaysBetween(neededBy, eta);
  return lateDays > 0 ? `${lateDays} ${lateDays === 1 ? 'day' : 'days'} late` : 'On time';
}

function createPriceRow(heading: string, getValue: (price: QuotePrice) => Value, style?: Partial<Style>): SummaryRow {
  return { heading, style, getValue: ({ price }) => (price ? getValue(price) : 'Unavailable') };
}

function listTermRows(neededBy: IsoDate): SummaryRow[] {
  return [
    createPriceRow('Subtotal (₹)', (price) => price.subtotalPaise / 100, RUPEES),
    createPriceRow('Shipping (₹)', (price) => price.shippingPaise / 100, RUPEES),
    createPriceRow('GST (₹)', (price) => price.taxPaise / 100, RUPEES),
    createPriceRow('Total with shipping and GST (₹)', (price) => price.totalPaise / 100, { ...RUPEES, ...HEADING }),
    { heading: 'Lead time (days)', getValue: (quote) => quote.leadDays },
    createPriceRow('Arrives by', (price) => new Date(price.eta), DATE),
    createPriceRow('Against the needed-by date', (price) => describeLateness(neededBy, price.eta)),
    { heading: 'Valid until', getValue: (quote) => new Date(quote.validUntil), style: DATE },
    { heading: 'Status', getValue: (quote) => STATUS_NAMES[quote.status] },
    { heading: 'Remarks', getValue: (quote) => quote.labels.map((label) => LABEL_NAMES[label]).join(', ') },
  ];
}

function addSummaryRow(sheet: Worksheet, rfq: BuyerRfq, { heading, getValue, style }: SummaryRow): void {
  const row = sheet.addRow([heading]);
  row.getCell(1).style = { ...style };
  sheet.mergeCells(row.number, 1, row.number, ITEM_COLUMNS.length);

  rfq.quotes.forEach((quote, quoteIndex) => {
    const cell = row.getCell(getColumnNumber(quoteIndex));
    cell.value = getValue(quote);
    cell.style = { ...style, alignment: { horizontal: 'right' } };
    sheet.mergeCells(row.number, getColumnNumber(quoteIndex), row.number, getColumnNumber(quoteIndex + 1) - 1);
  });
}

function addItemRows(sheet: Worksheet, rfq: BuyerRfq): void {
  rfq.items.forEach(({ desc, spec, qty, unit }, itemIndex) => {
    const lines = rfq.quotes.flatMap((quote) => quote.lines[itemIndex] ?? []);
    const prices = lines.flatMap((line) => [
      line.unitPaise / 100,
      line.gstRatePct,
      line.hsn,
      (line.unitPaise * qty) / 100,
    ]);
    const row = sheet.addRow([itemIndex + 1, desc, spec, qty, unit, ...prices]);

    lines.forEach((line, quoteIndex) => {
      const isLowest = line.unitPaise === rfq.lowestUnitPaise[itemIndex];
      if (isLowest) row.getCell(getColumnNumber(quoteIndex)).style = { ...RUPEES, ...LOWEST };
    });
  });
}

/** Builds the comparative statement: one row per item and one block of columns per quote. */
export async function createComparisonWorkbook(rfq: BuyerRfq, now: Date): Promise<Buffer> {
  // Imported on first use, because an idle process should not pay for its memory and start-up time.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet(rfq.reference, {
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
  const columns = [...ITEM_COLUMNS, ...rfq.quotes.flatMap(() => QUOTE_COLUMNS)];
  sheet.columns = columns;

  sheet.addRow([`Comparative statement ${rfq.reference}`]).font = { bold: true };
  for (const [heading, value] of Object.entries({
    Request: rfq.title,
    'Delivery pin code': rfq.pincode,
    'Needed by': new Date(rfq.neededBy),
    'Prepared on': new Date(toIstDate(now)),
  })) {
    sheet.addRow([null, heading, value]).getCell(3).style = { ...DATE, alignment: { horizontal: 'left' } };
  }
  sheet.addRow([]);

  for (const row of SELLER_ROWS) addSummaryRow(sheet, rfq, row);
  sheet.addRow(columns.map((column) => column.heading)).eachCell((cell) => (cell.style = HEADING));
  addItemRows(sheet, rfq);
  sheet.addRow([]);

  for (const row of listTermRows(rfq.neededBy)) addSummaryRow(sheet, rfq, row);
  sheet.addRows([[], [null, 'Prepared by:', 'Approved by:']]);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
