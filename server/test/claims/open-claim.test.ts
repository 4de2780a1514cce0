import { getIstDayEnd, HOUR_MS } from '@dhuri/domain';
import { expect, test } from 'vitest';
import { createClaim, declineClaim } from '../support/claims';
import { createBuyer, createSeller } from '../support/companies';
import { uploadPdf, uploadPhoto } from '../support/files';
import { createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

function postClaim({ buyer, subOrderId }, fields = {}, headers?) {
  return callAs(buyer).post(
    `/sub-orders/${subOrderId}/claims`,
    { reason: 'damaged', description: 'Two flutes are chipped', ...fields },
    headers,
  );
}

async function createClaimWithPhoto() {
  const sale = await createSale(context, 'delivered');
  const { body: claim } = await postClaim(sale, { photoIds: [await uploadPhoto(callAs(sale.buyer))] });
  return { ...sale, claim };
}

test('accepts a claim at 168 hours after delivery', async () => {
  const sale = await createSale(context, 'delivered');
  context.clock.advance(168 * HOUR_MS);

  expect(await postClaim(sale)).toMatchObject({ status: 201, body: { status: 'open' } });
});

test('refuses a claim after those 168 hours', async () => {
  const sale = await createSale(context, 'delivered');
  context.clock.advance(168 * HOUR_MS + 1);

  expect((await postClaim(sale)).body.error.code).toBe('claim_period_over');
});

test('refuses not_received until the ETA has passed', async () => {
  const sale = await createSale(context, 'shipped');

  expect((await postClaim(sale, { reason: 'not_received' })).body.error.code).toBe('claim_too_early');
});

test('accepts only not_received for an overdue sub-order', async () => {
  const sale = await createSale(context, 'shipped');
  context.clock.set(getIstDayEnd(sale.order.subOrders[0].eta));

  expect((await postClaim(sale, { reason: 'damaged' })).body.error.code).toBe('claim_reason_not_allowed');
  expect((await postClaim(sale, { reason: 'not_received' })).status).toBe(201);
});

test('opens one of two concurrent claims', async () => {
  const sale = await createSale(context, 'delivered');

  const responses = await Promise.all([postClaim(sale), postClaim(sale)]);

  expect(responses.map(({ body }) => body.error?.code ?? body.status).sort()).toEqual(['claim_already_open', 'open']);
});

test('returns the same claim when a request is replayed', async () => {
  const sale = await createSale(context, 'delivered');
  const first = await postClaim(sale, {}, { 'idempotency-key': 'key-1' });

  expect((await postClaim(sale, {}, { 'idempotency-key': 'key-1' })).body).toEqual(first.body);
});

test('accepts another claim once the first is decided', async () => {
  const sale = await createSale(context, 'delivered');
  await declineClaim(context, await createClaim(context, sale));

  expect((await postClaim(sale)).status).toBe(201);
});

test('refuses a PDF as a photo', async () => {
  const sale = await createSale(context, 'delivered');

  const { body } = await postClaim(sale, { photoIds: [await uploadPdf(callAs(sale.buyer))] });

  expect(body.error.code).toBe('file_kind_not_allowed');
});

test("flags the claim in the seller's order list", async () => {
  const { seller } = await createClaimWithPhoto();

  expect((await callAs(seller).get('/seller-orders')).body.items).toMatchObject([{ hasOpenClaim: true }]);
});

test('shows the claim to the seller', async () => {
  const { seller, claim } = await createClaimWithPhoto();

  expect((await callAs(seller).get(`/claims/${claim.id}`)).body).toEqual(claim);
});

test("serves the claim's photo to the seller", async () => {
  const { seller, claim } = await createClaimWithPhoto();

  expect((await callAs(seller).get(claim.photos[0].url)).headers.get('content-type')).toBe('image/jpeg');
});

test.each([
  ['another buyer', createBuyer],
  ['another seller', createSeller],
])('hides the claim and its photo from %s', async (_name, createMember) => {
  const { claim } = await createClaimWithPhoto();
  const client = callAs(await createMember(context));

  expect((await client.get(`/claims/${claim.id}`)).status).toBe(404);
  expect((await client.get(claim.photos[0].url)).status).toBe(404);
});

test("does not serve another claim's photo through one's own claim", async () => {
  const own = await createClaimWithPhoto();
  const other = await createClaimWithPhoto();

  expect((await callAs(own.buyer).get(`/claims/${own.claim.id}/photos/${other.claim.photos[0].id}`)).status).toBe(404);
});
