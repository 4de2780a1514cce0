import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { correctCompany } from '../../src/modules/companies/correct-company';
import { findCompanies, listPendingSellers } from '../../src/modules/companies/find-companies';
import { rejectSeller, setSellerCategories, verifySeller } from '../../src/modules/sellers/review-seller';
import { createBuyer, createGstin, createSeller, DELHI } from '../support/companies';
import { approveCredit } from '../support/orders';
import { createProduct } from '../support/products';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;

const runAsOperator = (useCase, { companyId }, input = {}) =>
  runInTransaction(context.db, (tx) => useCase(context, tx, { companyId, ...input }));
const createPendingSeller = (options = {}) => createSeller(context, { verification: 'pending', ...options });
const getCompany = async (member) => (await callAs(member).get('/me')).body.company;

test("verification applies to the seller's existing session", async () => {
  const seller = await createPendingSeller();

  await runAsOperator(verifySeller, seller);

  expect((await callAs(seller).get('/seller-orders')).status).toBe(200);
});

test("verification reaches the seller's socket", async () => {
  const seller = await createPendingSeller();
  const { events } = await connectSocket(server, seller);

  await runAsOperator(verifySeller, seller);
  await runJobs();

  await expect.poll(() => events).toContainEqual({ name: 'account.updated', data: {} });
});

test('a GSTIN has only one verified seller', async () => {
  const { gstin } = await createSeller(context);

  const verification = runAsOperator(verifySeller, await createPendingSeller({ gstin }));

  await expect(verification).rejects.toMatchObject({ code: 'gstin_in_use' });
});

test('a buyer cannot be rejected', async () => {
  const rejection = runAsOperator(rejectSeller, await createBuyer(context), { reason: 'Mistake' });

  await expect(rejection).rejects.toMatchObject({ code: 'not_a_seller' });
});

test('a rejected seller sees the reason', async () => {
  const seller = await createPendingSeller();

  await runAsOperator(rejectSeller, seller, { reason: 'The GSTIN is cancelled' });

  expect(await getCompany(seller)).toMatchObject({
    verification: 'rejected',
    rejectionReason: 'The GSTIN is cancelled',
  });
});

test('a rejected seller that resubmits is pending again', async () => {
  const seller = await createSeller(context, { verification: 'rejected' });

  await callAs(seller).put('/me/company', { legalName: 'Corrected', gstin: seller.gstin, billingAddress: DELHI });

  expect(await getCompany(seller)).toMatchObject({ legalName: 'Corrected', verification: 'pending' });
});

test('a verified seller cannot change its own details', async () => {
  const seller = await createSeller(context);

  const { body } = await callAs(seller).put('/me/company', {
    legalName: 'Other',
    gstin: createGstin(),
    billingAddress: DELHI,
  });

  expect(body.error.code).toBe('company_not_rejected');
});

test("search follows the seller's verification", async () => {
  const seller = await createPendingSeller();
  await createProduct(context, seller, { name: 'Dovetail Cutter' });
  const client = callAs(await createBuyer(context));
  const searchProducts = async () => (await client.get('/products?q=dovetail')).body.items;

  await runAsOperator(verifySeller, seller);
  expect(await searchProducts()).toHaveLength(1);

  await runAsOperator(rejectSeller, seller, { reason: 'Counterfeit goods' });
  expect(await searchProducts()).toEqual([]);
});

test('repeated categories are stored once', async () => {
  const seller = await createSeller(context);

  await runAsOperator(setSellerCategories, seller, { categories: ['safety', 'safety'] });

  expect((await getCompany(seller)).categories).toEqual(['safety']);
});

test('a corrected GSTIN changes the state', async () => {
  const buyer = await createBuyer(context);
  await approveCredit(context, buyer);
  const gstin = createGstin('27');

  await runAsOperator(correctCompany, buyer, { gstin });

  expect(await getCompany(buyer)).toMatchObject({ gstin, stateCode: '27', legalName: 'Test Buyer Works' });
});

test('a correction cannot give a GSTIN a second credit account', async () => {
  const [first, second] = [await createBuyer(context), await createBuyer(context)];
  await approveCredit(context, first);
  await approveCredit(context, second);

  const correction = runAsOperator(correctCompany, second, { gstin: first.gstin });

  await expect(correction).rejects.toMatchObject({ code: 'gstin_in_use' });
});

test('the pending list counts other companies with the same GSTIN', async () => {
  const { gstin } = await createSeller(context);
  const { companyId } = await createPendingSeller({ gstin });

  expect(await listPendingSellers(context.db)).toContainEqual(
    expect.objectContaining({ id: companyId, duplicateCount: 1 }),
  );
});

test.each([
  ['id', (buyer) => buyer.companyId],
  ['lower-case GSTIN', (buyer) => buyer.gstin.toLowerCase()],
  ["member's number", (buyer) => buyer.phone.slice(3)],
])('finds a company by its %s', async (_name, getQuery) => {
  const buyer = await createBuyer(context);

  expect(await findCompanies(context.db, getQuery(buyer))).toMatchObject([{ id: buyer.companyId }]);
});

test('a name search treats % as text', async () => {
  const { companyId } = await createBuyer(context, { legalName: '100% Steel Works' });

  expect(await findCompanies(context.db, '%')).toMatchObject([{ id: companyId }]);
});
