import { expect, test } from 'vitest';
import { createBuyer, createSeller } from '../support/companies';
import { PDF_CONTENT, createImage, uploadPdf } from '../support/files';
import { addInvoice, createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

const CORRECTED_PDF = Buffer.concat([PDF_CONTENT, Buffer.from('% corrected\n')]);

async function postInvoice({ seller, subOrderId }, fields = {}, headers?) {
  const client = callAs(seller);
  const body = {
    invoiceNo: 'INV/7',
    invoiceDate: '2027-01-10',
    fileId: fields.fileId ?? (await uploadPdf(client)),
    ...fields,
  };
  return client.post(`/seller-orders/${subOrderId}/invoices`, body, headers);
}

test('serves the uploaded bytes to the buyer as soon as the invoice is uploaded', async () => {
  const sale = await createSale(context, 'accepted');
  await postInvoice(sale);

  const { body, headers } = await callAs(sale.buyer).get(`/sub-orders/${sale.subOrderId}/invoice`);

  expect(body).toEqual(PDF_CONTENT);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain('Invoice-INV_7.pdf');
});

test('keeps the earlier version when an invoice is replaced under the same number', async () => {
  const sale = await createSale(context, 'accepted');
  await addInvoice(context, sale, 'INV/7');

  await addInvoice(context, sale, 'INV/7', CORRECTED_PDF);

  const path = `/sub-orders/${sale.subOrderId}/invoice`;
  expect((await callAs(sale.buyer).get(path)).body).toEqual(CORRECTED_PDF);
  expect((await callAs(sale.seller).get(`${path}?version=1`)).body).toEqual(PDF_CONTENT);
});

test('stores one version when a request is replayed', async () => {
  const sale = await createSale(context, 'accepted');
  const fields = { fileId: await uploadPdf(callAs(sale.seller)) };
  await postInvoice(sale, fields, { 'idempotency-key': 'key-1' });

  const replay = await postInvoice(sale, fields, { 'idempotency-key': 'key-1' });

  expect(replay.status).toBe(201);
  expect((await callAs(sale.seller).get(`/seller-orders/${sale.subOrderId}`)).body.invoiceVersions).toHaveLength(1);
});

test('keeps a number unique, ignoring case, within a seller and a financial year', async () => {
  const first = await createSale(context, 'accepted');
  const second = await createSale(context, 'accepted', { seller: first.seller });
  context.clock.set('2027-04-01T06:00:00Z');

  const march30 = await postInvoice(first, { invoiceNo: 'INV/7', invoiceDate: '2027-03-30' });
  const march31 = await postInvoice(second, { invoiceNo: 'inv/7', invoiceDate: '2027-03-31' });
  const april1 = await postInvoice(second, { invoiceNo: 'INV/7', invoiceDate: '2027-04-01' });

  expect([march30.status, march31.status, april1.status]).toEqual([201, 409, 201]);
  expect(march31.body.error).toMatchObject({ code: 'invoice_number_taken', details: { financialYear: '2026-27' } });
});

test("lets a seller use another seller's number", async () => {
  await postInvoice(await createSale(context, 'accepted'));

  expect((await postInvoice(await createSale(context, 'accepted'))).status).toBe(201);
});

test('keeps the current invoice when its replacement is refused', async () => {
  const first = await createSale(context, 'accepted');
  const second = await createSale(context, 'accepted', { seller: first.seller });
  await addInvoice(context, first, 'INV/7');
  await addInvoice(context, second, 'INV/8');

  await postInvoice(second, { invoiceNo: 'INV/7' });

  expect((await second.readSubOrder()).invoice.invoiceNo).toBe('INV/8');
});

test('refuses an invoice before acceptance', async () => {
  const { status, body } = await postInvoice(await createSale(context, 'placed'));

  expect(status).toBe(409);
  expect(body.error).toMatchObject({ code: 'invoice_not_allowed', message: expect.stringContaining('accepted') });
});

test('refuses a text file that was renamed to .pdf', async () => {
  const { body } = await callAs(await createSeller(context)).upload('invoice.pdf', 'Invoice INV/7');

  expect(body.error).toMatchObject({ code: 'unsupported_file_type', message: expect.stringContaining('PDF') });
});

test('refuses a photo that was renamed to .pdf', async () => {
  const sale = await createSale(context, 'accepted');
  const upload = await callAs(sale.seller).upload('invoice.pdf', await createImage().png().toBuffer());

  const { body } = await postInvoice(sale, { fileId: upload.body.id });

  expect(body.error).toMatchObject({ code: 'file_kind_not_allowed', message: expect.stringContaining('expected pdf') });
});

test('refuses an 11 MB PDF', async () => {
  const content = Buffer.concat([PDF_CONTENT], 11 * 1024 * 1024);

  const { body } = await callAs(await createSeller(context)).upload('invoice.pdf', content);

  expect(body.error).toMatchObject({ code: 'file_too_large', message: expect.stringContaining('10 MB') });
});

test.each(['', '/7', 'INV 7', 'INV/2026-27/00007'])(
  'names the field for the invoice number "%s"',
  async (invoiceNo) => {
    const { body } = await postInvoice(await createSale(context, 'accepted'), { invoiceNo });

    expect(body.error.details.fields).toMatchObject([{ path: 'invoiceNo' }]);
  },
);

test('removes the spaces and invisible characters around a pasted number', async () => {
  const { body } = await postInvoice(await createSale(context, 'accepted'), { invoiceNo: '\u200e INV/7\n' });

  expect(body.invoiceNo).toBe('INV/7');
});

test.each([
  ['before the order', '2027-01-09'],
  ['in the future', '2027-01-11'],
])('refuses a date %s', async (_name, invoiceDate) => {
  const { body } = await postInvoice(await createSale(context, 'accepted'), { invoiceDate });

  expect(body.error.code).toBe('invoice_date_out_of_range');
});

test.each([
  ['another buyer', createBuyer],
  ['another seller', createSeller],
])('answers 404 when %s asks for the PDF', async (_name, createMember) => {
  const sale = await createSale(context, 'accepted');
  await addInvoice(context, sale, 'INV/7');

  const { status } = await callAs(await createMember(context)).get(`/sub-orders/${sale.subOrderId}/invoice`);

  expect(status).toBe(404);
});
