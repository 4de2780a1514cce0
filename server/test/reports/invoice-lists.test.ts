import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/db/paging';
import { addInvoice, createSale } from '../support/fulfilment';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

const listMonths = async (buyer) => (await callAs(buyer).get('/invoices/months')).body.items;

test('files a purchase under the month of its invoice, or of its order while it has none', async () => {
  const invoiced = await createSale(context, 'accepted');
  await createSale(context, 'shipped', { buyer: invoiced.buyer });
  context.clock.set('2027-02-03T06:00:00Z');
  await addInvoice(context, invoiced, 'INV/1');

  expect(await listMonths(invoiced.buyer)).toEqual([
    { month: '2027-02', invoiceCount: 1, missingCount: 0, totalPaise: 118_000, taxPaise: 18_000 },
    { month: '2027-01', invoiceCount: 0, missingCount: 1, totalPaise: 0, taxPaise: 0 },
  ]);
});

test('starts a month at midnight IST', async () => {
  context.clock.set('2027-02-01T00:00:00+05:30');

  const { buyer } = await createSale(context);

  expect(await listMonths(buyer)).toMatchObject([{ month: '2027-02' }]);
});

test('counts a replaced invoice once', async () => {
  const sale = await createSale(context, 'accepted');
  await addInvoice(context, sale, 'INV/1');
  await addInvoice(context, sale, 'INV/2');

  expect(await listMonths(sale.buyer)).toMatchObject([{ invoiceCount: 1, totalPaise: 118_000 }]);
});

test('leaves out unpaid and cancelled sub-orders', async () => {
  const { buyer, subOrderId } = await createSale(context);
  await callAs(buyer).post(`/sub-orders/${subOrderId}/cancel`);
  await createSale(context, 'placed', { buyer, createOrder: createUnpaidOrder });

  expect(await listMonths(buyer)).toEqual([]);
});

test('lists the purchases without an invoice first, across pages', async () => {
  const missing = await createSale(context);
  const { buyer } = missing;
  for (let index = 1; index < PAGE_SIZE; index++) await createPaidOrder(context, buyer, [missing.product]);
  await addInvoice(context, await createSale(context, 'accepted', { buyer }), 'INV/1');

  const firstPage = (await callAs(buyer).get('/invoices?month=2027-01')).body;
  const secondPage = (await callAs(buyer).get(`/invoices?month=2027-01&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items.at(-1)).toMatchObject({ id: missing.subOrderId, invoiceNo: null, date: '2027-01-10' });
  expect(secondPage).toMatchObject({ items: [{ invoiceNo: 'INV/1' }], nextCursor: null });
});
