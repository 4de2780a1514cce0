import { expect, test } from 'vitest';
import { PRODUCT, readProblems, readProducts, ROW, writeCsv } from './catalog-files';

test.each([
  ['price', '₹1,250.50'],
  ['price', 'Rs. 1250.5/-'],
  ['gst_rate_pct', '18%'],
  ['gst_rate_pct', '18.00 %'],
  ['gst_rate_pct', '0.18'],
  ['hsn', '8207 70 10'],
  ['hsn', '8207.70.10'],
  ['hsn', '82077010.0'],
  ['hsn', '8,20,77,010.00'],
  ['hsn', '="82077010"'],
  ['hsn', '8.2077010E+07'],
  ['stock', '300.0'],
  ['stock', '३००'],
  ['unit', 'Nos.'],
  ['category', 'Cutting Tools'],
  ['sku', '\u00A0EM-6\u200B '],
  ['name', 'Carbide  End Mill\n6 mm, 35°'],
  ['specs', 'Diameter:6 mm\nFlutes : 4;'],
])('reads %s %j as the clean value', async (column, text) => {
  expect(await readProducts(await writeCsv([{ ...ROW, [column]: text }]))).toEqual([PRODUCT]);
});

test.each([
  ['price', '', 'is empty'],
  ['price', '0', 'is not a price'],
  ['price', '1.250', 'is not an amount'],
  ['price', '1250,50', 'is not an amount'],
  ['price', '$1250', 'is not an amount'],
  ['gst_rate_pct', '9', 'is not one of the GST rates'],
  ['gst_rate_pct', '0.18%', 'is not one of the GST rates'],
  ['hsn', '8.21E+07', 'scientific notation'],
  ['hsn', '4012000', 'leading zero'],
  ['hsn', '8207.00', 'with or without its last two zeros'],
  ['sku', '8.90123E+12', 'scientific notation'],
  ['stock', '1.000', 'is not a whole number'],
  ['stock', '-5', 'is not a whole number'],
  ['stock', '9999999999', 'is not a whole number'],
  ['unit', 'dozen', 'is not one of piece'],
  ['brand', '#N/A', 'error of a formula'],
  ['name', 'End\0mill', 'control character'],
  ['name', 'x'.repeat(201), 'the limit is 200'],
  ['specs', 'Diameter: 6 mm; coated', 'has the entry "coated"'],
  ['tier_2_price', '', 'is empty, but tier_2_min_qty is set'],
  ['tier_2_price', '4500', "higher than the previous tier's price"],
  ['tier_2_min_qty', '1', 'is not a whole number from 2'],
  ['active', 'maybe', 'is not one of yes, no'],
])('reports %s %j', async (column, text, cause) => {
  expect(await readProblems(await writeCsv([{ ...ROW, [column]: text }]))).toEqual([
    { rowNumber: 2, column, cause: expect.stringContaining(cause) },
  ]);
});

test('keeps a colon in the value of a specification', async () => {
  const [product] = await readProducts(await writeCsv([{ ...ROW, specs: 'Dilution: 1:50' }]));

  expect(product.specs).toEqual([{ name: 'Dilution', value: '1:50' }]);
});

test('reports every problem of every row', async () => {
  const rows = [{ ...ROW, hsn: 'x', stock: 'x' }, { ...ROW, sku: 'EM-8' }, ROW];

  expect(await readProblems(await writeCsv(rows))).toMatchObject([
    { rowNumber: 2, column: 'hsn' },
    { rowNumber: 2, column: 'stock' },
    { rowNumber: 4, column: 'sku', cause: '"EM-6" is also in row 2' },
  ]);
});
