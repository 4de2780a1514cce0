import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { products } from '../../src/db/schema/catalog';
import { companies } from '../../src/db/schema/companies';
import { orders } from '../../src/db/schema/orders';
import { shippingRules } from '../../src/db/schema/shipping';
import { createBuyer, createSeller, PUNE } from '../support/companies';
import { forceRace } from '../support/force-race';
import { createCheckoutBody, createPaidOrder, fillCart } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
let buyer, seller, product;

beforeEach(async () => {
  buyer = await createBuyer(context, { userName: 'Test Buyer' });
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

async function prepareCheckout(lines, user = buyer) {
  await fillCart(context, user, lines);
  return createCheckoutBody(context, user);
}

const postOrder = (body, { user = buyer, key = randomUUID() } = {}) =>
  callAs(user).post('/orders', body, { 'idempotency-key': key });
const countOrders = () => context.db.$count(orders, eq(orders.buyerCompanyId, buyer.companyId));
const changeProduct = (changes) => context.db.update(products).set(changes).where(eq(products.id, product.id));
const changePrice = (unitPaise) => changeProduct({ priceTiers: [{ minQty: 1, unitPaise }] });
const readCartLines = async () => (await callAs(buyer).get('/cart')).body.groups.flatMap((group) => group.lines);

test('a cart from two sellers becomes one order with two sub-orders', async () => {
  const puneProduct = await createProduct(context, await createSeller(context, { address: PUNE }));

  const { status, body } = await postOrder(await prepareCheckout([{ product, qty: 2 }, puneProduct]));

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'payment_pending',
    totalPaise: 177_000,
    paymentDeadline: '2027-01-10T06:30:00.000Z',
    subOrders: [{ totalPaise: 118_000 }, { totalPaise: 59_000 }],
  });
});

test('checkout takes the stock', async () => {
  await postOrder(await prepareCheckout([{ product, qty: 7 }]));

  expect(await getStock(context, product)).toBe(93);
});

test('checkout empties the cart', async () => {
  await postOrder(await prepareCheckout([{ product, qty: 7 }]));

  expect(await readCartLines()).toEqual([]);
});

test('an undeliverable group stays in the cart while the other is ordered', async () => {
  const excluded = await createProduct(context, await createSeller(context, { address: PUNE, zones: ['local'] }));

  const { body } = await postOrder(await prepareCheckout([product, excluded]));

  expect(body.subOrders).toMatchObject([{ sellerId: seller.companyId }]);
  expect(await readCartLines()).toMatchObject([{ id: excluded.id }]);
});

test.each([52_000, 48_000])('a unit price that became %i gets 409 with the diff', async (unitPaise) => {
  const body = await prepareCheckout([product]);
  await changePrice(unitPaise);

  const response = await postOrder(body);

  expect(response.status).toBe(409);
  expect(response.body.error).toMatchObject({
    code: 'price_changed',
    details: { lines: [{ id: product.id, expected: { unitPaise: 50_000 }, current: { unitPaise } }] },
  });
  expect(await countOrders()).toBe(0);
});

test('a changed shipping fee gets 409 with the new cart', async () => {
  const body = await prepareCheckout([product]);
  await context.db.update(shippingRules).set({ feePaise: 10_000 }).where(eq(shippingRules.sellerId, seller.companyId));

  const { error } = (await postOrder(body)).body;

  expect(error.details).toMatchObject({ lines: [], expectedShippingPaise: 0, cart: { shippingPaise: 10_000 } });
});

test('two price changes that cancel out are still reported', async () => {
  const other = await createProduct(context, seller);
  const body = await prepareCheckout([product, other]);
  await changePrice(60_000);
  const priceTiers = [{ minQty: 1, unitPaise: 40_000 }];
  await context.db.update(products).set({ priceTiers }).where(eq(products.id, other.id));

  expect((await postOrder(body)).body.error.details.lines).toHaveLength(2);
});

test('a line added on another device is reported', async () => {
  const body = await prepareCheckout([product]);
  await fillCart(context, buyer, [await createProduct(context, seller)]);

  expect((await postOrder(body)).body.error.details.lines).toMatchObject([{ expected: null, current: { qty: 1 } }]);
});

test('the lines of a seller that lost its verification are reported as left out', async () => {
  const body = await prepareCheckout([product]);
  await context.db.update(companies).set({ verification: 'rejected' }).where(eq(companies.id, seller.companyId));

  expect((await postOrder(body)).body.error.details.lines).toMatchObject([{ id: product.id, current: null }]);
});

test('stock that fell below the quantity gets 409 with the available quantity', async () => {
  const body = await prepareCheckout([{ product, qty: 5 }]);
  await changeProduct({ stock: 4 });

  expect((await postOrder(body)).body.error).toMatchObject({
    code: 'insufficient_stock',
    details: { availableQty: 4 },
  });
});

test('a key whose request was refused works for the confirmed prices', async () => {
  const key = randomUUID();
  const body = await prepareCheckout([product]);
  await changePrice(52_000);
  await postOrder(body, { key });

  expect((await postOrder(await createCheckoutBody(context, buyer), { key })).status).toBe(201);
});

test('a checkout without an Idempotency-Key is refused', async () => {
  expect((await callAs(buyer).post('/orders', await prepareCheckout([product]))).status).toBe(400);
});

test('20 concurrent requests with one idempotency key create one order', async () => {
  const body = await prepareCheckout([product]);
  const key = randomUUID();

  const responses = await Promise.all(Array.from({ length: 20 }, () => postOrder(body, { key })));

  expect(responses.map((response) => response.body)).toEqual(Array(20).fill(responses[0].body));
  expect(await countOrders()).toBe(1);
});

test('two concurrent checkouts of one cart with different keys create one order', async () => {
  const body = await prepareCheckout([product]);

  const responses = await forceRace(context, {
    lockQuery: `select from products where id = '${product.id}' for update`,
    contenders: [() => postOrder(body), () => postOrder(body)],
  });

  expect(responses.map((response) => response.body.error?.code).sort()).toEqual(['cart_empty', undefined]);
});

test('50 concurrent buyers for 10 units sell exactly 10', async () => {
  await changeProduct({ stock: 10 });
  const checkouts = [];
  for (let index = 0; index < 50; index++) {
    const user = await createBuyer(context);
    checkouts.push({ user, body: await prepareCheckout([product], user) });
  }

  const responses = await Promise.all(checkouts.map(({ user, body }) => postOrder(body, { user })));

  expect(responses.filter((response) => response.status === 201)).toHaveLength(10);
  expect(responses.filter((response) => response.body.error?.code === 'insufficient_stock')).toHaveLength(40);
  expect(await getStock(context, product)).toBe(0);
});

test('carts with the same products in opposite order both check out', async () => {
  const other = await createProduct(context, seller);
  const user = await createBuyer(context);
  const [firstBody, secondBody] = [
    await prepareCheckout([product, other]),
    await prepareCheckout([other, product], user),
  ];

  const responses = await forceRace(context, {
    lockQuery: `select from products where seller_id = '${seller.companyId}' for update`,
    contenders: [() => postOrder(firstBody), () => postOrder(secondBody, { user })],
  });

  expect(responses.map((response) => response.status)).toEqual([201, 201]);
});

test('later edits of the product and the companies do not change the order', async () => {
  const order = await createPaidOrder(context, buyer, [product], { poNumber: '2027/014' });

  await changeProduct({ name: 'Renamed', gstRatePct: 5, priceTiers: [{ minQty: 1, unitPaise: 1 }] });
  await context.db.update(companies).set({ legalName: 'Renamed' });

  expect((await callAs(buyer).get(`/orders/${order.id}`)).body).toEqual(order);
});

test('each line records its share of shipping and its tax', async () => {
  const chargingSeller = await createSeller(context, { feePaise: 10_000 });
  const lines = [
    await createProduct(context, chargingSeller, { unitPaise: 30_000 }),
    await createProduct(context, chargingSeller, { unitPaise: 10_000, gstRatePct: 5 }),
  ];

  const order = await createPaidOrder(context, buyer, lines);

  expect(order.subOrders[0].lines).toMatchObject([
    { shippingSharePaise: 7500, taxablePaise: 37_500, cgstPaise: 3375, sgstPaise: 3375 },
    { shippingSharePaise: 2500, taxablePaise: 12_500, cgstPaise: 313, sgstPaise: 313 },
  ]);
});

test('the buyer is the delivery contact when the address names none', async () => {
  const order = await createPaidOrder(context, buyer, [product]);

  expect(order).toMatchObject({ contactName: 'Test Buyer', contactPhone: buyer.phone, placedByName: 'Test Buyer' });
});
