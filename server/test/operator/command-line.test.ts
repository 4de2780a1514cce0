import { expect, test } from 'vitest';
import { createOperator } from '../support/operator';
import { createBuyer, createSeller } from '../support/companies';
import { startTestServer, TEST_START_TIME } from '../support/test-server';

const { context } = await startTestServer();
const operator = createOperator(context);
const HOSTILE_NAME = 'Escape \u001B[2J\u009B31m\u202E Works';

test('prints help without a database', async () => {
  expect(await createOperator(null).run('catalog', 'import', '--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('--dry-run'),
  });
});

test.each([
  [['sellers', 'promote'], 'unknown command'],
  [['sellers', 'verify', '07ZZZCY4101A1Z8'], 'invalid check character'],
  [['orders', 'show', 'SR-3001'], 'Expected a reference such as DH-10001'],
  [['credit', 'repay', '07ZZZCY4101A1Z9', '10,50'], 'Expected an amount in rupees'],
  [['companies', 'correct', '07ZZZCY4101A1Z9'], 'pass at least one of --legal-name, --gstin'],
])('exits with 2 for the usage error %j', async (commandArguments, message) => {
  expect(await operator.run(...commandArguments)).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining(message),
  });
});

test('exits with 1 when a command fails', async () => {
  expect(await operator.run('orders', 'show', 'dh-99999')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: Order DH-99999 was not found\n',
  });
});

test("prints control characters in users' text as escapes", async () => {
  const { gstin } = await createBuyer(context, { legalName: HOSTILE_NAME });

  expect((await operator.run('companies', 'find', gstin)).stdout).toContain(
    String.raw`Escape \u001b[2J\u009b31m\u202e Works`,
  );
});

test('prints JSON that has no control character and parses to the stored text', async () => {
  const { gstin } = await createBuyer(context, { legalName: HOSTILE_NAME });

  const { stdout } = await operator.run('companies', 'find', gstin, '--json');

  expect(stdout).toMatch(/^[\n -~]+$/);
  expect(JSON.parse(stdout)).toMatchObject([{ legalName: HOSTILE_NAME }]);
});

test('records who changed what', async () => {
  const seller = await createSeller(context, { verification: 'pending' });

  await operator.run('sellers', 'verify', seller.gstin);

  expect(await operator.runJson('audit', 'list', '--subject', seller.companyId)).toMatchObject([
    { operator: 'tester', action: 'sellers verify', at: TEST_START_TIME },
  ]);
});

test('records nothing for a change that fails', async () => {
  const seller = await createSeller(context, { verification: 'verified' });

  await operator.run('sellers', 'verify', seller.gstin);

  expect(await operator.runJson('audit', 'list', '--subject', seller.companyId)).toEqual([]);
});

test('keeps names and free text out of the record', async () => {
  const seller = await createSeller(context);

  await operator.run('companies', 'correct', seller.gstin, '--legal-name', 'Proprietor Traders');
  await operator.run('sellers', 'reject', seller.gstin, '--reason', 'The Proprietor did not answer');

  const records = await operator.runJson('audit', 'list', '--subject', seller.companyId);
  expect(records).toHaveLength(2);
  expect(JSON.stringify(records)).not.toContain('Proprietor');
});
