import { getCartExpectation, type PaymentMode } from '@dhuri/domain';
import type { Buyer } from '../src/actors';
import { requireFound } from '../src/errors';
import { getCart } from '../src/modules/cart/get-cart';
import type { PlacedOrder } from '../src/modules/orders/checkout-schemas';
import { placeOrder } from '../src/modules/orders/place-order';
import { recordPaymentResult } from '../src/modules/orders/record-payment-result';
import { startPayment } from '../src/modules/orders/start-payment';
import type { DevContext } from './dev-context';

/** Orders the buyer's cart at its current prices. */
export async function checkOutCart(
  context: DevContext,
  buyer: Buyer,
  options: { paymentMode: PaymentMode; addressId?: string; poNumber?: string },
): Promise<PlacedOrder> {
  const cart = await getCart(context, buyer, { addressId: options.addressId });
  const addressId = requireFound(cart.address, 'Address').id;
  return placeOrder(context, buyer, { ...options, addressId, ...getCartExpectation(cart) });
}

export async function payOrder(context: DevContext, buyer: Buyer, orderId: string): Promise<void> {
  const { paymentId } = await startPayment(context, buyer, orderId);
  await recordPaymentResult(context, context.payments.settlePayment(paymentId, 'success'), 'webhook');
}
