import { beforeEach, expect, test } from 'vitest';
import { createBuyer, createColleague, createSeller, PUNE } from '../support/companies';
import { createPaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const UNIT_2 = { label: 'Unit 2', line1: PUNE.line1, city: PUNE.city, pincode: PUNE.pincode };
const UNLISTED_PINCODE = '999998';
let buyer;
let client;

beforeEach(async () => {
  buyer = await createBuyer(context);
  client = callAs(buyer);
});

const addAddress = (overrides?, headers?) => client.post('/addresses', { ...UNIT_2, ...overrides }, headers);
const listLabels = async (caller = client) => (await caller.get('/addresses')).body.items.map(({ label }) => label);

test("the state and coordinates default to the pin code's", async () => {
  const { body } = await addAddress();

  expect(body).toMatchObject({ stateCode: '27', lat: expect.closeTo(18.6, 0), lng: expect.closeTo(73.8, 0) });
});

test("a chosen state overrides the pin code's", async () => {
  expect((await addAddress({ stateCode: '30' })).body.stateCode).toBe('30');
});

test('an unlisted pin code requires a state', async () => {
  const { body } = await addAddress({ pincode: UNLISTED_PINCODE });

  expect(body.error.details.fields).toMatchObject([{ path: 'stateCode' }]);
});

test('a pin code that starts with 0 is rejected', async () => {
  expect((await addAddress({ pincode: '012345' })).body.error.details.fields).toMatchObject([{ path: 'pincode' }]);
});

test('the contact number is normalised', async () => {
  expect((await addAddress({ contactPhone: '098765 43210' })).body.contactPhone).toBe('+919876543210');
});

test('a replay returns the same address', async () => {
  const first = await addAddress({}, { 'idempotency-key': 'key' });

  const second = await addAddress({}, { 'idempotency-key': 'key' });

  expect(second.body).toEqual(first.body);
});

test('the 101st address is refused', async () => {
  await Promise.all(Array.from({ length: 99 }, () => addAddress()));

  expect((await addAddress()).body.error).toMatchObject({ code: 'address_limit', details: { maxCount: 100 } });
});

test('colleagues share the address book', async () => {
  await addAddress();

  expect(await listLabels(callAs(await createColleague(context, buyer)))).toEqual(['Main works', 'Unit 2']);
});

test('the address that was made the default last comes first', async () => {
  const { body } = await addAddress();
  await addAddress({ label: 'Unit 3', makeDefault: true });

  await client.put(`/addresses/${body.id}`, { ...UNIT_2, makeDefault: true });

  expect(await listLabels()).toEqual(['Unit 2', 'Unit 3', 'Main works']);
});

test('an update clears the values that it omits', async () => {
  const { body } = await addAddress({ contactName: 'Stores', contactPhone: '9876543210' });

  const updated = await client.put(`/addresses/${body.id}`, { ...UNIT_2, pincode: UNLISTED_PINCODE, stateCode: '27' });

  expect(updated.body).toMatchObject({ contactName: null, contactPhone: null, lat: null, lng: null });
});

test('an order keeps an address that is deleted later', async () => {
  const order = await createPaidOrder(context, buyer, [await createProduct(context, await createSeller(context))]);
  await addAddress();

  await client.delete(`/addresses/${buyer.addressId}`);

  expect(await listLabels()).toEqual(['Unit 2']);
  expect((await client.get(`/orders/${order.id}`)).body.deliveryAddress).toEqual(order.deliveryAddress);
});

test('concurrent deletions leave one address', async () => {
  const { body } = await addAddress();

  const responses = await Promise.all([buyer.addressId, body.id].map((id) => client.delete(`/addresses/${id}`)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test("another company's address is not found", async () => {
  const { body } = await addAddress();
  const otherClient = callAs(await createBuyer(context));

  expect((await otherClient.put(`/addresses/${body.id}`, UNIT_2)).status).toBe(404);
  expect((await otherClient.delete(`/addresses/${body.id}`)).status).toBe(404);
});
