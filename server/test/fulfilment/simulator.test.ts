import { expect, test } from 'vitest';
import { simulateFulfilment, STEP_INTERVAL_MS } from '../../dev/simulator/simulate-fulfilment';
import { createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

async function runSteps({ seller }, stepCount) {
  for (let step = 0; step < stepCount; step++) {
    context.clock.advance(STEP_INTERVAL_MS);
    await simulateFulfilment(context, [seller]);
  }
}

test('leaves a new sub-order placed until the interval has passed', async () => {
  const sale = await createSale(context);

  await simulateFulfilment(context, [sale.seller]);

  expect((await sale.readSubOrder()).status).toBe('placed');
});

test('delivers a sub-order in four steps', async () => {
  const sale = await createSale(context);

  await runSteps(sale, 4);

  expect((await sale.readSubOrder()).events.map((event) => event.status)).toEqual([
    'placed',
    'accepted',
    'shipped',
    'in_transit',
    'delivered',
  ]);
});

test('ships with a PDF that is marked as a sample', async () => {
  const sale = await createSale(context);

  await runSteps(sale, 2);

  const { body } = await callAs(sale.buyer).get(`/sub-orders/${sale.subOrderId}/invoice`);
  expect(body.toString('latin1')).toContain('Sample invoice');
});
