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
