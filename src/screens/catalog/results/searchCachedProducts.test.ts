import { createProduct } from '../../../../test/fixtures/products';
import { searchCachedProducts } from './searchCachedProducts';

const PRODUCTS = [
  createProduct({ id: 'six', name: 'Carbide End Mill 6 mm' }),
  createProduct({ id: 'sixty', name: 'Face Mill 60 mm', productType: 'Face mills', partNumber: 'KAFM-2001' }),
];

test.each([
  ['6mm mill', ['six']],
  ['carb', ['six']],
  ['kafm2001', ['sixty']],
  ['MILLS', ['six', 'sixty']],
  ['helmet', []],
])('"%s" finds %j', (q, expectedIds) => {
  expect(searchCachedProducts(PRODUCTS, { q }).map((product) => product.id)).toEqual(expectedIds);
});

test('a product type limits the results', () => {
  expect(searchCachedProducts(PRODUCTS, { productType: 'Face mills' })).toEqual([PRODUCTS[1]]);
});

describe('filters', () => {
  const createEndMill = (id, unitPaise, diameter, coating) =>
    createProduct({
      id,
      unitPaise,
      specs: [
        { name: 'Diameter', value: diameter },
        { name: 'Coating', value: coating },
      ],
    });
  const END_MILLS = [
    createEndMill('6-tin', 100, '6 mm', 'TiN'),
    createEndMill('8-tin', 200, '8 mm', 'TiN'),
    createEndMill('8-tialn', 300, '8 mm', 'TiAlN'),
  ];

  test.each([
    [{ spec: ['Diameter:8 mm', 'Coating:TiN'] }, ['8-tin']],
    [{ spec: ['Diameter:6 mm', 'Diameter:8 mm', 'Coating:TiN'] }, ['6-tin', '8-tin']],
    [{ minPricePaise: 200, maxPricePaise: 299 }, ['8-tin']],
    [{ sort: 'price_desc' as const }, ['8-tialn', '8-tin', '6-tin']],
  ])('%j gives %j', (criteria, expectedIds) => {
    expect(searchCachedProducts(END_MILLS, criteria).map((product) => product.id)).toEqual(expectedIds);
  });
});
