import { getCartExpectation } from '@dhuri/domain';
import { getCart } from '../../src/modules/cart/get-cart';
import { runInTransaction } from '../../src/db/database';
import { getCredit } from '../../src/modules/credit/get-credit';
import { setCreditLimit } from '../../src/modules/credit/set-credit-limit';
import { getOrder } from '../../src/modules/orders/get-order';
import { checkOutCart, payOrder } from '../../dev/checkout-steps';
import { updateCart } from '../../src/modules/cart/update-cart';

/** Each line is a product, for a quantity of 1, or `{ product, qty }`. */
export function fillCart(context, buyer, lines) {
  return updateCart(context, buyer, {
    lines: lines.map((line) => ({ productId: (line.product ?? line).id, qty: line.qty ?? 1 })),
  });
}

export function approveCredit(context, buyer, limitPaise = 100_000_000, creditDays = 30) {
  return runInTransaction(context.db, (tx) =>
    setCreditLimit(context, tx, { companyId: buyer.companyId, limitPaise, creditDays }),
  );
}

export async function getCreditUsedPaise(context, buyer) {
  return (await getCredit(context, buyer.companyId)).account.usedPaise;
}

/** Each of the three resolves to the order as GET /orders/{id} returns it. Options: `poNumber`, `addressId`. */
export async function createUnpaidOrder(context, buyer, lines, options = {}) {
  await fillCart(context, buyer, lines);
  const { id } = await checkOutCart(context, buyer, { paymentMode: 'online', ...options });
  return getOrder(context, buyer, id);
}

export async function createPaidOrder(context, buyer, lines, options = {}) {
  const { id } = await createUnpaidOrder(context, buyer, lines, options);
  await payOrder(context, buyer, id);
  return getOrder(context, buyer, id);
}

/** Approves ₹10 lakh for 30 days, unless the buyer has credit already. */
export async function createCreditOrder(context, buyer, lines, options = {}) {
  if (!(await getCredit(context, buyer.companyId)).account) await approveCredit(context, buyer);
  return createUnpaidOrder(context, buyer, lines, { ...options, paymentMode: 'credit' });
}

/** The body of POST /orders for the buyer's cart as it is priced now. */
export async function createCheckoutBody(context, buyer, overrides = {}) {
  const cart = await getCart(context, buyer);
  return { addressId: buyer.addressId, paymentMode: 'online', ...getCartExpectation(cart), ...overrides };
}
