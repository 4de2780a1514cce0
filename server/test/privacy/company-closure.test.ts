import { randomUUID } from 'node:crypto';
import { PAYMENT_TIMEOUT_MS } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { payOrder } from '../../dev/checkout-steps';
import { runInTransaction } from '../../src/db/database';
import { claims } from '../../src/db/schema/claims';
import { lockListings } from '../../src/modules/catalog/listings/update-listings';
import { rejectClaim } from '../../src/modules/claims/decide-claim';
import { getCredit } from '../../src/modules/credit/get-credit';
import { acceptSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { getOrder } from '../../src/modules/orders/get-order';
import { createBuyer, createSeller, createUser } from '../support/companies';
import { deleteUser, getDeletionStatus } from '../support/deletion';
import { uploadPdf, uploadPhoto } from '../support/files';
import { createSale } from '../support/fulfilment';
import { approveCredit, createCreditOrder, createUnpaidOrder, fillCart, getCreditUsedPaise } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { createAcceptedQuote, createOpenRfq, createQuote } from '../support/rfqs';
import { findTablesContaining } from '../support/search-database';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runDueJobs } = server;
let buyer;
let seller;
let product;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

const getStatus = async ({ id }) => (await getOrder(context, buyer, id)).status;

test('a company without orders leaves no GSTIN or address', async () => {
  const address = { line1: '7, Kumbharwada Gali', city: 'Pune', pincode: '411026', stateCode: '27' };
  const proprietor = await createBuyer(context, { address });
  await approveCredit(context, proprietor);

  await deleteUser(server, proprietor);

  expect(await findTablesContaining(context, proprietor.gstin)).toEqual([]);
  expect(await findTablesContaining(context, address.line1)).toEqual([]);
});

test.each([
  ['buyer', createBuyer],
  ['seller', createSeller],
])('a %s with a quote but no order leaves no legal name', async (role, createMember) => {
  const legalName = `Proprietor ${randomUUID()}`;
  const parties = { buyer, seller, [role]: await createMember(context, { legalName }) };
  await createAcceptedQuote(context, parties.buyer, parties.seller);

  await deleteUser(server, parties[role]);

  expect(await findTablesContaining(context, legalName)).toEqual([]);
});

test('a buyer with only an unpaid order leaves no legal name, GSTIN or address', async () => {
  const legalName = `Proprietor ${randomUUID()}`;
  const address = { line1: '9, Tambat Ali', city: 'Pune', pincode: '411026', stateCode: '27' };
  const proprietor = await createBuyer(context, { legalName, address });
  await createUnpaidOrder(context, proprietor, [product]);

  await deleteUser(server, proprietor);

  for (const text of [legalName, proprietor.gstin, address.line1])
    expect(await findTablesContaining(context, text)).toEqual([]);
});

test('a seller with only an unpaid order leaves no GSTIN once that order expires', async () => {
  await createUnpaidOrder(context, buyer, [product]);
  await deleteUser(server, seller);

  context.clock.advance(PAYMENT_TIMEOUT_MS);
  await runDueJobs();

  expect(await findTablesContaining(context, seller.gstin)).toEqual([]);
});

test('a confirmed order keeps the GSTIN of its closed buyer', async () => {
  const order = await createCreditOrder(context, buyer, [product]);

  await deleteUser(server, buyer);

  expect((await getOrder(context, buyer, order.id)).buyer.gstin).toBe(buyer.gstin);
});

test('notifications about another seller with the same legal name remain', async () => {
  await createQuote(context, seller, await createOpenRfq(context, buyer));
  await createQuote(context, await createSeller(context), await createOpenRfq(context, buyer));

  await deleteUser(server, seller);

  expect((await callAs(buyer).get('/notifications')).body.items).toMatchObject([{ type: 'quote.sent' }]);
});

test("a seller's request does not wait for a catalogue import", async () => {
  const { status } = await runInTransaction(context.db, async (tx) => {
    await lockListings(tx);
    return callAs(seller).post('/me/deletion-request');
  });

  expect(status).toBe(204);
});

test("a closed company's invitation cannot be accepted", async () => {
  const invitee = await createUser(context);
  const { body } = await callAs(buyer).post('/team/invitations', { phone: invitee.phone });

  await callAs(buyer).post('/me/deletion-request');

  expect((await callAs(invitee).post(`/invitations/${body.id}/accept`, {})).status).toBe(404);
});

test("a buyer's RFQs and their attachments are deleted", async () => {
  const fileId = await uploadPdf(callAs(buyer));
  const rfq = await createOpenRfq(context, buyer, { attachmentIds: [fileId] });
  expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).status).toBe(200);

  await deleteUser(server, buyer);

  expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).status).toBe(404);
  expect(await findTablesContaining(context, fileId)).toEqual([]);
});

test("a buyer's unpaid order is cancelled and its stock released", async () => {
  const order = await createUnpaidOrder(context, buyer, [product]);

  await deleteUser(server, buyer);

  expect(await getStatus(order)).toBe('cancelled');
  expect(await getStock(context, product)).toBe(100);
});

test("a buyer's debt remains, and its limit ends", async () => {
  const order = await createCreditOrder(context, buyer, [product]);

  await deleteUser(server, buyer);

  expect((await getCredit(context, buyer.companyId)).account).toMatchObject({
    limitPaise: 0,
    usedPaise: order.totalPaise,
  });
});

test("a buyer's claim keeps its evidence until it is decided", async () => {
  const { subOrderId } = await createSale(context, 'delivered', { buyer, seller });
  const photoId = await uploadPhoto(callAs(buyer));
  await callAs(buyer).post(`/sub-orders/${subOrderId}/claims`, {
    reason: 'damaged',
    description: 'Chipped',
    photoIds: [photoId],
  });
  const [claim] = await context.db.select().from(claims).where(eq(claims.subOrderId, subOrderId));
  await deleteUser(server, buyer);
  expect(await findTablesContaining(context, photoId)).toEqual(['claims', 'files']);

  await runInTransaction(context.db, (tx) => rejectClaim(context, tx, { claimNumber: claim.number, outcome: 'Worn' }));
  await runDueJobs();

  expect(await findTablesContaining(context, photoId)).toEqual([]);
});

test("a seller's products cannot be added to a cart, even before any job runs", async () => {
  await callAs(seller).post('/me/deletion-request');

  await expect(fillCart(context, buyer, [product])).rejects.toMatchObject({ code: 'product_unavailable' });
});

test("a seller's listings are erased", async () => {
  await createProduct(context, seller, { description: 'Ground in our Ambattur shed' });

  await deleteUser(server, seller);

  expect(await findTablesContaining(context, 'Ambattur shed')).toEqual([]);
});

test("a seller's open quote ends", async () => {
  const rfq = await createOpenRfq(context, buyer);
  await createQuote(context, seller, rfq);

  await deleteUser(server, seller);

  expect((await callAs(buyer).get(`/rfqs/${rfq.id}`)).body.quotes).toMatchObject([{ status: 'expired' }]);
});

test("a seller's unshipped order is cancelled and its credit released", async () => {
  const order = await createCreditOrder(context, buyer, [product]);
  await acceptSubOrder(context, seller, order.subOrders[0].id);

  await deleteUser(server, seller);

  expect(await getStatus(order)).toBe('cancelled');
  expect(await getCreditUsedPaise(context, buyer)).toBe(0);
});

test("a seller's shipped order is left as it is", async () => {
  const { order } = await createSale(context, 'shipped', { buyer, seller });

  await deleteUser(server, seller);

  expect(await getStatus(order)).toBe('partially_shipped');
});

test('an order that is paid after its seller closed is refunded', async () => {
  const order = await createUnpaidOrder(context, buyer, [product]);
  await deleteUser(server, seller);

  await payOrder(context, buyer, order.id);
  await runDueJobs();

  const { subOrders } = await getOrder(context, buyer, order.id);
  expect(subOrders).toMatchObject([{ status: 'cancelled', refunds: [{ amountPaise: order.totalPaise }] }]);
  expect(await getDeletionStatus(server, seller)).toBe('done');
});
