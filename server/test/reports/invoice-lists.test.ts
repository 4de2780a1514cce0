import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { PAGE_SIZE } from '../../src/db/paging';
import { cancelSubOrderAsOperator } from '../../src/modules/fulfilment/end-sub-order';
import { createBuyer, createSeller } from '../support/companies';
import { addInvoice, createSale } from '../support/fulfilment';
import { createUnpaidOrder } from '../support/orders';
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

test('moves a purchase to the month of the invoice that replaces its first', async () => {
  const sale = await createSale(context, 'accepted');
  await addInvoice(context, sale, 'INV/1');
  context.clock.set('2027-02-03T06:00:00Z');

  await addInvoice(context, sale, 'INV/2');

  expect(await listMonths(sale.buyer)).toMatchObject([{ month: '2027-02', invoiceCount: 1, totalPaise: 118_000 }]);
});

test('has one entry for a month with both invoiced and missing purchases', async () => {
  const invoiced = await createSale(context, 'accepted');
  await createSale(context, 'placed', { buyer: invoiced.buyer });

  await addInvoice(context, invoiced, 'INV/1');

  expect(await listMonths(invoiced.buyer)).toMatchObject([{ invoiceCount: 1, missingCount: 1, totalPaise: 118_000 }]);
});

test('leaves out an invoice once its sub-order is cancelled', async () => {
  const sale = await createSale(context, 'accepted');
  await addInvoice(context, sale, 'INV/1');

  await runInTransaction(context.db, (tx) =>
    cancelSubOrderAsOperator(context, tx, { subOrderId: sale.subOrderId, reason: 'Requested' }),
  );

  expect(await listMonths(sale.buyer)).toEqual([]);
});

test('leaves out unpaid and cancelled sub-orders', async () => {
  const { buyer, subOrderId } = await createSale(context);
  await callAs(buyer).post(`/sub-orders/${subOrderId}/cancel`);
  await createSale(context, 'placed', { buyer, createOrder: createUnpaidOrder });

  expect(await listMonths(buyer)).toEqual([]);
});

test('pages through the purchases without an invoice, and then through the others', { timeout: 60_000 }, async () => {
  const parties = { buyer: await createBuyer(context), seller: await createSeller(context) };
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await createSale(context, 'placed', parties);
    await addInvoice(context, await createSale(context, 'accepted', parties), `INV/${index}`);
  }

  const items = [];
  for (let query = ''; query !== null;) {
    const { body } = await callAs(parties.buyer).get(`/invoices?month=2027-01${query}`);
    items.push(...body.items);
    query = body.nextCursor && `&cursor=${body.nextCursor}`;
  }

  const expectedFlags = [...Array(PAGE_SIZE + 1).fill(false), ...Array(PAGE_SIZE + 1).fill(true)];
  expect(items.map((item) => item.invoiceNo !== null)).toEqual(expectedFlags);
  expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
});
