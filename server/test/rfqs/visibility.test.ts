import { beforeEach, describe, expect, test } from 'vitest';
import { createBuyer, createSeller } from '../support/companies';
import { PDF_CONTENT, uploadPdf } from '../support/files';
import { createOpenRfq, createQuote, createQuoteInput } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
let buyer, seller, rfq, attachmentPath;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  const fileId = await uploadPdf(callAs(buyer));
  rfq = await createOpenRfq(context, buyer, { attachmentIds: [fileId] });
  attachmentPath = `/rfqs/${rfq.id}/attachments/${fileId}`;
});

const listOpenRfqIds = async (user) => (await callAs(user).get('/seller/rfqs')).body.items?.map(({ id }) => id) ?? [];

test('a verified seller in the category sees the RFQ in its list', async () => {
  expect(await listOpenRfqIds(seller)).toContain(rfq.id);
});

test('the buyer and a verified seller in the category download the attachment', async () => {
  expect((await callAs(buyer).get(attachmentPath)).body).toEqual(PDF_CONTENT);
  expect((await callAs(seller).get(attachmentPath)).body).toEqual(PDF_CONTENT);
});

describe.each([
  ['an unverified seller', { verification: 'pending' }, 403],
  ['a seller outside the category', { categories: ['safety'] }, 404],
])('%s', (_description, sellerOptions, expectedStatus) => {
  beforeEach(async () => {
    seller = await createSeller(context, sellerOptions);
  });

  test('does not have the RFQ in its list', async () => {
    expect(await listOpenRfqIds(seller)).toEqual([]);
  });

  test('cannot read the RFQ', async () => {
    expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).status).toBe(expectedStatus);
  });

  test('cannot download the attachment', async () => {
    expect((await callAs(seller).get(attachmentPath)).status).toBe(404);
  });

  test('cannot quote', async () => {
    expect((await callAs(seller).post(`/seller/rfqs/${rfq.id}/quote`, createQuoteInput())).status).toBe(expectedStatus);
  });

  test('is not notified', async () => {
    await createOpenRfq(context, buyer);

    expect((await callAs(seller).get('/notifications')).body.items).toEqual([]);
  });
});

test("no endpoint gives a seller another seller's quote", async () => {
  await createQuote(context, await createSeller(context), rfq);

  expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).body.quote).toBeNull();
  expect((await callAs(seller).get('/seller/quotes')).body.items).toEqual([]);
  expect((await callAs(seller).get(`/rfqs/${rfq.id}`)).status).toBe(403);
  expect((await callAs(seller).get(`/rfqs/${rfq.id}/comparison`)).status).toBe(403);
});

test("the seller's view omits the buyer's phone number", async () => {
  const { body } = await callAs(seller).get(`/seller/rfqs/${rfq.id}`);

  expect(body.buyerName).toBe('Test Buyer Works');
  expect(JSON.stringify(body)).not.toContain(buyer.phone.slice(-10));
});

test('a withdrawn RFQ stays visible only to the sellers that quoted', async () => {
  const quotingSeller = await createSeller(context);
  await createQuote(context, quotingSeller, rfq);

  await callAs(buyer).post(`/rfqs/${rfq.id}/withdraw`);

  expect((await callAs(quotingSeller).get(`/seller/rfqs/${rfq.id}`)).status).toBe(200);
  expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).status).toBe(404);
});

test('every RFQ endpoint answers 404 to another buyer', async () => {
  const quote = await createQuote(context, seller, rfq);
  const api = callAs(await createBuyer(context));

  const responses = await Promise.all([
    api.get(`/rfqs/${rfq.id}`),
    api.get(`/rfqs/${rfq.id}/comparison`),
    api.get(attachmentPath),
    api.post(`/rfqs/${rfq.id}/withdraw`),
    api.post(`/quotes/${quote.id}/accept`, { version: 1 }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('an RFQ serves only its own attachments', async () => {
  const otherFileId = await uploadPdf(callAs(buyer));

  expect((await callAs(seller).get(`/rfqs/${rfq.id}/attachments/${otherFileId}`)).status).toBe(404);
});
