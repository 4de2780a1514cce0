import { countDaysBetween, toIstDate, type IsoDate, type QuoteLabel, type QuoteStatus } from '@dhuri/domain';
import writeExcelFile, { type Cell, type Row } from 'write-excel-file/node';
import type { BuyerRfq, ComparedQuote, QuotePrice } from './schemas';

const ITEM_HEADINGS = ['No.', 'Item', 'Specification', 'Quantity', 'Unit'];
const ITEM_COLUMN_WIDTHS = [6, 36, 30, 10, 8];
const QUOTE_HEADINGS = ['Unit price (₹)', 'GST %', 'HSN', 'Amount (₹)'];
const QUOTE_COLUMN_WIDTHS = [14, 7, 11, 17];

const HEADING_STYLE = { fontWeight: 'bold', backgroundColor: '#E8F3FF', wrap: true } as const;
const LOWEST_STYLE = { fontWeight: 'bold', textColor: '#166534', backgroundColor: '#DCFCE7' } as const;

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

/** A string becomes a text cell, so a description that starts with `=` is never evaluated. */
const createTextCell = (value: string) => ({ value, type: String, wrap: true });
const createAmountCell = (paise: number) => ({ value: paise / 100, type: Number, format: '#,##0.00' });
const createDateCell = (date: IsoDate) => ({ value: new Date(date), type: Date, format: 'd mmm yyyy' });

type ValueCell = ReturnType<typeof createTextCell | typeof createAmountCell | typeof createDateCell>;

/** The format requires a null in each column that a spanning cell covers. */
function spanColumns(cell: ValueCell, columnSpan: number, style = {}): Cell[] {
  return [{ ...cell, ...style, columnSpan }, ...Array<null>(columnSpan - 1).fill(null)];
}

function createSummaryRow(
  rfq: BuyerRfq,
  heading: string,
  getCell: (quote: ComparedQuote) => ValueCell,
  style = {},
): Row {
  return [
    ...spanColumns(createTextCell(heading), ITEM_HEADINGS.length, style),
    ...rfq.quotes.flatMap((quote) => spanColumns(getCell(quote), QUOTE_HEADINGS.length, { align: 'right', ...style })),
  ];
}

function createPriceRow(rfq: BuyerRfq, heading: string, getCell: (price: QuotePrice) => ValueCell, style = {}): Row {
  return createSummaryRow(rfq, heading, ({ price }) => (price ? getCell(price) : createTextCell('Unavailable')), style);
}

function createItemRows(rfq: BuyerRfq): Row[] {
  return rfq.items.map((item, itemIndex) => [
    itemIndex + 1,
    createTextCell(item.desc),
    createTextCell(item.spec),
    item.qty,
    item.unit,
    ...rfq.quotes
      .flatMap((quote) => quote.lines[itemIndex] ?? [])
      .flatMap((line) => [
        { ...createAmountCell(line.unitPaise), ...(line.unitPaise === rfq.lowestUnitPaise[itemIndex] && LOWEST_STYLE) },
        line.gstRatePct,
        createTextCell(line.hsn),
        createAmountCell(line.unitPaise * item.qty),
      ]),
  ]);
}

function describeLateness(neededBy: IsoDate, eta: IsoDate): string {
  const lateDays = countDaysBetween(neededBy, eta);
  return lateDays > 0 ? `${lateDays} ${lateDays === 1 ? 'day' : 'days'} late` : 'On time';
}

/** Builds the comparative statement: one row per item and one block of columns per quote. */
export function createComparisonWorkbook(rfq: BuyerRfq, now: Date): Promise<Buffer> {
  const createFactRow = (heading: string, cell: ValueCell): Row => [null, heading, { ...cell, align: 'left' }];
  const rows: Row[] = [
    spanColumns(createTextCell(`Comparative statement ${rfq.reference}`), ITEM_HEADINGS.length, { fontWeight: 'bold' }),
    createFactRow('Request', createTextCell(rfq.title)),
    createFactRow('Delivery pin code', createTextCell(rfq.pincode)),
    createFactRow('Needed by', createDateCell(rfq.neededBy)),
    createFactRow('Prepared on', createDateCell(toIstDate(now))),
    [],
    createSummaryRow(rfq, 'Seller', (quote) => createTextCell(quote.seller.legalName), HEADING_STYLE),
    createSummaryRow(rfq, 'GSTIN', (quote) => createTextCell(quote.seller.gstin)),
    [...ITEM_HEADINGS, ...rfq.quotes.flatMap(() => QUOTE_HEADINGS)].map((value) => ({ value, ...HEADING_STYLE })),
    ...createItemRows(rfq),
    [],
    createPriceRow(rfq, 'Subtotal (₹)', (price) => createAmountCell(price.subtotalPaise)),
    createPriceRow(rfq, 'Shipping (₹)', (price) => createAmountCell(price.shippingPaise)),
    createPriceRow(rfq, 'GST (₹)', (price) => createAmountCell(price.taxPaise)),
    createPriceRow(
      rfq,
      'Total with shipping and GST (₹)',
      (price) => createAmountCell(price.totalPaise),
      HEADING_STYLE,
    ),
    createSummaryRow(rfq, 'Lead time (days)', (quote) => ({ value: quote.leadDays, type: Number, format: '0' })),
    createPriceRow(rfq, 'Arrives by', (price) => createDateCell(price.eta)),
    createPriceRow(rfq, 'Against the needed-by date', (price) =>
      createTextCell(describeLateness(rfq.neededBy, price.eta)),
    ),
    createSummaryRow(rfq, 'Valid until', (quote) => createDateCell(quote.validUntil)),
    createSummaryRow(rfq, 'Status', (quote) => createTextCell(STATUS_NAMES[quote.status])),
    createSummaryRow(rfq, 'Remarks', (quote) =>
      createTextCell(quote.labels.map((label) => LABEL_NAMES[label]).join(', ')),
    ),
    [],
    [null, 'Prepared by:', 'Approved by:'],
  ];

  const columnWidths = [...ITEM_COLUMN_WIDTHS, ...rfq.quotes.flatMap(() => QUOTE_COLUMN_WIDTHS)];
  return writeExcelFile(rows, {
    sheet: rfq.reference,
    orientation: 'landscape',
    columns: columnWidths.map((width) => ({ width })),
  }).toBuffer();
}
