import { formatOrderReference } from '@dhuri/domain';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { orderedQuotes } from '../../db/schema/orders';
import { AppError } from '../../errors';
import { IdSchema } from '../../fields';
import { loadCart } from '../cart/load-cart';
import { lockCart } from '../cart/lock-cart';
import { formatCart, priceCartData } from '../cart/price-cart-data';
import { removeFromCart } from '../cart/remove-from-cart';
import { lockProducts, takeStock } from '../catalog/stock';
import { reserveCredit } from '../credit/ledger';
import type { CheckoutInput, PlacedOrder } from './checkout-schemas';
import { assertCartAsExpected } from './compare-cart';
import { confirmOrder } from './confirm-order';
import { insertOrder } from './insert-order';
import { createSubOrderSnapshots } from './order-snapshot';

/** A colleague's concurrent checkout of the same quote blocks on this insert, and then fails. */
async function markQuotesOrdered(tx: Transaction, orderId: string, quoteIds: string[]): Promise<void> {
  if (quoteIds.length === 0) return;

  const { rowCount } = await tx
    .insert(orderedQuotes)
    .values([...quoteIds].sort().map((quoteId) => ({ quoteId, orderId })))
    .onConflictDoNothing();
  if (rowCount !== quoteIds.length) throw new AppError(409, 'quote_ordered', 'A quote in the cart is already ordered');
}

/** A catalogue line's id is its product's id. A quoted line's id is not a UUID. */
function listExpectedProductIds({ expectedLines }: CheckoutInput): string[] {
  return expectedLines.map((line) => line.id).filter((id) => IdSchema.safeParse(id).success);
}

/** Orders the cart's orderable lines. The others stay in the cart. */
export function placeOrder(
  context: Context,
  buyer: Buyer,
  input: CheckoutInput,
  request?: IdempotentRequest,
): Promise<PlacedOrder> {
  return runIdempotently(context, request, async (tx) => {
    await lockCart(tx, buyer.userId);
    // The price, stock and availability that are read below then hold until the commit.
    await lockProducts(tx, listExpectedProductIds(input));
    const now = context.clock.now();
    const cartData = await loadCart(tx, buyer, { addressId: input.addressId });
    const pricedCart = priceCartData(cartData, now);
    assertCartAsExpected(formatCart(cartData, pricedCart), input);

    const snapshots = createSubOrderSnapshots(pricedCart);
    const { order, subOrders } = await insertOrder(tx, { buyer, input, cartData, snapshots, now });

    const lines = snapshots.flatMap((snapshot) => snapshot.lines);
    const quoteIds = [...new Set(lines.flatMap((line) => line.quoteId ?? []))];
    await markQuotesOrdered(tx, order.id, quoteIds);
    await removeFromCart(tx, buyer.userId, { quoteIds, productIds: lines.flatMap((line) => line.productId ?? []) });
    await takeStock(tx, lines);

    const isOnCredit = input.paymentMode === 'credit';
    if (isOnCredit) {
      await reserveCredit(tx, { companyId: buyer.companyId, subOrders, at: now });
      await confirmOrder(tx, order, { now, paymentRef: null });
    }
    return {
      id: order.id,
      reference: formatOrderReference(order.number),
      status: isOnCredit ? 'placed' : 'payment_pending',
      totalPaise: order.totalPaise,
      paymentDeadline: order.paymentDeadline?.toISOString() ?? null,
      subOrders,
    };
  });
}
