import { addMilliseconds, formatOrderReference, PAYMENT_TIMEOUT_MS } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { users } from '../../db/schema/companies';
import { orderedQuotes, orders, subOrders, type OrderLine, type OrderRow } from '../../db/schema/orders';
import { AppError, requireFound } from '../../errors';
import type { Buyer } from '../auth/actors';
import { loadCart, type CartData } from '../cart/load-cart';
import { lockCart } from '../cart/lock-cart';
import { formatCart, priceCartData } from '../cart/price-cart-data';
import { removeFromCart } from '../cart/remove-from-cart';
import { reserveCredit } from '../credit/ledger';
import type { CheckoutInput, PlacedOrder } from './checkout-schemas';
import { assertCartAsExpected } from './compare-cart';
import { confirmOrder } from './confirm-order';
import { createOrderPreview, createSubOrderSnapshots } from './order-snapshot';
import { takeOrderStock } from './take-order-stock';

interface NewOrder {
  buyer: Buyer;
  input: CheckoutInput;
  cartData: CartData;
  lines: OrderLine[];
  now: Date;
}

async function insertOrder(tx: Transaction, { buyer, input, cartData, lines, now }: NewOrder): Promise<OrderRow> {
  const { label, line1, city, pincode, stateCode, contactName, contactPhone } = requireFound(
    cartData.address,
    'Address',
  );
  const isBuyerUser = eq(users.id, buyer.userId);
  const rows = await tx
    .insert(orders)
    .values({
      buyerCompanyId: buyer.companyId,
      placedBy: buyer.userId,
      buyer: cartData.buyer,
      addressId: input.addressId,
      deliveryAddress: { label, line1, city, pincode, stateCode },
      // The courier needs a number to call, so the buyer is the contact of an address that names no phone.
      contactName:
        contactName ?? (contactPhone ? null : sql`(select ${users.name} from ${users} where ${isBuyerUser})`),
      contactPhone: contactPhone ?? sql`(select ${users.phone} from ${users} where ${isBuyerUser})`,
      poNumber: input.poNumber || null,
      preview: createOrderPreview(lines),
      status: 'payment_pending',
      paymentMode: input.paymentMode,
      paymentDeadline: input.paymentMode === 'online' ? addMilliseconds(now, PAYMENT_TIMEOUT_MS) : null,
      totalPaise: input.expectedTotalPaise,
      createdAt: now,
    })
    .returning();
  return getOnlyRow(rows);
}

/** A colleague's concurrent checkout of the same quote blocks on this insert, and then fails. */
async function markQuotesOrdered(tx: Transaction, orderId: string, quoteIds: string[]): Promise<void> {
  if (quoteIds.length === 0) return;

  const { rowCount } = await tx
    .insert(orderedQuotes)
    .values([...quoteIds].sort().map((quoteId) => ({ quoteId, orderId })))
    .onConflictDoNothing();
  if (rowCount !== quoteIds.length) throw new AppError(409, 'quote_ordered', 'A quote in the cart is already ordered');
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
    const now = context.clock.now();
    const cartData = await loadCart(tx, buyer, { addressId: input.addressId });
    const pricedCart = priceCartData(cartData, now);
    assertCartAsExpected(formatCart(cartData, pricedCart), input);

    const snapshots = createSubOrderSnapshots(pricedCart);
    const lines = snapshots.flatMap((snapshot) => snapshot.lines);
    const order = await insertOrder(tx, { buyer, input, cartData, lines, now });
    const placedSubOrders = await tx
      .insert(subOrders)
      .values(snapshots.map((snapshot) => ({ ...snapshot, orderId: order.id })))
      .returning({
        id: subOrders.id,
        sellerId: subOrders.sellerId,
        status: subOrders.status,
        totalPaise: subOrders.totalPaise,
      });

    const quoteIds = [...new Set(lines.flatMap((line) => line.quoteId ?? []))];
    await markQuotesOrdered(tx, order.id, quoteIds);
    await removeFromCart(tx, buyer.userId, { quoteIds, productIds: lines.flatMap((line) => line.productId ?? []) });
    // Stock comes late, so that other buyers wait on the products' locks as briefly as possible.
    await takeOrderStock(tx, lines);

    const isOnCredit = input.paymentMode === 'credit';
    if (isOnCredit) {
      await reserveCredit(tx, { companyId: buyer.companyId, subOrders: placedSubOrders, at: now });
      await confirmOrder(tx, order, { now, paymentRef: null });
    }
    return {
      id: order.id,
      reference: formatOrderReference(order.number),
      status: isOnCredit ? 'placed' : 'payment_pending',
      totalPaise: order.totalPaise,
      paymentDeadline: order.paymentDeadline?.toISOString() ?? null,
      subOrders: placedSubOrders,
    };
  });
}
