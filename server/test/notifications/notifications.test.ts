import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { notify } from '../../src/modules/notifications/notify';
import { createBuyer, createColleague } from '../support/companies';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;

const NOTIFICATION = {
  type: 'refund.paid',
  target: { kind: 'order', id: randomUUID() },
  reference: 'DH-10001',
  amountPaise: 118_000,
};
const EVENT = { name: 'rfq.quote', data: { rfqId: randomUUID() } };

function notifyCompany({ companyId }, announcement = { notification: NOTIFICATION }) {
  return runInTransaction(context.db, (tx) =>
    notify(tx, context.clock.now(), [{ to: { companyId }, ...announcement }]),
  );
}

async function createBuyerWithDevice(token = randomUUID()) {
  const buyer = await createBuyer(context);
  await callAs(buyer).put('/me/push-token', { token });
  return { ...buyer, token };
}

const listPushes = ({ userId }) => context.push.messages.filter((message) => message.userId === userId);

test('every member of the company gets the notification', async () => {
  const buyer = await createBuyer(context);
  const colleague = await createColleague(context, buyer);

  await notifyCompany(buyer);

  expect((await callAs(colleague).get('/notifications')).body).toMatchObject({
    unreadCount: 1,
    items: [{ title: '₹1,180 refunded', target: NOTIFICATION.target }],
  });
});

test('the list is rendered in the requested language', async () => {
  const buyer = await createBuyer(context);
  await notifyCompany(buyer);

  expect((await callAs(buyer).get('/notifications?language=hi')).body.items[0].title).toBe('₹1,180 का रिफ़ंड हुआ');
});

test('the cursor leads to the remaining notifications', async () => {
  const buyer = await createBuyer(context);
  for (let index = 0; index < 21; index += 1) await notifyCompany(buyer);
  const { nextCursor } = (await callAs(buyer).get('/notifications')).body;

  expect((await callAs(buyer).get(`/notifications?cursor=${nextCursor}`)).body).toMatchObject({
    items: [{}],
    nextCursor: null,
  });
});

test('marking one notification leaves the other unread', async () => {
  const buyer = await createBuyer(context);
  await notifyCompany(buyer);
  await notifyCompany(buyer);
  const [{ id }] = (await callAs(buyer).get('/notifications')).body.items;

  await callAs(buyer).post('/notifications/read', { ids: [id] });

  expect((await callAs(buyer).get('/notifications')).body.unreadCount).toBe(1);
});

test("a push is in the user's language", async () => {
  const buyer = await createBuyerWithDevice();
  await callAs(buyer).patch('/me', { language: 'hi' });

  await notifyCompany(buyer);
  await runJobs();

  expect(listPushes(buyer)).toMatchObject([{ payload: { tokens: [buyer.token], title: '₹1,180 का रिफ़ंड हुआ' } }]);
});

test('a failed push is retried', async () => {
  const buyer = await createBuyerWithDevice();
  vi.spyOn(context.push, 'send').mockRejectedValueOnce(new Error('Timeout'));
  await notifyCompany(buyer);
  await runJobs();

  await server.retryFailedJobs();

  expect(listPushes(buyer)).toHaveLength(1);
});

test('sign-out stops pushes', async () => {
  const buyer = await createBuyerWithDevice();
  await callAs().post('/auth/sign-out', { refreshToken: buyer.refreshToken });

  await notifyCompany(buyer);
  await runJobs();

  expect(listPushes(buyer)).toEqual([]);
});

test('the previous user of a device gets no push on it', async () => {
  const previousUser = await createBuyerWithDevice();
  await createBuyerWithDevice(previousUser.token);

  await notifyCompany(previousUser);
  await runJobs();

  expect(listPushes(previousUser)).toEqual([]);
});

test("a socket receives only its own company's events", async () => {
  const [buyer, otherBuyer] = [await createBuyer(context), await createBuyer(context)];
  const { events } = await connectSocket(server, buyer);

  await notifyCompany(otherBuyer, { event: { name: 'account.updated', data: {} } });
  await notifyCompany(buyer, { event: EVENT });
  await runJobs();

  await expect.poll(() => events).toEqual([EVENT]);
});
