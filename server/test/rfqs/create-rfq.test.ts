import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { eraseCompanyRfqs } from '../../src/modules/rfqs/erase-rfqs';
import { createBuyer, createColleague, createSeller, DELHI } from '../support/companies';
import { uploadPdf } from '../support/files';
import { createAcceptedQuote, createOpenRfq, createQuote, createRfqInput, REAMERS, TAPS } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
let buyer;

beforeEach(async () => {
  buyer = await createBuyer(context);
});

const postRfq = (overrides?, headers?) => callAs(buyer).post('/rfqs', createRfqInput(overrides), headers);
const getRfq = async ({ id }) => (await callAs(buyer).get(`/rfqs/${id}`)).body;
const listRfqIds = async (query = '') => (await callAs(buyer).get(`/rfqs${query}`)).body.items.map((rfq) => rfq.id);
const eraseRfqs = ({ companyId }) =>
  runInTransaction(context.db, (tx) => eraseCompanyRfqs(tx, companyId, context.clock.now()));

test('a new RFQ is open, with its items and attachments', async () => {
  const { body } = await postRfq({ attachmentIds: [await uploadPdf(callAs(buyer))] });

  expect(await getRfq(body)).toMatchObject({
    status: 'open',
    reference: expect.stringMatching(/^RQ-\d+$/),
    items: [REAMERS, TAPS],
    attachments: [{ name: 'document.pdf' }],
    quotes: [],
  });
});

test('a replay with the same Idempotency-Key creates one RFQ', async () => {
  await postRfq({}, { 'idempotency-key': 'key-1' });
  await postRfq({}, { 'idempotency-key': 'key-1' });

  expect(await listRfqIds()).toHaveLength(1);
});

test("the delivery state comes from the company's address with that pin code", async () => {
  await callAs(buyer).post('/addresses', { ...DELHI, label: 'Border plant', pincode: '110096', stateCode: '09' });

  const { body } = await postRfq({ pincode: '110096' });

  expect((await getRfq(body)).stateCode).toBe('09');
});

test('an unlisted pin code is accepted with a state', async () => {
  const { body } = await postRfq({ pincode: '999998', stateCode: '27' });

  expect(await getRfq(body)).toMatchObject({ city: null, stateCode: '27' });
});

test.each([
  ['items', { items: [] }],
  ['items', { items: Array(201).fill(TAPS) }],
  ['items.0.qty', { items: [{ ...TAPS, qty: 0 }] }],
  ['items.0.desc', { items: [{ ...TAPS, desc: ' ' }] }],
  ['pincode', { pincode: '012345' }],
  ['stateCode', { pincode: '999998' }],
  ['neededBy', { neededBy: '2027-02-30' }],
])('rejects an invalid %s', async (path, overrides) => {
  const { body } = await postRfq(overrides);

  expect(body.error).toMatchObject({ code: 'invalid_input', details: { fields: [{ path }] } });
});

test.each(['2027-01-09', '2028-01-11'])('rejects neededBy %s', async (neededBy) => {
  expect((await postRfq({ neededBy })).body.error.code).toBe('needed_by_out_of_range');
});

test("rejects another user's upload", async () => {
  const fileId = await uploadPdf(callAs(await createBuyer(context)));

  expect((await postRfq({ attachmentIds: [fileId] })).body.error.code).toBe('file_unavailable');
});

test("a colleague sees the company's RFQ with its quote count", async () => {
  const rfq = await createOpenRfq(context, buyer);
  await createQuote(context, await createSeller(context), rfq);

  const { body } = await callAs(await createColleague(context, buyer)).get('/rfqs');

  expect(body.items).toMatchObject([{ id: rfq.id, status: 'quoted', quoteCount: 1, itemCount: 2, firstItem: REAMERS }]);
});

test('filters the list by stage', async () => {
  const expired = await createOpenRfq(context, buyer, { neededBy: '2027-01-10' });
  const withdrawn = await createOpenRfq(context, buyer);
  await callAs(buyer).post(`/rfqs/${withdrawn.id}/withdraw`);
  const open = await createOpenRfq(context, buyer);
  const { rfq: accepted } = await createAcceptedQuote(context, buyer, await createSeller(context));
  context.clock.set('2027-01-11T06:00:00Z');

  expect(await listRfqIds('?stage=open')).toEqual([open.id]);
  expect(await listRfqIds('?stage=accepted')).toEqual([accepted.id]);
  expect(await listRfqIds('?stage=ended')).toEqual([withdrawn.id, expired.id]);
});

test('the second page continues after the first 20 RFQs', async () => {
  const oldestRfq = await createOpenRfq(context, buyer);
  for (let count = 0; count < 20; count += 1) await createOpenRfq(context, buyer);

  const { nextCursor } = (await callAs(buyer).get('/rfqs')).body;

  expect(await listRfqIds(`?cursor=${nextCursor}`)).toEqual([oldestRfq.id]);
});

test('withdrawing closes the RFQ and loses its quotes', async () => {
  const rfq = await createOpenRfq(context, buyer);
  await createQuote(context, await createSeller(context), rfq);

  await callAs(buyer).post(`/rfqs/${rfq.id}/withdraw`);

  expect(await getRfq(rfq)).toMatchObject({ status: 'closed', quotes: [{ status: 'lost' }] });
});

test('an accepted RFQ cannot be withdrawn', async () => {
  const { rfq } = await createAcceptedQuote(context, buyer, await createSeller(context));

  expect((await callAs(buyer).post(`/rfqs/${rfq.id}/withdraw`)).body.error.code).toBe('rfq_not_open');
});

test('erasing a buyer deletes its RFQs and their attachments', async () => {
  const fileId = await uploadPdf(callAs(buyer));
  await postRfq({ attachmentIds: [fileId] });

  await eraseRfqs(buyer);

  expect(await listRfqIds()).toEqual([]);
  expect((await context.db.$client.query('select from files where id = $1', [fileId])).rowCount).toBe(0);
});

test("erasing a seller ends the buyer's right to order its accepted quote", async () => {
  const seller = await createSeller(context);
  const { rfq } = await createAcceptedQuote(context, buyer, seller);

  await eraseRfqs(seller);

  expect((await getRfq(rfq)).award.status).toBe('lapsed');
});
