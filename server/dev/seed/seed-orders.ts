import { DAY_MS, HOUR_MS, type PaymentMode } from '@dhuri/domain';
import { eq, inArray } from 'drizzle-orm';
import type { Buyer, Seller } from '../../src/actors';
import { runInTransaction } from '../../src/db/database';
import { products } from '../../src/db/schema/catalog';
import { refunds } from '../../src/db/schema/payments';
import { requireFound } from '../../src/errors';
import { updateCart } from '../../src/modules/cart/update-cart';
import { recordRepayment } from '../../src/modules/credit/record-repayment';
import { setCreditLimit } from '../../src/modules/credit/set-credit-limit';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { rejectSubOrder } from '../../src/modules/fulfilment/end-sub-order';
import { markNotificationsRead } from '../../src/modules/notifications/inbox';
import type { PlacedOrder } from '../../src/modules/orders/checkout-schemas';
import { markRefundPaid } from '../../src/modules/payments/refunds';
import { checkOutCart, payOrder } from '../checkout-steps';
import type { DevContext } from '../dev-context';
import { issueSampleInvoice } from '../simulator/sample-invoice';
import type { DemoCompanies } from './demo-companies';

type FinalStatus = 'placed' | 'accepted' | 'shipped' | 'invoiced' | 'delivered' | 'rejected';

interface DemoOrder {
  buyer: 'buyer' | 'nearLimitBuyer';
  ageDays: number;
  paymentMode: PaymentMode;
  poNumber?: string;
  qtyBySku: Record<string, number>;
  /** One for each seller, in the order of `qtyBySku`. */
  finalStatuses: FinalStatus[];
  /** Repays all of the order except this amount, a week after placing it. */
  outstandingPaise?: number;
}

const CREDIT_DAYS = 30;
const CREDIT_LIMITS_PAISE = { buyer: 20_000_000, nearLimitBuyer: 1_000_000 };

/** Oldest first, so that the order numbers follow the dates. */
const DEMO_ORDERS: DemoOrder[] = [
  {
    buyer: 'buyer',
    ageDays: 68,
    paymentMode: 'credit',
    poNumber: 'NPW/0871',
    qtyBySku: { 'YAM-TI-001': 5, 'YAM-EM-004': 4, 'AJI-ER-002': 6 },
    finalStatuses: ['delivered', 'delivered'],
    outstandingPaise: 0,
  },
  {
    buyer: 'buyer',
    ageDays: 41,
    paymentMode: 'online',
    qtyBySku: { 'NOY-GL-001': 100, 'NOY-SH-001': 20, 'NOY-CW-001': 200, 'NOY-SS-001': 24 },
    finalStatuses: ['delivered'],
  },
  { buyer: 'buyer', ageDays: 23, paymentMode: 'online', qtyBySku: { 'SAT-AG-001': 2 }, finalStatuses: ['rejected'] },
  {
    buyer: 'nearLimitBuyer',
    ageDays: 16,
    paymentMode: 'credit',
    qtyBySku: { 'YAM-CD-002': 1 },
    finalStatuses: ['delivered'],
    outstandingPaise: 800_000,
  },
  {
    buyer: 'buyer',
    ageDays: 5,
    paymentMode: 'credit',
    poNumber: 'NPW/0902',
    qtyBySku: { 'YAM-TD-004': 10, 'YAM-FD-002': 100 },
    finalStatuses: ['delivered'],
  },
  {
    buyer: 'buyer',
    ageDays: 1.8,
    paymentMode: 'online',
    qtyBySku: { 'YAM-WB-002': 12, 'YAM-CW-001': 100 },
    finalStatuses: ['shipped'],
  },
  {
    buyer: 'buyer',
    ageDays: 1.2,
    paymentMode: 'online',
    poNumber: 'NPW/0914',
    qtyBySku: { 'YAM-EM-007': 10, 'YAM-TI-001': 2, 'SAH-SH-002': 12 },
    finalStatuses: ['invoiced', 'accepted'],
  },
  { buyer: 'buyer', ageDays: 0.6, paymentMode: 'credit', qtyBySku: { 'YAM-DC-002': 2 }, finalStatuses: ['accepted'] },
  {
    buyer: 'buyer',
    ageDays: 0.1,
    paymentMode: 'credit',
    poNumber: 'NPW/0921',
    qtyBySku: { 'YAM-MT-003': 10, 'YAM-TD-001': 50 },
    finalStatuses: ['placed'],
  },
];

async function placeDemoOrder(context: DevContext, buyer: Buyer, demoOrder: DemoOrder): Promise<PlacedOrder> {
  const { qtyBySku, paymentMode, poNumber } = demoOrder;
  const rows = await context.db
    .select({ id: products.id, sku: products.sku })
    .from(products)
    .where(inArray(products.sku, Object.keys(qtyBySku)));
  const lines = Object.entries(qtyBySku).map(([sku, qty]) => ({
    productId: requireFound(
      rows.find((row) => row.sku === sku),
      `Product ${sku}`,
    ).id,
    qty,
  }));
  await updateCart(context, buyer, { lines });
  const order = await checkOutCart(context, buyer, { paymentMode, poNumber });
  if (paymentMode === 'online') await payOrder(context, buyer, order.id);
  return order;
}

async function rejectAndRefund(context: DevContext, seller: Seller, subOrderId: string): Promise<void> {
  await rejectSubOrder(context, seller, { subOrderId, reason: 'This batch failed our incoming inspection.' });
  context.clock.advance(DAY_MS);
  await runInTransaction(context.db, async (tx) => {
    const [refund] = await tx.select().from(refunds).where(eq(refunds.subOrderId, subOrderId));
    const refundId = requireFound(refund, 'Refund').id;
    await markRefundPaid(tx, { refundId, fromStatuses: ['pending'], now: context.clock.now() });
  });
}

async function fulfilSubOrder(
  context: DevContext,
  seller: Seller,
  subOrderId: string,
  finalStatus: FinalStatus,
): Promise<void> {
  if (finalStatus === 'placed') return;
  context.clock.advance(0.7 * HOUR_MS);
  if (finalStatus === 'rejected') return rejectAndRefund(context, seller, subOrderId);

  await acceptSubOrder(context, seller, subOrderId);
  if (finalStatus === 'accepted') return;

  context.clock.advance(19.4 * HOUR_MS);
  const awb = String(context.clock.now().getTime()).slice(1);
  await shipSubOrder(context, seller, { subOrderId, courier: 'Tezraftar Cargo', awb });
  if (finalStatus === 'shipped') return;

  await issueSampleInvoice(context, seller, subOrderId);
  if (finalStatus === 'invoiced') return;

  context.clock.advance(26.3 * HOUR_MS);
  await deliverSubOrder(context, seller, subOrderId);
}

async function markAllNotificationsRead(
  context: DevContext,
  { buyer, nearLimitBuyer, sellers }: DemoCompanies,
): Promise<void> {
  for (const { userId } of [buyer, nearLimitBuyer, ...Object.values(sellers)])
    await markNotificationsRead(context, userId);
}

export async function seedOrders(context: DevContext, demo: DemoCompanies): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const setAge = (ageDays: number): void => context.clock.set(new Date(nowMs - ageDays * DAY_MS));

  setAge(90);
  for (const name of ['buyer', 'nearLimitBuyer'] as const) {
    const terms = { companyId: demo[name].companyId, limitPaise: CREDIT_LIMITS_PAISE[name], creditDays: CREDIT_DAYS };
    await runInTransaction(context.db, (tx) => setCreditLimit(context, tx, terms));
  }

  for (const demoOrder of DEMO_ORDERS) {
    const { ageDays, finalStatuses, outstandingPaise } = demoOrder;
    const buyer = demo[demoOrder.buyer];
    // Only the notifications of the latest orders stay unread.
    if (ageDays > 1) await markAllNotificationsRead(context, demo);
    setAge(ageDays);
    const order = await placeDemoOrder(context, buyer, demoOrder);

    for (const [index, subOrder] of order.subOrders.entries()) {
      setAge(ageDays);
      const seller = Object.values(demo.sellers).find(({ companyId }) => companyId === subOrder.sellerId);
      await fulfilSubOrder(context, requireFound(seller, 'Seller'), subOrder.id, finalStatuses[index] ?? 'placed');
    }

    if (outstandingPaise === undefined) continue;
    setAge(ageDays - 7);
    const amountPaise = order.totalPaise - outstandingPaise;
    const repayment = { companyId: buyer.companyId, amountPaise, note: `NEFT for ${order.reference}` };
    await runInTransaction(context.db, (tx) => recordRepayment(context, tx, repayment));
  }
}
