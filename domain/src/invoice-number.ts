import { getFinancialYear, type IsoDate } from './dates';

/** A GST invoice number has at most 16 letters, digits, hyphens or slashes, and starts with a letter or digit. */
export function isInvoiceNumber(text: string): boolean {
  return /^[A-Za-z\d][A-Za-z\d/-]{0,15}$/.test(text);
}

/** Returns the value that must be unique among one seller's invoices. */
export function getInvoiceNumberKey(invoiceNo: string, invoiceDate: IsoDate): string {
  return `${getFinancialYear(invoiceDate)}:${invoiceNo.toUpperCase()}`;
}

/** A slash becomes an underscore, which no invoice number contains, so distinct numbers give distinct names. */
export function getInvoiceFileName(invoiceNo: string): string {
  return `Invoice-${invoiceNo.replaceAll('/', '_')}.pdf`;
}
