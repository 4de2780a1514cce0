import { beforeEach, expect, test, vi } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database';
import { seedOnce } from '../../dev/seed/seed-once';
import { products } from '../../src/db/schema/catalog';
import { companies } from '../../src/db/schema/companies';
import { createBuyer } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context } = await startTestServer();
const { db } = context;

beforeEach(() => db.$client.query('truncate companies cascade'));

test('loads the demo catalogue', { timeout: 180_000 }, async () => {
  await seedDatabase(context);

  expect(await db.$count(products)).toBe(241);
});

test('leaves a database that has a company alone', async () => {
  await createBuyer(context);
  const seed = vi.fn();

  await seedOnce(db, seed);

  expect(seed).not.toHaveBeenCalled();
});

test('seeds once when two servers start together', async () => {
  await Promise.all([seedOnce(db, () => createBuyer(context)), seedOnce(db, () => createBuyer(context))]);

  expect(await db.$count(companies)).toBe(1);
});

test('starts again after an interrupted seed', async () => {
  const interruptedSeed = seedOnce(db, async () => {
    await createBuyer(context, { legalName: 'Interrupted' });
    throw new Error('Interrupted');
  });
  await expect(interruptedSeed).rejects.toThrow('Interrupted');

  await seedOnce(db, () => createBuyer(context, { legalName: 'Complete' }));

  expect(await db.select().from(companies)).toMatchObject([{ legalName: 'Complete' }]);
});
