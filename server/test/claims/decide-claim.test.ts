import { DAY_MS } from '@dhuri/domain';
import { expect, test } from 'vitest';
import { createClaim, declineClaim, upholdClaim } from '../support/claims';
import { createSale } from '../support/fulfilment';
import { createCreditOrder, getCreditUsedPaise } from '../support/orders';
import { getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

async function createLostShipment(status = 'shipped') {
  const sale = await createSale(context, status);
  context.clock.advance(10 * DAY_MS);
  return { ...sale, claim: await createClaim(context, sale, 'not_received') };
}

test('resolves a claim with a partial refund, and leaves the sub-order delivered', async () => {
  const sale = await createSale(context, 'delivered');

  await upholdClaim(context, await createClaim(context, sale), 59_000);

  expect(await sale.readSubOrder()).toMatchObject({
    status: 'delivered',
    claims: [{ status: 'resolved', outcome: 'Decided from the photos', refundPaise: 59_000 }],
    refunds: [{ amountPaise: 59_000, reason: 'claim' }],
  });
});

test('resolves a claim without a refund', async () => {
  const sale = await createSale(context, 'delivered');

  await upholdClaim(context, await createClaim(context, sale));

  expect(await sale.readSubOrder()).toMatchObject({ claims: [{ status: 'resolved' }], refunds: [] });
});

test('releases credit for a credit order', async () => {
  const sale = await createSale(context, 'delivered', { createOrder: createCreditOrder });

  await upholdClaim(context, await createClaim(context, sale), 18_000);

  expect(await getCreditUsedPaise(context, sale.buyer)).toBe(100_000);
});

test("caps the refunds of all claims at the sub-order's total", async () => {
  const sale = await createSale(context, 'delivered');
  await upholdClaim(context, await createClaim(context, sale), 100_000);
  const secondClaim = await createClaim(context, sale);

  await expect(upholdClaim(context, secondClaim, 18_001)).rejects.toMatchObject({ code: 'refund_exceeds_total' });
  await expect(upholdClaim(context, secondClaim, 18_000)).resolves.toMatchObject({ refundPaise: 18_000 });
});

test('refunds once when two operators resolve a claim at the same time', async () => {
  const sale = await createSale(context, 'delivered');
  const claim = await createClaim(context, sale);

  const results = await Promise.allSettled([upholdClaim(context, claim, 1000), upholdClaim(context, claim, 1000)]);

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['claim_closed']);
  expect((await sale.readSubOrder()).refunds).toHaveLength(1);
});

test('upholding not_received cancels and refunds an undelivered sub-order without restocking', async () => {
  const sale = await createLostShipment();

  await upholdClaim(context, sale.claim);

  expect(await sale.readOrder()).toMatchObject({
    status: 'cancelled',
    subOrders: [{ status: 'cancelled', refunds: [{ amountPaise: 118_000 }] }],
  });
  expect(await getStock(context, sale.product)).toBe(98);
});

test('refuses to cancel an undelivered sub-order with a partial refund', async () => {
  const { claim } = await createLostShipment();

  await expect(upholdClaim(context, claim, 1000)).rejects.toMatchObject({ code: 'refund_incomplete' });
});

test('refunds nothing more when the buyer cancelled while the claim was open', async () => {
  const sale = await createLostShipment('placed');
  await callAs(sale.buyer).post(`/sub-orders/${sale.subOrderId}/cancel`);

  await upholdClaim(context, sale.claim);

  expect((await sale.readSubOrder()).refunds).toMatchObject([{ amountPaise: 118_000, reason: 'cancelled' }]);
});

test('keeps the stock returned when the buyer cancelled while the claim was open', async () => {
  const sale = await createLostShipment('placed');
  await callAs(sale.buyer).post(`/sub-orders/${sale.subOrderId}/cancel`);

  await upholdClaim(context, sale.claim);

  expect(await getStock(context, sale.product)).toBe(100);
});

test('notifies both parties of a declined claim', async () => {
  const sale = await createSale(context, 'delivered');

  await declineClaim(context, await createClaim(context, sale));

  for (const party of [sale.buyer, sale.seller]) {
    expect((await callAs(party).get('/notifications')).body.items[0].type).toBe('claim.rejected');
  }
});
