import { describe, expect, test } from 'vitest';
import { createBuyer } from '../support/companies';
import { startTestServer } from '../support/test-server';
import { importDemoCatalog } from './catalog-setup';

const { context, callAs } = await startTestServer();
await importDemoCatalog(context);
const api = callAs(await createBuyer(context));

const search = async (query) => (await api.get(`/products?${new URLSearchParams({ q: query })}`)).body;

/** Each case is a query and a pattern for the brand, name and part number of its first result. Model-labelled. */
const CASES_BY_KIND = {
  'spacing and hyphens': [
    ['10mm end mill', /Carbide End Mill 10 mm/],
    ['end mill 10 mm', /Carbide End Mill 10 mm/],
    ['end-mill 12-mm', /Carbide End Mill 12 mm/],
    ['cnmg120408', /CNMG 120408/],
    ['cnmg-120412', /CNMG 120412/],
    ['TNMG 160404', /TNMG 160404/],
    ['M8x1.25', /Tap M8 × 1.25/],
    ['m 10 tap', /Tap M10/],
    ['er 32 collet 16mm', /ER32 .* 16 mm/],
    ['disc 125x6', /125 × 6 mm/],
    ['rack 2000*2000', /Rack 2000 × 2000/],
    ['8.50mm drill', /Drill 8.5 mm/],
    ['dclnr2525m12', /DCLNR 2525 M12/],
  ],
  'part numbers and SKUs': [
    ['KAEM-1035', /KAEM-1035/],
    ['kaem1007', /KAEM-1007/],
    ['kaem 1000', /KAEM-1000/],
    ['YAM-EM-002', /KAEM-1007/],
    ['yam em 001', /KAEM-1000/],
    ['karvex end mill KAEM-1035', /KAEM-1035/],
    ['LATD-115', /LATD-115/],
  ],
  prefixes: [
    ['exting', /Extinguisher/],
    ['angle gri', /Angle Grinder/],
    ['safety sho', /Safety Shoes/],
    ['masking tap', /Masking Tape/],
    ['cnmg 1204', /CNMG 1204|DCLNR/],
    ['wren', /Spanner/],
  ],
  'plurals and joined words': [
    ['workbenches', /Workbench/],
    ['glove', /Gloves/],
    ['taps', /Machine Tap/],
    ['rack 4 shelf', /4 Shelves/],
    ['endmill 8mm', /Carbide End Mill 8 mm/],
    ['ballnose 10', /Ball Nose End Mill 10 mm/],
    ['screw driver', /Screwdriver/],
    ['dust bin 240l', /Dustbin 240 L/],
    ['nitrilegloves', /Nitrile Coated Gloves/],
    ['stack able bin', /Stackable/],
  ],
  typos: [
    ['carbid end mil', /Carbide End Mill/],
    ['carbyde end mill', /Carbide End Mill/],
    ['nitrile glvoes', /Nitrile Coated Gloves/],
    ['saftey helmet', /Safety Helmet/],
    ['angle grindr', /Angle Grinder/],
    ['spaner 17', /Spanner 17 mm/],
    ['fire extingusher', /Extinguisher/],
    ['kolet', /Collet/],
    ['alen key', /Hex Key/],
    ['hamer 500g', /Hammer 500 g/],
  ],
  'trade sizes and units': [
    ['4 inch cutting disc', /Cutting Disc 100 ×/],
    ['5" flap disc', /Flap Disc 125 mm/],
    ['4 1/2 inch flap disc', /Flap Disc 115 mm/],
    ['7 inch grinding disc', /Grinding Disc 180/],
    ['6 inch vernier', /Caliper 150 mm/],
    ['8in pliers', /Pliers 200 mm/],
    ['2 inch masking tape', /Masking Tape 48 mm/],
    ['½ inch socket 22', /Socket 22 mm/],
    ['pallet truck 3000 kg', /3 Tonne/],
    ['half kg hammer', /Hammer 500 g/],
    ['1.1 kw angle grinder', /1100 W/],
    ['8mm tap', /Tap M8/],
  ],
  synonyms: [
    ['wrench 19', /Spanner 19 mm/],
    ['paana', /Spanner/],
    ['पाना १३', /Spanner 13 mm/],
    ['allen key', /Hex Key/],
    ['hard hat white', /Safety Helmet .*White/],
    ['goggles', /Spectacles/],
    ['sandpaper 120', /Emery .* 120 Grit/],
    ['hathoda', /Hammer/],
    ['हथौड़ा', /Hammer/],
    ['पेचकस', /Screwdriver/],
    ['लाल हेलमेट', /Helmet .*Red/],
    ['joota 9 number', /Shoes.*UK 9/],
    ['lohe ka cutting wheel 4 inch', /Cutting Disc 100 × 1 mm/],
    ['ss cutting disc', /Stainless Steel/],
    ['drill bit 6mm', /Twist Drill 6 mm/],
    ['सीढ़ी', /Ladder/],
  ],
  'numbers bound to units': [
    ['2 flute end mill 6 mm', /Ball Nose End Mill 6 mm/],
    ['four flute end mill 6 mm', /Carbide End Mill 6 mm/],
    ['end mill 4', /End Mill 4 mm/],
    ['end mill 20mm', /End Mill 20 mm/],
    ['drill 12mm', /Twist Drill 12 mm/],
    ['drill 12v', /Cordless .* 12 V/],
    ['flap disc 100 mm 120 grit', /100 mm, 120 Grit/],
    ['emery p80', /80 Grit/],
    ['gloves size 10', /Gloves, Size 10/],
    ['gloves 9 L', /Gloves, Size 9/],
  ],
  'the product type ranks above a mention': [
    ['inserts', /Turning Insert/],
    ['chuck', /Lathe Chuck/],
    ['tap', /Machine Tap/],
    ['grinding wheel', /Grinding Wheel/],
    ['tungsora end mill 10mm', /^Tungsora Carbide End Mill 10 mm/],
  ],
  'an unknown word': [
    ['bosch angle grinder', /Angle Grinder/],
    ['cnmg 120408 sandvik', /CNMG 120408/],
    ['heavy pallet truck', /Pallet Truck/],
    ['slotted angle rack', /Rack/],
  ],
};

describe.each(Object.entries(CASES_BY_KIND))('%s', (_kind, cases) => {
  test.each(cases)('%s', async (query, expectedPattern) => {
    const [product] = (await search(query)).items;

    expect(`${product?.brand} ${product?.name} ${product?.partNumber}`).toMatch(expectedPattern);
  });
});

test('reports the corrected spelling', async () => {
  expect(await search('nitrile glvoes')).toMatchObject({ correctedQuery: 'nitrile gloves', ignoredWords: [] });
});

test('reports no correction for a query that matches as typed', async () => {
  expect(await search('10mm endmills')).toMatchObject({ correctedQuery: null, ignoredWords: [] });
});

test('reports the word that a relaxed query leaves out', async () => {
  expect(await search('bosch angle grinder')).toMatchObject({
    correctedQuery: 'angle grinder',
    ignoredWords: ['bosch'],
  });
});

test('reports a size that the catalogue lacks instead of matching another number', async () => {
  expect(await search('2 flute end mill 2 mm')).toMatchObject({
    correctedQuery: '2 flute end mill',
    ignoredWords: ['2 mm'],
  });
});

test('does not match a flute length when a diameter matches', async () => {
  const { items } = await search('end mill 20 mm');

  expect(items.map(({ name }) => name)).toEqual(['Carbide End Mill 20 mm, 4 Flute, TiAlN']);
});

test.each(['broach 8mm keyway', 'ball bearing', 'bucket', 'welding rod', '???', "' | !zq & \\"])(
  'finds nothing for %s',
  async (query) => {
    expect(await search(query)).toMatchObject({ items: [], totalCount: 0, correctedQuery: null });
  },
);

test('suggests product types and distinct products for an unfinished word', async () => {
  const { body } = await api.get('/search-suggestions?q=helm');

  expect(body.productTypes.map(({ value }) => value)).toEqual(['Safety helmets', 'Welding helmets']);
  expect(new Set(body.products.map(({ name }) => name)).size).toBe(6);
});
