import { once } from 'node:events';
import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import {
  getExportFileName,
  getFinancialYearRange,
  getInvoiceFileName,
  getMonthRange,
  type ExportPeriod,
} from '@dhuri/domain';
import { ZipFile } from 'yazl';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { createValidationError } from '../../errors';
import type { Download } from '../files/download';
import { readFileContent } from '../files/stored-files';
import { createPurchaseRegister } from './purchase-register';
import { readInvoices, type ExportedInvoice } from './read-invoices';
import type { ExportQuery } from './schemas';

interface Archive {
  zip: ZipFile;
  /** Aborts when the response closes, whether complete or not. */
  signal: AbortSignal;
  fail: (error: Error) => void;
}

/** PDF and XLSX content is compressed already. */
const STORED = { compress: false };

function parsePeriod({ month, financialYear }: ExportQuery): ExportPeriod {
  if (month && !financialYear) return { month };
  if (financialYear && !month) return { financialYear };
  throw createValidationError([{ path: 'month', message: 'exactly one of month and financialYear is required' }]);
}

/** Unique within an export, which lies in one financial year. */
function getPdfPath({ seller, invoiceDate, invoiceNo }: ExportedInvoice): string {
  return `Invoices/${invoiceDate}_${seller.gstin}_${getInvoiceFileName(invoiceNo)}`;
}

/** The file is opened when its turn comes, so that one is open at a time. */
function addPdf(context: Context, { zip, signal, fail }: Archive, path: string, fileId: string): void {
  zip.addReadStreamLazy(path, STORED, (provideContent) => {
    readFileContent(context, fileId)
      .then((content) => provideContent(null, addAbortSignal(signal, content).on('error', fail)))
      .catch(fail);
  });
}

/** Reads each invoice once, so that the register and the PDFs always list the same invoices. */
async function fillArchive(
  context: Context,
  archive: Archive,
  invoices: AsyncIterable<ExportedInvoice>,
): Promise<void> {
  const registerContent = new PassThrough();
  archive.zip.addReadStream(registerContent, 'Purchase register.xlsx', STORED);
  const register = await createPurchaseRegister(registerContent);

  for await (const invoice of invoices) {
    register.addInvoice(invoice);
    addPdf(context, archive, getPdfPath(invoice), invoice.fileId);
    archive.signal.throwIfAborted();
    if (registerContent.writableNeedDrain) await once(registerContent, 'drain', { signal: archive.signal });
  }
  await register.end();
  archive.zip.end();
}

/** Streams a ZIP with the purchase register and every invoice PDF of a month or financial year. */
export function exportInvoices(context: Context, buyer: Buyer, query: ExportQuery): Download {
  const period = parsePeriod(query);
  const range = 'month' in period ? getMonthRange(period.month) : getFinancialYearRange(period.financialYear);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const controller = new AbortController();
  output.once('close', () => controller.abort());

  // The status line has been sent by then. Breaking the connection keeps a partial ZIP from looking complete.
  function fail(error: Error): void {
    if (output.destroyed) return;
    context.logger.error({ error }, 'Invoice export failed');
    output.destroy(error);
  }

  zip.on('error', fail);
  fillArchive(context, { zip, signal: controller.signal, fail }, readInvoices(context.db, buyer, range)).catch(fail);
  return { content: output, fileName: getExportFileName(period), contentType: 'application/zip' };
}
