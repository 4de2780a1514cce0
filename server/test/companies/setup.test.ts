import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { createBuyer, createGstin, createSeller, createUser, DELHI, PUNE } from '../support/companies';
import { createCreditOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

function createInput(overrides = {}) {
  return { kind: 'buyer', legalName: 'Okhla Pump Works', gstin: createGstin(), billingAddress: DELHI, ...overrides };
}

async function signUp(overrides?) {
  const client = callAs(await createUser(context));
  const response = await client.post('/companies', createInput(overrides));
  return { client, response, me: (await client.get('/me')).body };
}

test('company setup returns tokens with the role and company', async () => {
  const { response, me } = await signUp();

  expect(decodeJwt(response.body.accessToken)).toMatchObject({ role: 'buyer', companyId: me.company.id });
});

test("a buyer's billing address becomes its first delivery address", async () => {
  const { client } = await signUp();

  expect((await client.get('/addresses')).body.items).toMatchObject([DELHI]);
});

test('a seller starts as pending', async () => {
  const { me } = await signUp({ kind: 'seller' });

  expect(me.company.verification).toBe('pending');
});

test('a pending seller cannot use seller routes', async () => {
  const { client } = await signUp({ kind: 'seller' });

  expect((await client.get('/seller-orders')).body.error.code).toBe('seller_not_verified');
});

test('the state comes from the GSTIN, even when the billing address is in another state', async () => {
  const { me } = await signUp({ billingAddress: { ...PUNE, stateCode: undefined } });

  expect(me.company).toMatchObject({ stateCode: '07', billingAddress: { stateCode: '27' } });
});

test('a pasted GSTIN is stored normalised', async () => {
  const { me } = await signUp({ gstin: 'GSTIN: 07-zzzcz 9999z1zl ' });

  expect(me.company.gstin).toBe('07ZZZCZ9999Z1ZL');
});

test('a wrong check character is rejected, naming the field', async () => {
  const { response } = await signUp({ gstin: '07ZZZCZ9999Z1ZA' });

  expect(response.status).toBe(400);
  expect(response.body.error.details.fields).toEqual([{ path: 'gstin', message: 'has an invalid check character' }]);
});

test('concurrent setups by one user create one company', async () => {
  const client = callAs(await createUser(context));

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/companies', createInput())));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test("signing up with an existing company's GSTIN shows none of its orders, addresses, credit or team", async () => {
  const owner = await createBuyer(context, { address: PUNE });
  const order = await createCreditOrder(context, owner, [await createProduct(context, await createSeller(context))]);

  const { client } = await signUp({ gstin: owner.gstin });

  expect((await client.get('/orders')).body.items).toEqual([]);
  expect((await client.get(`/orders/${order.id}`)).status).toBe(404);
  expect((await client.get('/addresses')).body.items).toMatchObject([DELHI]);
  expect((await client.get('/credit')).body).toEqual({ account: null, dues: [] });
  expect((await client.get('/team')).body.members).toHaveLength(1);
});

test('a user changes its name', async () => {
  const { client } = await signUp();

  await client.patch('/me', { name: '  मीरा जोशी ' });

  expect((await client.get('/me')).body.user.name).toBe('मीरा जोशी');
});
