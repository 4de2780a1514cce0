import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { eraseDeliveryContacts } from '../../src/modules/orders/erase-delivery-contacts';
import { createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const { context } = await startTestServer();

test('erases a contact among more order ids than a statement can have parameters', async () => {
  const { order, readOrder } = await createSale(context);
  const orderIds = [...Array.from({ length: 70_000 }, () => randomUUID()), order.id];

  await runInTransaction(context.db, (tx) => eraseDeliveryContacts(tx, orderIds));

  expect((await readOrder()).contactPhone).toBeNull();
});
