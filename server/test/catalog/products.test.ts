import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { updateProduct } from '../../src/modules/catalog/save-products';
import { eraseSellerListings } from '../../src/modules/catalog/seller-listings';
import { lockProducts, takeStock } from '../../src/modules/catalog/stock';
import { rejectSeller, verifySeller } from '../../src/modules/sellers/review-seller';
import { createBuyer } from '../support/companies';
import { startTestServer } from '../support/test-server';
import { createProductType, listProducts } from './catalog-setup';

const { context, callAs } = await startTestServer();
const api = callAs(await createBuyer(context));

const search = async (query) => (await api.get(`/products?${new URLSearchParams(query)}`)).body;
const getNames = (page) => page.items.map(({ name }) => name);
const runTransaction = (work) => runInTransaction(context.db, work);

async function listAllPages(query) {
  let page = await search(query);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await search({ ...query, cursor: page.nextCursor });
    items.push(...page.items);
  }
  return items;
}

describe('visibility', () => {
  test('requires a signed-in user', async () => {
    expect((await callAs().get('/products')).status).toBe(401);
  });

  test('omits an inactive product from the results', async () => {
    const { productType, key } = await createProductType(context, [{}, {}]);

    await runTransaction((tx) => updateProduct(tx, key, { active: false }));

    expect(await search({ productType })).toMatchObject({ totalCount: 1, items: [expect.anything()] });
  });

  test('answers 404 for an inactive product', async () => {
    const { product, key } = await createProductType(context, [{}]);

    await runTransaction((tx) => updateProduct(tx, key, { active: false }));

    expect((await api.get(`/products/${product.id}`)).status).toBe(404);
  });

  test('lists the products of a pending seller once it is verified', async () => {
    const { productType, seller } = await createProductType(context, [{}], { verification: 'pending' });
    expect((await search({ productType })).totalCount).toBe(0);

    await runTransaction((tx) => verifySeller(context, tx, seller));

    expect((await search({ productType })).totalCount).toBe(1);
  });

  test('hides the products of a seller whose verification is revoked', async () => {
    const { productType, seller } = await createProductType(context, [{}]);

    await runTransaction((tx) => rejectSeller(context, tx, { ...seller, reason: 'Expired GSTIN' }));

    expect(await search({ productType })).toMatchObject({ totalCount: 0, items: [] });
  });

  test('drops the product type of erased listings from the categories', async () => {
    const { productType, seller } = await createProductType(context, [{}]);

    await runTransaction((tx) => eraseSellerListings(tx, seller.companyId));

    expect(JSON.stringify((await api.get('/categories')).body)).not.toContain(productType);
  });
});

describe('freshness', () => {
  test('sorts by a changed price at once', async () => {
    const { productType, key } = await createProductType(context, [
      { name: 'A', unitPaise: 100 },
      { name: 'B', unitPaise: 200 },
    ]);

    await runTransaction((tx) => updateProduct(tx, key, { priceTiers: [{ minQty: 1, unitPaise: 300 }] }));

    expect((await search({ productType, sort: 'price_asc' })).items.map(({ unitPaise }) => unitPaise)).toEqual([
      200, 300,
    ]);
  });

  test('shows the stock that is left after a sale', async () => {
    const { productType, product } = await createProductType(context, [{ stock: 10 }]);

    await runTransaction(async (tx) => {
      await lockProducts(tx, [product.id]);
      await takeStock(tx, [{ productId: product.id, qty: 4 }]);
    });

    expect((await search({ productType })).items[0].stock).toBe(6);
  });

  test('moves the counts when a product is saved again with another brand', async () => {
    const { productType, seller, product } = await createProductType(context, [{ brand: 'Old' }]);

    await listProducts(context, seller, [{ productType, sku: product.sku, brand: 'New' }]);

    expect((await search({ productType })).facets.brands).toEqual([{ value: 'New', count: 1 }]);
  });
});

describe('paging', async () => {
  const products = Array.from({ length: 45 }, (_value, index) => ({
    name: 'Paged Reamer',
    unitPaise: 100 + (index % 4),
  }));
  const { productType } = await createProductType(context, products);

  test.each([
    [{ productType, sort: 'price_asc' }, 1],
    [{ productType, sort: 'price_desc' }, -1],
    [{ q: 'paged reamer' }, 1],
    [{ q: 'pagd reamer' }, 1],
    [{ q: 'paged reamer', sort: 'price_desc' }, -1],
  ])('returns each product once and in order, case %#', async (query, direction) => {
    const items = await listAllPages(query);

    const prices = items.map(({ unitPaise }) => unitPaise);
    expect(new Set(items.map(({ id }) => id)).size).toBe(45);
    expect(prices).toEqual(prices.toSorted((left, right) => direction * (left - right)));
  });

  test.each(['cursor=abc', 'sort=newest', 'minPricePaise=-1', 'spec=Diameter', 'pincode=012345', 'q=%00'])(
    'rejects %s',
    async (query) => {
      const { status, body } = await api.get(`/products?${query}`);

      expect(status).toBe(400);
      expect(body.error.details.fields[0].path).toContain(query.split('=')[0]);
    },
  );
});

describe('filters and facets', async () => {
  const { productType, seller } = await createProductType(context, [
    { name: 'A', brand: 'Karvex', unitPaise: 100, specs: { Diameter: '10 mm', Coating: 'TiN' } },
    { name: 'B', brand: 'Karvex', unitPaise: 200, specs: { Diameter: '8.5 mm', Coating: 'TiAlN' } },
    { name: 'C', brand: "D'Souza & Co\\", unitPaise: 300, specs: { Diameter: '1/2 inch', Coating: 'TiN' } },
    { name: 'D', brand: 'Tungsora', unitPaise: 400, specs: { Diameter: '10 mm', Coating: 'TiN' } },
  ]);
  const searchWith = (...filters) => search([['productType', productType], ...filters]);

  test('lists numeric spec values in numeric order with their counts', async () => {
    expect((await searchWith()).facets.specs[0]).toEqual({
      name: 'Diameter',
      values: [
        { value: '8.5 mm', count: 1 },
        { value: '10 mm', count: 2 },
        { value: '1/2 inch', count: 1 },
      ],
    });
  });

  test('gives the same facets from stored counts as from counted rows', async () => {
    expect((await searchWith(['sellerId', seller.companyId])).facets).toEqual((await searchWith()).facets);
  });

  test('matches any value of one spec and all of the specs', async () => {
    const page = await searchWith(['spec', 'Diameter:10 mm'], ['spec', 'Diameter:8.5 mm'], ['spec', 'Coating:TiN']);

    expect(getNames(page)).toEqual(['A', 'D']);
  });

  test('counts the other values of a spec that is filtered', async () => {
    const { facets } = await searchWith(['spec', 'Coating:TiAlN']);

    expect(facets.specs).toEqual([
      { name: 'Diameter', values: [{ value: '8.5 mm', count: 1 }] },
      {
        name: 'Coating',
        values: [
          { value: 'TiAlN', count: 1 },
          { value: 'TiN', count: 3 },
        ],
      },
    ]);
  });

  test('filters by a brand with punctuation', async () => {
    expect(getNames(await searchWith(['brand', "D'Souza & Co\\"]))).toEqual(['C']);
  });

  test('includes both ends of a price range', async () => {
    expect(getNames(await searchWith(['minPricePaise', '200'], ['maxPricePaise', '300']))).toEqual(['B', 'C']);
  });

  test('does not relax a query that only a filter empties', async () => {
    await createProductType(context, [{ name: 'Taper Mandrel' }]);

    expect(await search({ q: 'taper mandrel', brand: 'Tungsora' })).toMatchObject({ items: [], correctedQuery: null });
  });

  test('lists a product type with its count under its category', async () => {
    const { items } = (await api.get('/categories')).body;

    expect(items).toHaveLength(5);
    expect(items[0].productTypes).toContainEqual({ name: productType, productCount: 4, thumbnailUrl: null });
  });
});

describe('more matches than are counted', async () => {
  const { productType } = await createProductType(
    context,
    Array.from({ length: 5002 }, (_value, index) => ({ name: 'Dowel', unitPaise: 9000 - index })),
  );

  test('caps the count of a search', async () => {
    expect(await search({ q: 'dowel' })).toMatchObject({ totalCount: 5000, isCountCapped: true });
  });

  test('sorts every match by price', async () => {
    expect((await search({ q: 'dowel', sort: 'price_asc' })).items[0].unitPaise).toBe(3999);
  });

  test('keeps the count of a product type exact', async () => {
    expect(await search({ productType })).toMatchObject({ totalCount: 5002, isCountCapped: false });
  });
});

test('ranks an exact part number above a name that mentions it', async () => {
  await createProductType(context, [
    { name: 'Housing 6205', unitPaise: 100 },
    { name: 'Deep Groove Bearing', partNumber: '6205' },
  ]);

  expect(getNames(await search({ q: '6205' }))).toEqual(['Deep Groove Bearing', 'Housing 6205']);
});

test('binds each number to its unit', async () => {
  await createProductType(
    context,
    ['4 Flute 2 mm', '2 Flute 12 mm', '2 Flute 2 mm'].map((size) => ({ name: `Router ${size}` })),
  );

  expect(getNames(await search({ q: '2 flute router 2 mm' }))).toEqual(['Router 2 Flute 2 mm']);
});
