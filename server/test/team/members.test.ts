import { beforeEach, expect, test } from 'vitest';
import { createBuyer, createColleague, createSeller, createUser } from '../support/companies';
import { createPaidOrder, fillCart } from '../support/orders';
import { createProduct } from '../support/products';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;
const product = await createProduct(context, await createSeller(context));
let manager;
let colleague;

beforeEach(async () => {
  manager = await createBuyer(context);
  colleague = await createColleague(context, manager, 'Meera Joshi');
});

const removeMember = (member, caller = manager) => callAs(caller).delete(`/team/members/${member.userId}`);

test("removal ends the member's tokens at once", async () => {
  await removeMember(colleague);

  expect((await callAs(colleague).get('/orders')).status).toBe(401);
  expect((await callAs().post('/auth/refresh', { refreshToken: colleague.refreshToken })).status).toBe(401);
});

test("removal disconnects the member's socket", async () => {
  const { socket } = await connectSocket(server, colleague);

  await removeMember(colleague);
  await runJobs();

  await expect.poll(() => socket.connected).toBe(false);
});

test('a removed member signs in again without a company', async () => {
  await removeMember(colleague);

  const { body } = await callAs(await createUser(context, colleague.phone)).get('/me');

  expect(body.company).toBeNull();
});

test('a removed member who is invited back has an empty cart', async () => {
  await fillCart(context, colleague, [product]);
  await removeMember(colleague);
  const invitation = await callAs(manager).post('/team/invitations', { phone: colleague.phone });
  const client = callAs(await createUser(context, colleague.phone));

  await client.post(`/invitations/${invitation.body.id}/accept`, {});

  expect((await client.get('/cart')).body.groups).toEqual([]);
});

test("a removed member's order stays with the company and names who placed it", async () => {
  const order = await createPaidOrder(context, colleague, [product]);

  await removeMember(colleague);

  expect((await callAs(manager).get(`/orders/${order.id}`)).body.placedByName).toBe('Meera Joshi');
});

test('a colleague cannot remove the manager', async () => {
  expect((await removeMember(manager, colleague)).body.error.code).toBe('not_team_manager');
});

test('the manager cannot remove itself', async () => {
  expect((await removeMember(manager)).body.error.code).toBe('cannot_remove_self');
});

test("another company's member is not found", async () => {
  expect((await removeMember(colleague, await createBuyer(context))).status).toBe(404);
});
