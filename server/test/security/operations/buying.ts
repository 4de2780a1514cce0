import { storeProductImage } from '../../../src/modules/catalog/product-images';
import { startPayment } from '../../../src/modules/orders/start-payment';
import { createImage } from '../../support/files';
import { createCreditOrder, createPaidOrder, createUnpaidOrder, fillCart } from '../../support/orders';
import { createProduct } from '../../support/products';
import { ANY_BUYER, ANY_USER, OWNING_BUYER, PUBLIC } from './policies';

const pincode = '110001';

async function createOrder({ context, buyer, seller }, placeOrder = createPaidOrder) {
  return { id: (await placeOrder(context, buyer, [await createProduct(context, seller)])).id };
}

async function arrangeProductRequest({ context, seller }) {
  return { params: await createProduct(context, seller), query: { pincode } };
}

const arrangeUnpaidOrderRequest = async (parties) => ({ params: await createOrder(parties, createUnpaidOrder) });
const arrangeCreditRequest = async (parties) => ({ privateText: (await createOrder(parties, createCreditOrder)).id });

export const BUYING_OPERATIONS = {
  listCategories: [ANY_USER, () => ({})],
  searchProducts: [ANY_USER, () => ({ query: { q: 'end mill', pincode } })],
  suggestProducts: [ANY_USER, () => ({ query: { q: 'end' } })],
  getProduct: [ANY_USER, arrangeProductRequest],
  listRelatedProducts: [ANY_USER, arrangeProductRequest],
  estimateShipping: [ANY_USER, arrangeProductRequest],
  getProductImage: [
    PUBLIC,
    async ({ context }) => ({
      params: { hash: await storeProductImage(context.storage, await createImage().png().toBuffer()), size: 'full' },
    }),
  ],
  matchList: [ANY_BUYER, () => ({ body: { text: '10 pcs end mill 6mm', pincode } })],

  getCart: [OWNING_BUYER, ({ buyer }) => ({ query: { addressId: buyer.addressId } })],
  updateCart: [
    OWNING_BUYER,
    async ({ context, buyer, seller }) => ({
      query: { addressId: buyer.addressId },
      body: { lines: [{ productId: (await createProduct(context, seller)).id, qty: 2 }] },
    }),
  ],
  getCredit: [ANY_BUYER, arrangeCreditRequest],
  listCreditEntries: [ANY_BUYER, arrangeCreditRequest],

  placeOrder: [
    OWNING_BUYER,
    async ({ context, buyer, seller }) => {
      const cart = await fillCart(context, buyer, [await createProduct(context, seller)]);
      const body = {
        addressId: buyer.addressId,
        paymentMode: 'online',
        poNumber: 'PO-1',
        expectedTotalPaise: cart.totalPaise,
        expectedShippingPaise: cart.shippingPaise,
        expectedTaxPaise: cart.taxPaise,
        expectedLines: cart.groups[0].lines.map(({ id, qty, unitPaise }) => ({ id, qty, unitPaise })),
      };
      return { body };
    },
  ],
  listOrders: [ANY_BUYER, async (parties) => ({ privateText: (await createOrder(parties)).id })],
  getOrder: [OWNING_BUYER, async (parties) => ({ params: await createOrder(parties) })],
  cancelOrder: [OWNING_BUYER, arrangeUnpaidOrderRequest],
  startPayment: [OWNING_BUYER, arrangeUnpaidOrderRequest],
  refreshPayment: [OWNING_BUYER, arrangeUnpaidOrderRequest],
  receivePaymentWebhook: [
    PUBLIC,
    async (parties) => {
      const { context, buyer } = parties;
      const { paymentId } = await startPayment(context, buyer, (await createOrder(parties, createUnpaidOrder)).id);
      return { body: context.payments.settlePayment(paymentId, 'success'), isWebhook: true };
    },
  ],
  listReorderItems: [
    OWNING_BUYER,
    async (parties) => ({ query: { orderId: (await createOrder(parties)).id, pincode } }),
  ],
};
