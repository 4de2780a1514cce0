import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { products } from '../../src/db/schema/catalog';
import { checkCatalog } from '../../src/modules/catalog/import/check-catalog';
import { importCatalog } from '../../src/modules/catalog/import/import-catalog';
import { lockProducts } from '../../src/modules/catalog/stock';
import { createSeller } from '../support/companies';
import { createImage } from '../support/files';
import { createOperator } from '../support/operator';
import { startTestServer } from '../support/test-server';
import { directory, formatCsv, PRODUCT, ROW, writeCsv } from './catalog-files';

const { context } = await startTestServer();
const operator = createOperator(context, directory);

await mkdir(join(directory, 'images'));
await createImage()
  .png()
  .toFile(join(directory, 'images', 'Mill.png'));
await createImage({ width: 9 })
  .png()
  .toFile(join(directory, 'images', 'unused.png'));
await createImage().png().toFile(join(directory, 'outside.png'));
await writeFile(join(directory, 'images', 'broken.png'), 'not an image');

let seller;
beforeEach(async () => {
  seller = await createSeller(context);
});

async function importRows(rows, ...options) {
  return operator.runJson('catalog', 'import', '--seller', seller.gstin, basename(await writeCsv(rows)), ...options);
}

function listProducts() {
  return context.db.select().from(products).where(eq(products.sellerId, seller.companyId)).orderBy(products.sku);
}

test('creates active products', async () => {
  expect(await importRows([ROW])).toMatchObject({ createdCount: 1, updatedCount: 0 });
  expect(await listProducts()).toMatchObject([{ ...PRODUCT, active: true }]);
});

test('updates a product by SKU and keeps its id', async () => {
  await importRows([ROW]);
  const [{ id }] = await listProducts();

  expect(await importRows([{ ...ROW, stock: '7' }])).toMatchObject({ createdCount: 0, updatedCount: 1 });
  expect(await listProducts()).toMatchObject([{ id, stock: 7 }]);
});

test('does not wait for the lock of a product that it leaves unchanged', async () => {
  await importRows([ROW]);
  const [{ id }] = await listProducts();

  const result = await runInTransaction(context.db, async (tx) => {
    await lockProducts(tx, [id]);
    return importRows([ROW, { ...ROW, sku: 'EM-8' }]);
  });

  expect(result).toMatchObject({ createdCount: 1, updatedCount: 0, unchangedCount: 1 });
});

test('keeps the stored value of a column that the file lacks', async () => {
  await importRows([{ ...ROW, images: 'Mill.png', active: 'no' }], '--images', 'images');
  const [storedProduct] = await listProducts();
  const shortRow = Object.entries(ROW).filter(([column]) => !['description', 'specs', 'part_number'].includes(column));

  await importRows([{ ...Object.fromEntries(shortRow), stock: '7' }]);

  expect(await listProducts()).toEqual([{ ...storedProduct, stock: 7 }]);
});

test.each([
  ['520', [52_000, 45_000]],
  ['400', [40_000]],
])('a file without tier columns and a price of %s keeps the discounts below it', async (price, expectedPrices) => {
  await importRows([
    { ...ROW, price: '500', tier_2_min_qty: '10', tier_2_price: '450', tier_3_min_qty: '', tier_3_price: '' },
  ]);
  const shortRow = Object.entries(ROW).filter(([column]) => !column.startsWith('tier_'));

  await importRows([{ ...Object.fromEntries(shortRow), price }]);

  const [{ priceTiers }] = await listProducts();
  expect(priceTiers.map((tier) => tier.unitPaise)).toEqual(expectedPrices);
});

test('imports nothing when one row is invalid', async () => {
  const result = await importRows([ROW, { ...ROW, sku: 'EM-8', price: 'on request' }]);

  expect(result.error.details.problems).toMatchObject([{ rowNumber: 3, column: 'price' }]);
  expect(await listProducts()).toEqual([]);
});

test('prints each problem on a line and exits with 1', async () => {
  const path = await writeCsv([{ ...ROW, stock: '' }]);

  expect(await operator.run('catalog', 'import', '--seller', seller.gstin, path)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'Row 2, stock: is empty\nerror: 1 row is invalid. Nothing was imported.\n',
  });
});

test('imports nothing when the file changes between the passes', async () => {
  const rows = Array.from({ length: 3 }, (_, index) => ({ ...ROW, sku: `EM-${index}` }));
  const path = await writeCsv(rows);
  const catalog = await checkCatalog(context.storage, { path });
  await writeFile(path, formatCsv(rows.slice(0, -1)));

  const result = runInTransaction(context.db, (tx) => importCatalog(tx, { sellerId: seller.companyId, catalog }));

  await expect(result).rejects.toThrow('changed during the import');
  expect(await listProducts()).toEqual([]);
});

test('a dry run counts the changes and stores neither products nor images', async () => {
  const listStorage = () => readdir(context.config.storageDirectory, { recursive: true });
  const storedPaths = await listStorage();

  const result = await importRows([{ ...ROW, images: 'unused.png' }], '--images', 'images', '--dry-run');

  expect(result).toMatchObject({ createdCount: 1, isDryRun: true });
  expect(await listProducts()).toEqual([]);
  expect(await listStorage()).toEqual(storedPaths);
});

test('finds an image whose name is typed in another case', async () => {
  await importRows([{ ...ROW, images: 'mill.PNG' }], '--images', 'images');

  expect(await listProducts()).toMatchObject([{ images: [expect.stringMatching(/^[0-9a-f]+$/)] }]);
});

test.each([
  ['missing.png', 'is not in the images directory'],
  ['../outside.png', 'is not in the images directory'],
  ['broken.png', 'not a complete image'],
])('reports the image %s', async (images, cause) => {
  const { error } = await importRows([{ ...ROW, images }], '--images', 'images');

  expect(error.details.problems).toEqual([{ rowNumber: 2, column: 'images', cause: expect.stringContaining(cause) }]);
});

test('says what it did not import', async () => {
  expect(await importRows([{ ...ROW, images: 'Mill.png', Remarks: 'New' }])).toMatchObject({
    ignoredColumns: ['Remarks'],
    areImagesSkipped: true,
  });
});

test('refuses a seller that is not verified', async () => {
  seller = await createSeller(context, { verification: 'pending' });

  expect((await importRows([ROW])).error.message).toBe(`No verified seller matches ${seller.gstin}`);
});
