import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { products } from '../../src/db/schema/catalog';
import { companies } from '../../src/db/schema/companies';
import { getCart } from '../../src/modules/cart/get-cart';
import { createBuyer, createColleague, createSeller, PUNE } from '../support/companies';
import { fillCart } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
let buyer, seller, product;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  const priceTiers = [
    { minQty: 1, unitPaise: 50_000 },
    { minQty: 10, unitPaise: 45_000 },
  ];
  product = await createProduct(context, seller, { priceTiers });
});

const setQuantity = ({ id }, qty) => callAs(buyer).patch('/cart', { lines: [{ productId: id, qty }] });
const readCart = async (query = '') => (await callAs(buyer).get(`/cart${query}`)).body;
const readLines = async () => (await readCart()).groups.flatMap((group) => group.lines);
const changeProduct = (changes) => context.db.update(products).set(changes).where(eq(products.id, product.id));
const createProducts = (count) => Promise.all(Array.from({ length: count }, () => createProduct(context, seller)));

test('a new cart is empty and has the default address', async () => {
  expect(await readCart()).toMatchObject({ groups: [], totalPaise: 0, address: { id: buyer.addressId } });
});

test('the tier price applies to the whole line', async () => {
  const { body } = await setQuantity(product, 10);

  expect(body).toMatchObject({ subtotalPaise: 450_000, totalPaise: 531_000 });
});

test('a write returns the cart that the next read returns', async () => {
  const [second, third] = await createProducts(2);
  await setQuantity(product, 2);

  const lines = [third, second, product].map(({ id }) => ({ productId: id, qty: 3 }));
  const { body } = await callAs(buyer).patch('/cart', { lines });

  expect(body.groups[0].lines.map((line) => line.id)).toEqual([product.id, third.id, second.id]);
  expect(await readCart()).toEqual(body);
});

test('a replayed write leaves the same quantity', async () => {
  await setQuantity(product, 3);
  await setQuantity(product, 3);

  expect(await readLines()).toMatchObject([{ qty: 3 }]);
});

test('quantity 0 removes the line', async () => {
  await setQuantity(product, 3);
  await setQuantity(product, 0);

  expect(await readLines()).toEqual([]);
});

test('the last quantity applies when a product is listed twice', async () => {
  await callAs(buyer).patch('/cart', { lines: [2, 5].map((qty) => ({ productId: product.id, qty })) });

  expect(await readLines()).toMatchObject([{ qty: 5 }]);
});

test('a colleague has a separate cart', async () => {
  await setQuantity(product, 3);

  const { body } = await callAs(await createColleague(context, buyer)).get('/cart');

  expect(body.groups).toEqual([]);
});

test('a quantity above the stock gets 409 with the available quantity', async () => {
  const { status, body } = await setQuantity(product, 101);

  expect(status).toBe(409);
  expect(body.error).toMatchObject({ code: 'insufficient_stock', details: { availableQty: 100 } });
});

test('a write with one refused line changes no line', async () => {
  const lines = [product.id, randomUUID()].map((productId) => ({ productId, qty: 1 }));

  const { body } = await callAs(buyer).patch('/cart', { lines });

  expect(body.error.code).toBe('product_unavailable');
  expect(await readLines()).toEqual([]);
});

test.each([-1, 1.5, 1_000_001, '3'])('quantity %j is refused with the name of the field', async (qty) => {
  const { status, body } = await setQuantity(product, qty);

  expect(status).toBe(400);
  expect(body.error.details.fields).toMatchObject([{ path: 'lines.0.qty' }]);
});

test('a seller in the delivery state charges CGST and SGST, and any other charges IGST', async () => {
  await fillCart(context, buyer, [
    product,
    await createProduct(context, await createSeller(context, { address: PUNE })),
  ]);

  expect((await readCart()).groups).toMatchObject([
    { taxSplit: 'intra', cgstPaise: 4500, sgstPaise: 4500, igstPaise: 0 },
    { taxSplit: 'inter', cgstPaise: 0, sgstPaise: 0, igstPaise: 9000 },
  ]);
});

test('the cart reports the gap to free shipping', async () => {
  const chargingSeller = await createSeller(context, { feePaise: 6000, freeAbovePaise: 200_000 });

  const { body } = await setQuantity(await createProduct(context, chargingSeller), 3);

  expect(body.groups).toMatchObject([{ shippingPaise: 6000, freeShippingGapPaise: 50_000 }]);
});

test('CGST and SGST for a delivery outside the GSTIN state are reported as not creditable', async () => {
  const { body: address } = await callAs(buyer).post('/addresses', { label: 'Pune plant', ...PUNE });
  await setQuantity(await createProduct(context, await createSeller(context, { address: PUNE })), 1);

  expect(await readCart(`?addressId=${address.id}`)).toMatchObject({
    placeOfSupplyWarning: 'itc_unavailable',
    nonCreditableTaxPaise: 9000,
  });
});

test("another company's address is not found", async () => {
  const otherBuyer = await createBuyer(context);

  expect((await callAs(buyer).get(`/cart?addressId=${otherBuyer.addressId}`)).status).toBe(404);
});

test('an undeliverable group stays in the cart, outside the total', async () => {
  const localSeller = await createSeller(context, { address: PUNE, zones: ['local'] });
  await fillCart(context, buyer, [product, await createProduct(context, localSeller)]);

  expect(await readCart()).toMatchObject({
    totalPaise: 59_000,
    groups: [{ totalPaise: 59_000 }, { shippingRule: null, totalPaise: 0, lines: [{ qty: 1 }] }],
  });
});

test.each([
  ['unavailable', 'the product is deactivated', () => changeProduct({ active: false })],
  ['insufficient_stock', 'the stock falls below it', () => changeProduct({ stock: 4 })],
  [
    'unavailable',
    'the seller loses its verification',
    () => context.db.update(companies).set({ verification: 'rejected' }).where(eq(companies.id, seller.companyId)),
  ],
])('a line is kept with the issue %s when %s', async (issue, _cause, changeCatalog) => {
  await setQuantity(product, 5);

  await changeCatalog();

  expect(await readCart()).toMatchObject({ totalPaise: 0, groups: [{ lines: [{ qty: 5, issue }] }] });
});

test('an unavailable line can be removed', async () => {
  await setQuantity(product, 5);
  await changeProduct({ active: false });

  expect((await setQuantity(product, 0)).body.groups).toEqual([]);
});

test('line 201 is refused', async () => {
  await fillCart(context, buyer, await createProducts(200));

  expect((await setQuantity(product, 1)).body.error.code).toBe('too_many_lines');
});

test('a total above ₹100 crore is refused', async () => {
  const machine = await createProduct(context, seller, { unitPaise: 100_000_000_000, stock: 1_000_000 });

  expect((await setQuantity(machine, 1_000_000)).body.error.code).toBe('total_too_large');
});

test('a cart above the total limit can be reduced', async () => {
  await setQuantity(product, 5);
  await changeProduct({ priceTiers: [{ minQty: 1, unitPaise: 100_000_000_000 }] });

  expect((await setQuantity(product, 4)).status).toBe(200);
});

test('a read takes one query and a write two, whatever the line count', async () => {
  const lines = await createProducts(20);
  const querySpy = vi.spyOn(context.db.$client, 'query');

  await fillCart(context, buyer, lines);
  await getCart(context, buyer);

  expect(querySpy).toHaveBeenCalledTimes(3);
  querySpy.mockRestore();
});
