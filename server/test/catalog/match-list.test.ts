import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createBuyer, createSeller } from '../support/companies';
import { startTestServer } from '../support/test-server';
import { importDemoCatalog, listProducts } from './catalog-setup';

const { context, callAs } = await startTestServer();
await importDemoCatalog(context);
const api = callAs(await createBuyer(context));

const matchList = async (text) => (await api.post('/list-matches', { text, pincode: '110001' })).body.lines;

/** Each case is a line, its quantity and the name of its product. Model-labelled. */
test.each([
  ['10 pcs end mill 6mm', 10, /Carbide End Mill 6 mm/],
  ['KAEM-1035\t20', 20, /End Mill 10 mm, 4 Flute, TiAlN/],
  ['KAEM-1035 20', 20, /End Mill 10 mm, 4 Flute, TiAlN/],
  ['KAEM-1035 x 20', 20, /End Mill 10 mm, 4 Flute, TiAlN/],
  ['YAM-EM-002,200', 200, /Carbide End Mill 6 mm/],
  ['2) CNMG 120412 - 5 box', 5, /CNMG 120412/],
  ['nitrile gloves size 9 x 200', 200, /Nitrile .* Size 9/],
  ['3. Spanner 13mm – 6 nos.', 6, /Spanner 13 mm/],
  ['• hammer 500g qty: 4', 4, /Hammer 500 g/],
  ['- 2x angle grinder 4 inch', 2, /Angle Grinder 100 mm/],
  ['2 x 16mm end mill', 2, /End Mill 16 mm/],
  ['12 twist drill 8.5mm', 12, /Drill 8.5 mm/],
  ['end mill 16mm x 3', 3, /End Mill 16 mm/],
  ['drill bit 6.8mm-25pcs', 25, /Drill 6.8 mm/],
  ['M8x1.25 tap (10)', 10, /Tap M8/],
  ['grinding disc 100x6 = 50', 50, /Grinding Disc 100 × 6/],
  ['2 dozen masking tape 24mm', 24, /Masking Tape 24 mm/],
  ['five rolls of emery 80 grit', 5, /80 Grit/],
  ['black safety shoes uk 7, 3 pair', 3, /Black, UK 7/],
  ['13 no paana 4 nag', 4, /Spanner 13 mm/],
  ['पाना १७ mm ५ पीस', 5, /Spanner 17 mm/],
  ['floor cleaner 5L pine 2 cans', 2, /Pine/],
  ['hex key set 9 piece chrome plated - 2 sets', 2, /Chrome plated/],
  ['3 jaw chuck 200mm qty 1', 1, /Chuck 200 mm/],
  ['cutting disc 230x2 1,000 pcs', 1000, /Cutting Disc 230/],
  ['vernier 150mm 2 nos @ Rs. 1,450', 2, /Caliper 150 mm/],
  ['[10/01/27, 9:15:02 AM] Stores: pls send 4 pc ER40 collet', 4, /ER40/],
  ['10/01/2027, 09:15 - Stores: *bench vice 6 inch* 1 pc', 1, /Vice 150 mm/],
  ['1\tFire extinguisher 9 kg\t4\tNos\t2100\t8400', 4, /Extinguisher 9 kg/],
  ['8\tPliers 180 mm', 8, /Pliers 180 mm/],
  ['Traffic cone 750mm | 20', 20, /Cone 750 mm/],
  ['Need 6 bench vices 100mm urgent', 6, /Vice 100 mm/],
  ['a) vernier 8" - 1no', 1, /Caliper 200 mm/],
])('is certain of %j', async (text, qty, expectedName) => {
  const [line] = await matchList(text);

  expect(line).toMatchObject({ qty, doubts: [] });
  expect(line.options[0].name).toMatch(expectedName);
});

test.each([
  ['spanner 13', /Spanner 13 mm/],
  ['13 spanner', /Spanner 13 mm/],
  ['spanner - 17', /Spanner 17 mm/],
  ['grinding disc 100 x 6', /100 × 6 mm/],
  ['screwdriver 4x100', /4 × 100 mm/],
  ['M16x2 tap', /M16 × 2/],
  ['CNMG 120412', /CNMG 120412/],
  ['KAEM 1035', /End Mill 10 mm/],
  ['6 kg fire extinguisher', /6 kg/],
  ['nitrile gloves size 10 pair', /Size 10/],
  ['flap disc 115mm 40', /115 mm, 40 Grit/],
  ['masking tape 24mm x 40', /24 mm × 40 m/],
])('takes no size for the quantity in %j', async (text, expectedName) => {
  const [line] = await matchList(text);

  expect(line).toMatchObject({ qty: 1, doubts: expect.arrayContaining(['quantity']) });
  expect(line.options[0].name).toMatch(expectedName);
});

test.each([
  ['2) CNMG 120408 - 5 box', 'product'],
  ['gloves size 9 x 200', 'product'],
  ['helmet 10 nos', 'product'],
  ['end mill 7mm 5 pcs', 'product'],
  ['bosch angle grinder 100mm 1 pc', 'product'],
  ['hamer 500g 2 pcs', 'product'],
  ['CNMG 120412 50 pcs', 'unit'],
  ['CNMG 120412 x 50', 'unit'],
  ['hex key set chrome plated 9 pcs', 'unit'],
  ['end mill 16mm 2 box', 'unit'],
  ['end mill 16mm 5-10 pcs', 'quantity'],
  ['end mill 6mm x 50', 'quantity'],
  ['flap disc 115mm 60', 'quantity'],
  ['grinding disc 230 x 3', 'quantity'],
  ['grinding disc 230mm x 3', 'quantity'],
  ['hammer 500g 2.5 pcs', 'quantity'],
  ['hammer 500g 0 pcs', 'quantity'],
  ['hammer 500g 2000000 pcs', 'quantity'],
  ['Hammer 500 g\t4\t350', 'quantity'],
  ['KAEM-1035\t4\t1340', 'quantity'],
])('marks %j with a doubt about the %s', async (text, doubt) => {
  const [line] = await matchList(text);

  expect(line.doubts).toContain(doubt);
});

test('keeps the description, quantity and unit of a line without a match', async () => {
  const [line] = await matchList('4) Keyway broach 8mm - 2 sets');

  expect(line).toMatchObject({
    description: 'Keyway broach 8mm',
    qty: 2,
    unit: 'set',
    options: [],
    doubts: ['product'],
  });
});

test('reads the quantity column that the header row names', async () => {
  const lines = await matchList(
    'Sr. No\tItem\tSize\tRate\tQty\tUOM\n1\tSpanner\t13\t95\t6\tNos\n2\tHammer\t500 g\t350\t2\t',
  );

  expect(lines).toMatchObject([
    { description: 'Spanner 13', qty: 6, doubts: [] },
    { description: 'Hammer 500 g', qty: 2, doubts: [] },
  ]);
});

test('takes no serial number for a certain quantity', async () => {
  const lines = await matchList('1 hammer 500g 4 pcs\n2 spanner 13mm\n3 pliers 180mm - 6');

  expect(lines).toMatchObject([{ qty: 4, doubts: [] }, { doubts: ['quantity'] }, { qty: 6, doubts: [] }]);
});

test('skips greetings, headings and empty lines', async () => {
  const lines = await matchList(
    'Good morning sir\r\nPlease send the following:\r\n\r\nhammer 500g x 2\r\n-----\r\nThanks',
  );

  expect(lines.map(({ text }) => text)).toEqual(['hammer 500g x 2']);
});

test('prefers the seller that has the whole quantity over a cheaper one', async () => {
  const reamer = { name: 'Hand Reamer 9 mm', productType: 'Reamers' };
  await listProducts(context, await createSeller(context), [{ ...reamer, unitPaise: 100, stock: 3 }]);
  const [stockedReamer] = await listProducts(context, await createSeller(context), [{ ...reamer, unitPaise: 200 }]);

  const [line] = await matchList('reamer 9mm 10 pcs');

  expect(line.options[0].id).toBe(stockedReamer.id);
});

test('runs as many queries for 200 lines as for one', async () => {
  const querySpy = vi.spyOn(context.db.$client, 'query');
  await matchList('end mill 6mm 1 pc');
  const singleLineQueryCount = querySpy.mock.calls.length;
  querySpy.mockClear();

  const lines = await matchList(Array.from({ length: 200 }, (_value, index) => `spaner ${index}mm 2 pcs`).join('\n'));

  expect(lines).toHaveLength(200);
  expect(querySpy).toHaveBeenCalledTimes(singleLineQueryCount);
  querySpy.mockRestore();
});

test('rejects 201 lines and names the limit', async () => {
  const { status, body } = await api.post('/list-matches', { text: 'hammer 2 pcs\n'.repeat(201) });

  expect(status).toBe(422);
  expect(body.error).toMatchObject({ code: 'too_many_lines', details: { maxLineCount: 200 } });
});

test('answers any text without a server error', async () => {
  const line = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string({ maxLength: 300 }));
  await fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 40 }), async (lines) => {
      const { status } = await api.post('/list-matches', { text: lines.join('\n').replaceAll('\0', '') });
      expect(status).toBeLessThan(500);
    }),
    { seed: 7, numRuns: 40 },
  );
});
