import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { afterAll } from 'vitest';
import { checkCatalog } from '../../src/modules/catalog/import/check-catalog';
import { readProductRows } from '../../src/modules/catalog/import/read-product-rows';

export const ROW = {
  sku: 'EM-6',
  name: 'Carbide End Mill 6 mm, 35°',
  brand: 'Karvex',
  category: 'cutting-tools',
  product_type: 'End mills',
  part_number: 'KAEM-1000',
  description: 'For slotting.',
  specs: 'Diameter: 6 mm; Flutes: 4',
  hsn: '82077010',
  gst_rate_pct: '18',
  unit: 'piece',
  price: '1250.50',
  tier_2_min_qty: '10',
  tier_2_price: '450',
  tier_3_min_qty: '',
  tier_3_price: '',
  stock: '300',
  weight_grams: '24',
  country_of_origin: 'India',
  images: '',
};

export const PRODUCT = {
  sku: 'EM-6',
  name: 'Carbide End Mill 6 mm, 35°',
  brand: 'Karvex',
  categoryId: 'cutting-tools',
  productType: 'End mills',
  partNumber: 'KAEM-1000',
  description: 'For slotting.',
  specs: [
    { name: 'Diameter', value: '6 mm' },
    { name: 'Flutes', value: '4' },
  ],
  hsn: '82077010',
  gstRatePct: 18,
  unit: 'piece',
  priceTiers: [
    { minQty: 1, unitPaise: 125_050 },
    { minQty: 10, unitPaise: 45_000 },
  ],
  stock: 300,
  weightGrams: 24,
  countryOfOrigin: 'India',
};

export const directory = await mkdtemp(join(tmpdir(), 'dhuri-import-'));
afterAll(() => rm(directory, { recursive: true }));

export function formatCsv(rows, options = {}) {
  return Papa.unparse(rows, { newline: '\n', ...options });
}

export async function writeText(content) {
  const path = join(directory, `${randomUUID()}.csv`);
  await writeFile(path, content);
  return path;
}

export function writeCsv(rows) {
  return writeText(formatCsv(rows));
}

export function toSheetRows(row) {
  return [Object.keys(row), Object.values(row).map((value) => (value === '' ? null : value))];
}

export async function writeWorkbook(rowsBySheet) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheet)) workbook.addWorksheet(name).addRows(rows);
  const path = join(directory, `${randomUUID()}.xlsx`);
  await workbook.xlsx.writeFile(path);
  return path;
}

export async function readProducts(path, options = {}) {
  const { readSheet } = await checkCatalog(null, { path, ...options });
  const products = [];
  for await (const { rows } of readProductRows(readSheet)) products.push(...rows.map((row) => row.product));
  return products;
}

export function readProblems(path) {
  return readProducts(path).then(
    () => [],
    (error) => error.problems,
  );
}
