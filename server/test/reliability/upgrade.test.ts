import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, migrateDevDatabase } from '../../dev/databases';
import { createDevContext } from '../../dev/dev-context';
import journal from '../../migrations/meta/_journal.json';
import { closeContext } from '../../src/context';
import { runInTransaction } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { cancelSubOrderAsOperator } from '../../src/modules/fulfilment/end-sub-order';
import { listProducts } from '../catalog/catalog-setup';
import { addInvoice, createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const FIRST_SCHEMA_MIGRATION_COUNT = 2;
/** In foreign key order. */
const COPIED_TABLES = ['companies', 'users', 'files', 'products', 'listings', 'orders', 'sub_orders', 'invoices'];

const { context } = await startTestServer();

async function readRows({ db }, table) {
  const { rows } = await db.$client.query(`select to_jsonb(record) as record from ${table} record order by 1`);
  return rows.map(({ record }) => record);
}

async function createRecords() {
  const sale = await createSale(context, 'delivered');
  await addInvoice(context, sale, 'INV/1');
  await addInvoice(context, sale, 'INV/2');
  await listProducts(context, sale.seller, [{ specs: { Flutes: '4', Diameter: '6 mm' } }, { specs: {} }]);

  const cancelledSale = await createSale(context, 'accepted', { buyer: sale.buyer });
  await addInvoice(context, cancelledSale, 'INV/1');
  await runInTransaction(context.db, (tx) =>
    cancelSubOrderAsOperator(context, tx, { subOrderId: cancelledSale.subOrderId, reason: 'Requested' }),
  );
}

async function migrateToFirstSchema({ db, logger }) {
  const migrationsDirectory = await mkdtemp(join(tmpdir(), 'dhuri-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  const entries = journal.entries.slice(0, FIRST_SCHEMA_MIGRATION_COUNT);
  await writeFile(join(migrationsDirectory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
  await migrateDatabase(db, { migrationsDirectory, logger });
  await rm(migrationsDirectory, { recursive: true });
}

/** Copies the records into the first schema, which ignores their newer columns, and then applies every later migration. */
async function createUpgradedContext() {
  const databaseUrl = await createTemporaryDatabase();
  const upgradedContext = createDevContext({ environment: { DATABASE_URL: databaseUrl } });
  afterAll(async () => {
    await closeContext(upgradedContext);
    await dropDatabase(databaseUrl);
  });

  await migrateToFirstSchema(upgradedContext);
  for (const table of COPIED_TABLES) {
    await upgradedContext.db.$client.query(
      `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(await readRows(context, table))],
    );
  }
  await migrateDevDatabase(upgradedContext);
  return upgradedContext;
}

await createRecords();
const upgradedContext = await createUpgradedContext();

test.each([...COPIED_TABLES, 'invoice_totals'])(
  'an upgraded %s has the rows that this version writes',
  async (table) => {
    const expectedRows = await readRows(context, table);

    expect(expectedRows).not.toHaveLength(0);
    expect(await readRows(upgradedContext, table)).toEqual(expectedRows);
  },
);
