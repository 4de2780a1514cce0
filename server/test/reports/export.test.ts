import { sumValues } from '@dhuri/domain';
import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { createDownloadResponse } from '../../src/http/download';
import { cancelSubOrderAsOperator } from '../../src/modules/fulfilment/end-sub-order';
import { BATCH_SIZE } from '../../src/modules/reports/read-invoices';
import { exportInvoices } from '../../src/modules/reports/export-invoices';
import { createBuyer, createSeller, PUNE } from '../support/companies';
import { PDF_CONTENT } from '../support/files';
import { addInvoice, advanceToStatus, createSale } from '../support/fulfilment';
import { createPaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

const INVOICE_NUMBER_COLUMN = 2;

async function downloadExport(buyer, query = 'month=2027-01') {
  const { body } = await callAs(buyer).get(`/invoices/export?${query}`);
  const { 'Purchase register.xlsx': register, ...pdfs } = unzipSync(body);
  const [header, ...rows] = await readSheet(Buffer.from(register));
  return { pdfs, header, rows, invoiceNumbers: rows.map((row) => row[INVOICE_NUMBER_COLUMN]) };
}

async function createInvoicedSale(invoiceNo, options?, content?) {
  const sale = await createSale(context, 'accepted', options);
  await addInvoice(context, sale, invoiceNo, content);
  return sale;
}

function spyOnStorageReads() {
  const spy = vi.spyOn(context.storage, 'read');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('writes the GSTR-2B columns with typed dates and amounts', async () => {
  const { buyer, seller, order } = await createInvoicedSale('0042', { poNumber: '007' });

  const { header, rows } = await downloadExport(buyer);

  expect(rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])))).toEqual([
    {
      'GSTIN of supplier': seller.gstin,
      'Trade/Legal name': 'Test Seller Pvt Ltd',
      'Invoice number': '0042',
      'Invoice date': new Date('2027-01-10'),
      'Invoice value (₹)': 1180,
      'Place of supply': '07-Delhi',
      'Rate (%)': 18,
      'Taxable value (₹)': 1000,
      'IGST (₹)': 0,
      'CGST (₹)': 90,
      'SGST/UTGST (₹)': 90,
      'Order number': order.reference,
      'PO number': '007',
    },
  ]);
});

test('adds up to the sub-orders to the paisa, with mixed rates and shipping', async () => {
  const buyer = await createBuyer(context);
  const sellers = [
    await createSeller(context, { feePaise: 9_999 }),
    await createSeller(context, { address: PUNE, feePaise: 18_001 }),
  ];
  const lines = [];
  for (const seller of sellers) {
    for (const [gstRatePct, unitPaise] of [
      [0, 1_007],
      [5, 33_333],
      [18, 10_101],
      [18, 777],
      [28, 99_999],
    ]) {
      lines.push({ product: await createProduct(context, seller, { gstRatePct, unitPaise }), qty: 7 });
    }
  }
  const order = await createPaidOrder(context, buyer, lines);
  for (const {
    id: subOrderId,
    seller: { id: sellerId },
  } of order.subOrders) {
    const seller = sellers.find(({ companyId }) => companyId === sellerId);
    await advanceToStatus(context, seller, subOrderId, 'accepted');
    await addInvoice(context, { seller, subOrderId }, 'INV/1');
  }

  const { header, rows } = await downloadExport(buyer);

  const getColumn = (name) => rows.map((row) => row[header.indexOf(name)]);
  const sumPaise = (name) => sumValues(getColumn(name).map((rupees) => Math.round(rupees * 100)));
  expect(getColumn('Rate (%)')).toEqual([0, 5, 18, 28, 0, 5, 18, 28]);
  expect(['Taxable value (₹)', 'IGST (₹)', 'CGST (₹)', 'SGST/UTGST (₹)'].map(sumPaise)).toEqual([
    order.subtotalPaise + order.shippingPaise,
    order.igstPaise,
    order.cgstPaise,
    order.sgstPaise,
  ]);
});

test.each(['=SUM(1,2)', '+91 <b>&amp;', 'श्री टूल्स', '1E5'])('keeps the text %s as text', async (text) => {
  const seller = await createSeller(context, { legalName: text });
  const { buyer } = await createInvoicedSale('INV/1', { seller, poNumber: text });

  const [row] = (await downloadExport(buyer)).rows;

  expect([row[1], row.at(-1)]).toEqual([text, text]);
});

test('includes the current version of each PDF unchanged', async () => {
  const correctedPdf = Buffer.concat([PDF_CONTENT, Buffer.from('% corrected\n')]);
  const sale = await createInvoicedSale('INV/1');
  await addInvoice(context, sale, 'INV/2', correctedPdf);

  const { pdfs } = await downloadExport(sale.buyer);

  expect(pdfs).toEqual({
    [`Invoices/2027-01-10_${sale.seller.gstin}_Invoice-INV_2.pdf`]: new Uint8Array(correctedPdf),
  });
});

test("leaves out cancelled sub-orders and other buyers' invoices", async () => {
  const { buyer, seller } = await createInvoicedSale('KEPT');
  const { subOrderId } = await createInvoicedSale('CANCELLED', { buyer, seller });
  await runInTransaction(context.db, (tx) =>
    cancelSubOrderAsOperator(context, tx, { subOrderId, reason: 'No response' }),
  );
  await createInvoicedSale('OTHER', { seller });

  const { invoiceNumbers, pdfs } = await downloadExport(buyer);

  expect(invoiceNumbers).toEqual(['KEPT']);
  expect(Object.keys(pdfs)).toHaveLength(1);
});

test('ends a financial year on 31 March', async () => {
  const { buyer } = await createInvoicedSale('JANUARY');
  context.clock.set('2027-03-31T23:59:00+05:30');
  await createInvoicedSale('MARCH', { buyer });
  context.clock.set('2027-04-01T00:00:00+05:30');
  await createInvoicedSale('APRIL', { buyer });

  expect((await downloadExport(buyer, 'financialYear=2026-27')).invoiceNumbers).toEqual(['JANUARY', 'MARCH']);
});

test('exports each invoice once when they span several batches', { timeout: 120_000 }, async () => {
  const parties = { buyer: await createBuyer(context), seller: await createSeller(context) };
  const expectedNumbers = Array.from({ length: BATCH_SIZE + 1 }, (_, index) => `INV/${index}`);
  for (const invoiceNo of expectedNumbers) await createInvoicedSale(invoiceNo, parties);

  const { invoiceNumbers, pdfs } = await downloadExport(parties.buyer);

  expect(invoiceNumbers.sort()).toEqual(expectedNumbers.sort());
  expect(Object.keys(pdfs)).toHaveLength(expectedNumbers.length);
});

test('exports only the header for a month without invoices', async () => {
  expect(await downloadExport(await createBuyer(context))).toMatchObject({ rows: [], pdfs: {} });
});

test.each(['', 'month=2027-13', 'financialYear=2026-28', 'month=2027-01&financialYear=2026-27'])(
  'refuses the query "%s"',
  async (query) => {
    const { status, body } = await callAs(await createBuyer(context)).get(`/invoices/export?${query}`);

    expect([status, body.error.code]).toEqual([400, 'invalid_input']);
  },
);

test('breaks the download when a PDF is missing from storage', async () => {
  const { buyer } = await createInvoicedSale('INV/1');
  spyOnStorageReads().mockResolvedValue(null);

  await expect(callAs(buyer).get('/invoices/export?month=2027-01')).rejects.toThrow();
});

test('closes the open PDF and reads no other when the client disconnects', async () => {
  const largePdf = Buffer.concat([PDF_CONTENT], 8 * 1024 * 1024);
  const { buyer } = await createInvoicedSale('INV/1', {}, largePdf);
  await createInvoicedSale('INV/2', { buyer }, largePdf);
  const readSpy = spyOnStorageReads();
  const reader = createDownloadResponse(exportInvoices(context, buyer, { month: '2027-01' })).body.getReader();
  while (readSpy.mock.calls.length === 0) await reader.read();

  await reader.cancel();

  const pdfStream = await readSpy.mock.results[0].value;
  await expect.poll(() => pdfStream.destroyed).toBe(true);
  expect(readSpy).toHaveBeenCalledOnce();
});
