import type { Writable } from 'node:stream';
import { formatOrderReference, STATE_NAMES, sumTaxAmounts, sumValues } from '@dhuri/domain';
import type { Column } from 'exceljs';
import type { ExportedInvoice } from './read-invoices';

const TEXT = { numFmt: '@' };
const RUPEES = { numFmt: '#,##0.00' };

/** The first eleven follow the B2B sheet of GSTR-2B. */
const COLUMNS = [
  { key: 'gstin', header: 'GSTIN of supplier', width: 19, style: TEXT },
  { key: 'sellerName', header: 'Trade/Legal name', width: 36, style: TEXT },
  { key: 'invoiceNo', header: 'Invoice number', width: 19, style: TEXT },
  { key: 'invoiceDate', header: 'Invoice date', width: 13, style: { numFmt: 'dd/mm/yyyy' } },
  { key: 'invoiceValue', header: 'Invoice value (₹)', width: 17, style: RUPEES },
  { key: 'placeOfSupply', header: 'Place of supply', width: 22, style: TEXT },
  { key: 'ratePct', header: 'Rate (%)', width: 9 },
  { key: 'taxableValue', header: 'Taxable value (₹)', width: 17, style: RUPEES },
  { key: 'igst', header: 'IGST (₹)', width: 15, style: RUPEES },
  { key: 'cgst', header: 'CGST (₹)', width: 15, style: RUPEES },
  { key: 'sgst', header: 'SGST/UTGST (₹)', width: 16, style: RUPEES },
  { key: 'reference', header: 'Order number', width: 14, style: TEXT },
  { key: 'poNumber', header: 'PO number', width: 20, style: TEXT },
] as const satisfies Partial<Column>[];

/** A string is always written as a text cell, so a user's text cannot become a formula. */
type RegisterRow = Record<(typeof COLUMNS)[number]['key'], string | number | Date | null>;

interface PurchaseRegister {
  addInvoice(invoice: ExportedInvoice): void;
  end(): Promise<void>;
}

/** Paise are summed as integers and divided once, so each cell holds the exact amount. */
function toRupees(paise: number): number {
  return paise / 100;
}

/** Returns one row per GST rate. As in GSTR-2B, each repeats the value of the whole invoice. */
function createRows(invoice: ExportedInvoice): RegisterRow[] {
  const ratesPct = [...new Set(invoice.lines.map((line) => line.gstRatePct))].sort((left, right) => left - right);
  return ratesPct.map((ratePct) => {
    const lines = invoice.lines.filter((line) => line.gstRatePct === ratePct);
    const { igstPaise, cgstPaise, sgstPaise } = sumTaxAmounts(lines);
    return {
      gstin: invoice.seller.gstin,
      sellerName: invoice.seller.legalName,
      invoiceNo: invoice.invoiceNo,
      invoiceDate: new Date(invoice.invoiceDate),
      invoiceValue: toRupees(invoice.totalPaise),
      placeOfSupply: `${invoice.deliveryStateCode}-${STATE_NAMES[invoice.deliveryStateCode]}`,
      ratePct,
      taxableValue: toRupees(sumValues(lines.map((line) => line.taxablePaise))),
      igst: toRupees(igstPaise),
      cgst: toRupees(cgstPaise),
      sgst: toRupees(sgstPaise),
      reference: formatOrderReference(invoice.orderNumber),
      poNumber: invoice.poNumber,
    };
  });
}

/** Writes an .xlsx workbook to `stream` row by row, and keeps no row in memory. */
export async function createPurchaseRegister(stream: Writable): Promise<PurchaseRegister> {
  // Imported on first use, because an idle process should not pay for its memory and start-up time.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const sheet = workbook.addWorksheet('Purchase register', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = [...COLUMNS];
  sheet.getRow(1).font = { bold: true };

  return {
    addInvoice(invoice) {
      for (const row of createRows(invoice)) sheet.addRow(row).commit();
    },
    end: () => workbook.commit(),
  };
}
