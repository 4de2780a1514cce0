import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { getStorageKey } from '../../src/modules/files/stored-files';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { createBuyer, createColleague, createPhone, createSeller, createUser, PUNE } from '../support/companies';
import { deleteUser, getDeletionStatus } from '../support/deletion';
import { PDF_CONTENT, uploadPdf } from '../support/files';
import { forceRace } from '../support/force-race';
import { createCreditOrder, createPaidOrder, fillCart } from '../support/orders';
import { createProduct } from '../support/products';
import { findTablesContaining } from '../support/search-database';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs, runDueJobs } = server;
const seller = await createSeller(context);
const product = await createProduct(context, seller);

const createKeyHeader = () => ({ 'idempotency-key': randomUUID() });
const getOrder = async (member, { id }) => (await callAs(member).get(`/orders/${id}`)).body;

async function deliverOrder({ subOrders: [{ id }] }) {
  await acceptSubOrder(context, seller, id);
  await shipSubOrder(context, seller, { subOrderId: id, courier: 'Delhivery', awb: '1234' });
  await deliverSubOrder(context, seller, id);
}

/** Stores the person's name and number through every feature that takes them. `writer` saves the address. */
async function recordPerson(person, name, writer) {
  const client = callAs(person);
  await callAs().post('/auth/otp/request', { phone: person.phone });
  await callAs(await createBuyer(context)).post('/team/invitations', { phone: person.phone }, createKeyHeader());
  const address = { ...PUNE, label: 'Unit 2', contactName: name, contactPhone: person.phone };
  const addressId = (await callAs(writer).post('/addresses', address, createKeyHeader())).body.id;
  await callAs(writer).post('/addresses', { ...address, contactName: name.toUpperCase(), contactPhone: null });

  await deliverOrder(await createCreditOrder(context, person, [product]));
  await deliverOrder(await createPaidOrder(context, writer, [product], { addressId }));
  await fillCart(context, person, [product]);
  await client.upload(`${name} draft.pdf`, PDF_CONTENT, createKeyHeader());
  const attachmentIds = [(await client.upload(`${name}.pdf`, PDF_CONTENT)).body.id];
  await client.post(
    '/tickets',
    { topic: 'technical', text: `${name}, ${person.phone}`, attachmentIds },
    createKeyHeader(),
  );
}

async function findTablesNaming(person, name) {
  const nationalNumber = person.phone.slice(3);
  return [...(await findTablesContaining(context, nationalNumber)), ...(await findTablesContaining(context, name))];
}

test("no table holds a last member's number or name after deletion", async () => {
  const name = 'Vasudha Kirloskari';
  const person = await createBuyer(context, { userName: name });
  await recordPerson(person, name, person);
  expect(await findTablesNaming(person, name)).toEqual(
    expect.arrayContaining([
      'users',
      'addresses',
      'orders',
      'invitations',
      'ticket_messages',
      'files',
      'idempotency_keys',
    ]),
  );

  await deleteUser(server, person);

  expect(await findTablesNaming(person, name)).toEqual([]);
});

test("no table holds a colleague's number or name after deletion, whoever typed them", async () => {
  const name = 'Tarakesh Bhimavar';
  const manager = await createBuyer(context);
  const person = await createColleague(context, manager, name);
  await recordPerson(person, name, manager);

  await deleteUser(server, person);

  expect(await findTablesNaming(person, name)).toEqual([]);
});

test("the job queue does not hold the person's number or name while the erasure waits", async () => {
  const name = 'Ishwari Dandekari';
  const person = await createBuyer(context, { userName: name });
  await recordPerson(person, name, person);

  await callAs(person).post('/me/deletion-request');

  expect(await findTablesContaining(context, person.userId)).toContain('_private_jobs');
  expect(await findTablesNaming(person, name)).not.toContain('_private_jobs');
});

test('orders and invoices remain, without the name of who placed them', async () => {
  const manager = await createBuyer(context);
  const person = await createColleague(context, manager, 'Meera Joshi');
  const order = await createPaidOrder(context, person, [product]);
  const subOrderId = order.subOrders[0].id;
  await deliverOrder(order);
  const invoice = { fileId: await uploadPdf(callAs(seller)), invoiceNo: 'INV-1', invoiceDate: '2027-01-10' };
  await callAs(seller).post(`/seller-orders/${subOrderId}/invoices`, invoice);

  await deleteUser(server, person);

  expect(await getOrder(manager, order)).toMatchObject({ totalPaise: order.totalPaise, placedByName: null });
  expect((await callAs(manager).get(`/sub-orders/${subOrderId}/invoice`)).body).toEqual(PDF_CONTENT);
});

test('the tokens of every session stop working before any job runs', async () => {
  const person = await createBuyer(context);
  const secondSession = await createUser(context, person.phone);

  await callAs(person).post('/me/deletion-request');

  expect((await callAs(person).get('/me')).status).toBe(401);
  expect((await callAs(secondSession).get('/me')).status).toBe(401);
  expect((await callAs().post('/auth/refresh', { refreshToken: person.refreshToken })).status).toBe(401);
});

test('the socket is disconnected', async () => {
  const person = await createBuyer(context);
  const { socket } = await connectSocket(server, person);

  await deleteUser(server, person);

  await expect.poll(() => socket.connected).toBe(false);
});

test('the old token cannot connect a socket', async () => {
  const person = await createBuyer(context);

  await deleteUser(server, person);

  await expect(connectSocket(server, person)).rejects.toThrow('unauthenticated');
});

test('the content of a ticket attachment is removed from storage', async () => {
  const person = await createBuyer(context);
  const fileId = await uploadPdf(callAs(person));
  await callAs(person).post('/tickets', { topic: 'technical', text: 'See the file', attachmentIds: [fileId] });

  await deleteUser(server, person);

  expect(await context.storage.read(getStorageKey(fileId))).toBeFalsy();
});

describe('an order that is open at the deletion', () => {
  let manager, person, order;

  beforeEach(async () => {
    manager = await createBuyer(context);
    person = await createColleague(context, manager, 'Meera Joshi');
    order = await createPaidOrder(context, person, [product]);
    await deleteUser(server, person);
  });

  test('keeps its delivery contact', async () => {
    expect((await getOrder(manager, order)).contactPhone).toBe(person.phone);
  });

  test('keeps the request from completing', async () => {
    expect(await getDeletionStatus(server, person)).toBe('received');
  });

  test('loses its delivery contact once it is delivered', async () => {
    await deliverOrder(order);
    await runDueJobs();

    expect(await getOrder(manager, order)).toMatchObject({ contactName: null, contactPhone: null });
  });

  test('completes the request once it is delivered', async () => {
    await deliverOrder(order);
    await runDueJobs();

    expect(await getDeletionStatus(server, person)).toBe('done');
  });
});

test("other people's contacts stay", async () => {
  const manager = await createBuyer(context, { userName: 'Anil Rao' });
  const contact = { contactName: 'Stores', contactPhone: createPhone() };
  await callAs(manager).post('/addresses', { ...PUNE, label: 'Unit 2', ...contact });
  const order = await createPaidOrder(context, manager, [product]);
  await deliverOrder(order);

  await deleteUser(server, await createColleague(context, manager));

  expect((await callAs(manager).get('/addresses')).body.items[1]).toMatchObject(contact);
  expect((await getOrder(manager, order)).contactName).toBe('Anil Rao');
});

test('the longest-standing colleague becomes the manager', async () => {
  const manager = await createBuyer(context);
  const senior = await createColleague(context, manager);
  context.clock.advance(1000);
  const junior = await createColleague(context, manager);

  await deleteUser(server, manager);

  expect((await callAs(junior).get('/team')).body.members).toMatchObject([
    { id: senior.userId, isTeamManager: true },
    { id: junior.userId, isTeamManager: false },
  ]);
});

test('the company closes when all members delete their data at once', async () => {
  const manager = await createBuyer(context, { legalName: 'Concurrent Castings' });
  const members = [manager, await createColleague(context, manager), await createColleague(context, manager)];

  const responses = await Promise.all(members.map((member) => callAs(member).post('/me/deletion-request')));
  await runJobs();

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await findTablesContaining(context, 'Concurrent Castings')).toEqual([]);
});

test('the number signs up again as a new user', async () => {
  const person = await createBuyer(context, { userName: 'Anil Rao' });
  await callAs(person).post('/me/deletion-request');

  const newUser = await createUser(context, person.phone);
  await runJobs();

  expect(newUser.userId).not.toBe(person.userId);
  expect((await callAs(newUser).get('/me')).body).toMatchObject({ user: { name: null }, company: null });
});

test.each([
  ['a user without a company', () => createUser(context)],
  ['a pending seller', () => createSeller(context, { verification: 'pending' })],
])('%s can be deleted', async (_name, createPerson) => {
  const person = await createPerson();

  await deleteUser(server, person);

  expect(await getDeletionStatus(server, person)).toBe('done');
});

test('the grievance contact is public', async () => {
  expect((await callAs().get('/grievance-contact')).body).toEqual(context.config.grievanceContact);
});

test('a deletion does not deadlock with the acceptance of an invitation', async () => {
  const invitee = await createUser(context);
  const { body: invitation } = await callAs(await createBuyer(context)).post('/team/invitations', {
    phone: invitee.phone,
  });

  const responses = await forceRace(context, {
    lockQuery: `select from users where id = '${invitee.userId}' for update`,
    contenders: [
      () => callAs(invitee).post('/me/deletion-request'),
      () => callAs(invitee).post(`/invitations/${invitation.id}/accept`, {}),
    ],
  });

  expect(responses.map(({ status }) => status)).toEqual([204, 404]);
});
