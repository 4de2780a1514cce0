import { expect, test } from 'vitest';
import { listSellerStatements } from '../../src/modules/fulfilment/seller-statement';
import { createClaim, upholdClaim } from '../support/claims';
import { createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const { context } = await startTestServer();

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

const getStatements = ({ seller }, range) => listSellerStatements(context.db, { ...range, sellerId: seller.companyId });

test('owes the delivered sub-orders less their refunds', async () => {
  const sale = await createSale(context, 'delivered');
  await createSale(context, 'delivered', { seller: sale.seller });
  await createSale(context, 'shipped', { seller: sale.seller });
  await upholdClaim(context, await createClaim(context, sale), 18_000);

  expect(await getStatements(sale, JANUARY)).toMatchObject([
    { deliveryCount: 2, deliveredPaise: 236_000, refundedPaise: 18_000, owedPaise: 218_000 },
  ]);
});

test('deducts a refund in the period of its decision', async () => {
  const sale = await createSale(context, 'delivered');
  const claim = await createClaim(context, sale);
  context.clock.set('2027-02-01T00:00:00+05:30');

  await upholdClaim(context, claim, 18_000);

  expect(await getStatements(sale, JANUARY)).toMatchObject([{ owedPaise: 118_000 }]);
  expect(await getStatements(sale, FEBRUARY)).toMatchObject([{ deliveryCount: 0, owedPaise: -18_000 }]);
});

test('leaves out a lost shipment, for which the seller was never owed', async () => {
  const sale = await createSale(context, 'shipped');
  context.clock.set('2027-01-20T06:00:00Z');

  await upholdClaim(context, await createClaim(context, sale, 'not_received'));

  expect(await getStatements(sale, JANUARY)).toEqual([]);
});
