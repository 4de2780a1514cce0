import { beforeEach, expect, test } from 'vitest';
import { simulateSupport } from '../../dev/simulator/simulate-support';
import { runInTransaction } from '../../src/db/database';
import { closeTicket, replyToTicket } from '../../src/modules/support/answer-ticket';
import { createBuyer, createColleague, createSeller } from '../support/companies';
import { PDF_CONTENT, uploadPdf } from '../support/files';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;
const seller = await createSeller(context);
const product = await createProduct(context, seller);
let buyer;
let client;

beforeEach(async () => {
  buyer = await createBuyer(context);
  client = callAs(buyer);
});

const postTicket = (overrides?, caller = client, headers?) =>
  caller.post('/tickets', { topic: 'technical', text: 'Which tap suits SS 304?', ...overrides }, headers);
const createTicket = async (overrides?) => (await postTicket(overrides)).body;
const getTicket = async ({ id }) => (await client.get(`/tickets/${id}`)).body;
const runAsOperator = (useCase, { reference }, text?) =>
  runInTransaction(context.db, (tx) => useCase(context, tx, { ticketNumber: Number(reference.slice(3)), text }));

test('the thread lists both sides in order', async () => {
  const ticket = await createTicket();

  await runAsOperator(replyToTicket, ticket, 'A spiral flute tap.');
  await client.post(`/tickets/${ticket.id}/messages`, { text: 'Thanks' });

  expect((await getTicket(ticket)).messages).toMatchObject([
    { from: 'user', text: 'Which tap suits SS 304?' },
    { from: 'support', text: 'A spiral flute tap.' },
    { from: 'user', text: 'Thanks' },
  ]);
});

test('a reply emits ticket.message', async () => {
  const ticket = await createTicket();
  await runJobs();
  const { events } = await connectSocket(server, buyer);

  await runAsOperator(replyToTicket, ticket, 'A spiral flute tap.');
  await runJobs();

  await expect.poll(() => events).toContainEqual({ name: 'ticket.message', data: { ticketId: ticket.id } });
});

test('a reply leaves a notification that opens the ticket', async () => {
  const ticket = await createTicket();

  await runAsOperator(replyToTicket, ticket, 'A spiral flute tap.');

  expect((await client.get('/notifications')).body.items).toMatchObject([
    { target: { kind: 'ticket', id: ticket.id } },
  ]);
});

test('the list shows the latest message', async () => {
  await runAsOperator(replyToTicket, await createTicket(), 'A spiral flute tap.');

  const { body } = await client.get('/tickets');

  expect(body.items).toMatchObject([{ lastMessage: { from: 'support', text: 'A spiral flute tap.' } }]);
});

test('paging returns every ticket once, newest first', async () => {
  const ids = [];
  for (let index = 0; index < 21; index += 1) ids.unshift((await createTicket()).id);

  const firstPage = (await client.get('/tickets')).body;
  const secondPage = (await client.get(`/tickets?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
});

test('a replayed request creates one ticket', async () => {
  await Promise.all([1, 2].map(() => postTicket({}, client, { 'idempotency-key': 'key' })));

  expect((await client.get('/tickets')).body.items).toHaveLength(1);
});

test('a bulk schedule is stored in date order with its product', async () => {
  const schedule = [
    { qty: 500, date: '2027-02-10' },
    { qty: 200, date: '2027-01-10' },
  ];

  const ticket = await createTicket({ topic: 'bulk_scheduling', productId: product.id, schedule });

  expect(ticket).toMatchObject({ product: { name: product.name, unit: 'piece' }, schedule: schedule.toReversed() });
});

test.each([
  ['bulk scheduling without a schedule', { topic: 'bulk_scheduling' }, 'schedule'],
  ['a past date', { topic: 'bulk_scheduling', schedule: [{ qty: 1, date: '2027-01-09' }] }, 'schedule.0.date'],
  ['a blank message', { text: '  ' }, 'text'],
  ['a NUL character', { text: 'a\0b' }, 'text'],
])('rejects %s, naming the field', async (_name, overrides, path) => {
  expect((await createTicket(overrides)).error.details.fields).toMatchObject([{ path }]);
});

test('a ticket names its order', async () => {
  const { id, reference } = await createPaidOrder(context, buyer, [product]);

  expect((await createTicket({ orderId: id })).order).toEqual({ id, reference });
});

test("another company's order is not found", async () => {
  const order = await createPaidOrder(context, await createBuyer(context), [product]);

  expect((await postTicket({ orderId: order.id })).status).toBe(404);
});

test('a seller can refer to a paid order, but not to an unpaid one', async () => {
  const paidOrder = await createPaidOrder(context, buyer, [product]);
  const unpaidOrder = await createUnpaidOrder(context, buyer, [product]);

  expect((await postTicket({ orderId: paidOrder.id }, callAs(seller))).status).toBe(201);
  expect((await postTicket({ orderId: unpaidOrder.id }, callAs(seller))).status).toBe(404);
});

test('a pending seller can open a ticket', async () => {
  const pendingSeller = await createSeller(context, { verification: 'pending' });

  expect((await postTicket({}, callAs(pendingSeller))).status).toBe(201);
});

test('a message may consist of an attachment, which its sender can download', async () => {
  const { id } = await createTicket();

  const { body } = await client.post(`/tickets/${id}/messages`, { text: '', attachmentIds: [await uploadPdf(client)] });

  expect((await client.get(body.messages[1].attachments[0].url)).body).toEqual(PDF_CONTENT);
});

test('a colleague can neither read, answer nor download from the ticket', async () => {
  const { id, messages } = await createTicket({ attachmentIds: [await uploadPdf(client)] });
  const colleague = callAs(await createColleague(context, buyer));

  expect((await colleague.get(`/tickets/${id}`)).status).toBe(404);
  expect((await colleague.post(`/tickets/${id}/messages`, { text: 'Hello' })).status).toBe(404);
  expect((await colleague.get(messages[0].attachments[0].url)).status).toBe(404);
});

test('a ticket does not serve a file that is not attached to it', async () => {
  const { id } = await createTicket();
  const otherFileId = await uploadPdf(callAs(seller));

  expect((await client.get(`/tickets/${id}/attachments/${otherFileId}`)).status).toBe(404);
});

test("the user's message reopens a closed ticket", async () => {
  const ticket = await createTicket();
  await runAsOperator(closeTicket, ticket);
  expect((await getTicket(ticket)).status).toBe('closed');

  const { body } = await client.post(`/tickets/${ticket.id}/messages`, { text: 'It broke again' });

  expect(body.status).toBe('open');
});

test('support cannot reply to a closed ticket', async () => {
  const ticket = await createTicket();
  await runAsOperator(closeTicket, ticket);

  await expect(runAsOperator(replyToTicket, ticket, 'Hello')).rejects.toMatchObject({ code: 'ticket_closed' });
});

test('the simulator replies once to a waiting ticket', async () => {
  const ticket = await createTicket();
  context.clock.advance(10_000);

  await simulateSupport(context);
  await simulateSupport(context);

  expect((await getTicket(ticket)).messages.map(({ from }) => from)).toEqual(['user', 'support']);
});
