import { describe, expect, test } from 'vitest';
import { createBuyer, createSeller, PUNE } from '../support/companies';
import { startTestServer } from '../support/test-server';
import { createProductType, listProducts } from './catalog-setup';

const { context, callAs } = await startTestServer();
const api = callAs(await createBuyer(context));

describe('delivery', async () => {
  const { product } = await createProductType(context, [{}], {
    address: PUNE,
    zones: ['local'],
    feePaise: 6000,
    freeAbovePaise: 100_000,
  });

  test('gives the rule, the date and both states for the pin code', async () => {
    const { body } = await api.get(`/products/${product.id}?pincode=411001`);

    expect(body).toMatchObject({
      seller: { stateCode: '27' },
      deliveryStateCode: '27',
      delivery: { isDeliverable: true, eta: '2027-01-12', days: 2, rule: { feePaise: 6000 } },
    });
  });

  test('says that a zone without a rule is not deliverable', async () => {
    expect((await api.get(`/products/${product.id}?pincode=110001`)).body.delivery).toEqual({ isDeliverable: false });
  });

  test.each([
    [1, 6000],
    [2, 0],
  ])('estimates the shipping of %i units as %i paise', async (qty, shippingPaise) => {
    const { body } = await api.get(`/products/${product.id}/shipping-estimate?pincode=411001&qty=${qty}`);

    expect(body.shippingPaise).toBe(shippingPaise);
  });
});

describe('related products', async () => {
  const createSize = (diameter, coating = 'TiN') => ({ specs: { Diameter: diameter, Coating: coating } });
  const { productType, product } = await createProductType(context, [
    createSize('10 mm'),
    createSize('12 mm'),
    createSize('8 mm'),
    createSize('6 mm', 'TiAlN'),
  ]);
  const [sameSize] = await listProducts(context, await createSeller(context), [
    { productType, ...createSize('10 mm') },
    { productType, ...createSize('16 mm') },
  ]);
  const getRelated = async () => (await api.get(`/products/${product.id}/related?pincode=110001`)).body;

  test('lists the sizes of the same product in numeric order', async () => {
    expect((await getRelated()).sizes.options.map(({ value }) => value)).toEqual(['8 mm', '10 mm', '12 mm']);
  });

  test('lists the same specification from other sellers with its arrival date', async () => {
    expect((await getRelated()).otherSellers).toMatchObject([{ id: sameSize.id, delivery: { eta: '2027-01-12' } }]);
  });

  test('finds an offer that lists the same specs in another order', async () => {
    const other = await createProductType(context, [{ specs: { Diameter: '10 mm', Coating: 'TiN' } }]);
    const [offer] = await listProducts(context, await createSeller(context), [
      { productType: other.productType, specs: { Coating: 'TiN', Diameter: '10 mm' } },
    ]);

    const { body } = await api.get(`/products/${other.product.id}/related`);

    expect(body.otherSellers).toMatchObject([{ id: offer.id }]);
  });
});
