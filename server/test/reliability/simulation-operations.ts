import { addDays, DAY_MS, MINUTE_MS, toIstDate } from '@dhuri/domain';
import { checkOutCart } from '../../dev/checkout-steps';
import { runInTransaction } from '../../src/db/database';
import { AppError } from '../../src/errors';
import { restoreQuote } from '../../src/modules/cart/restore-quote';
import { recordRepayment } from '../../src/modules/credit/record-repayment';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { cancelSubOrder, cancelSubOrderAsOperator, rejectSubOrder } from '../../src/modules/fulfilment/end-sub-order';
import { cancelOrderAsBuyer } from '../../src/modules/orders/cancel-unpaid-order';
import { recordPaymentResult } from '../../src/modules/orders/record-payment-result';
import { startPayment } from '../../src/modules/orders/start-payment';
import { requestDeletion } from '../../src/modules/privacy/request-deletion';
import { acceptQuote } from '../../src/modules/rfqs/accept-quote';
import { withdrawRfq } from '../../src/modules/rfqs/withdraw-rfq';
import { createClaim, declineClaim, upholdClaim } from '../support/claims';
import { addInvoice } from '../support/fulfilment';
import { fillCart } from '../support/orders';
import { createOpenRfq, createQuote } from '../support/rfqs';

const RECENT_RECORD_COUNT = 4;

/** Prefers recent records, so that one record receives several operations, valid and invalid. */
function pickRecent(records, choice) {
  const recentRecords = records.slice(-RECENT_RECORD_COUNT);
  if (recentRecords.length === 0) throw new AppError(404, 'no_record', 'The simulation has no such record yet');
  return recentRecords[choice % recentRecords.length];
}

const pickMember = (members, { companyId }, choice) =>
  pickRecent(
    members.filter((member) => member.companyId === companyId),
    choice,
  );
const pickBuyer = (world, record, choice) => pickMember(world.buyers, record.buyer, choice);
const pickSeller = (world, subOrder) => pickMember(world.sellers, { companyId: subOrder.sellerId }, 0);

/** Picks a sub-order in one of `statuses` three times out of four, and otherwise any. */
async function pickSubOrder({ context, subOrders }, statuses, [first, second]) {
  const { rows } = await context.db.$client.query(
    'select id from sub_orders where status = any($1) and confirmed_at is not null',
    [statuses],
  );
  return pickRecent(
    second % 4 === 0 ? subOrders : subOrders.filter(({ id }) => rows.some((row) => row.id === id)),
    first,
  );
}

async function checkOut(world, paymentMode, [first, second, third]) {
  const buyer = pickRecent(world.buyers, first);
  await fillCart(world.context, buyer, [
    { product: world.products[second % world.products.length], qty: 1 + (third % 3) },
  ]);
  const order = await checkOutCart(world.context, buyer, { paymentMode });
  if (paymentMode === 'online') world.onlineOrders.push({ ...order, buyer });
  world.subOrders.push(...order.subOrders.map((subOrder) => ({ ...subOrder, buyer })));
}

function defineSellerOperation(weight, statuses, applyOperation) {
  return [
    weight,
    async (world, choices) => {
      const subOrder = await pickSubOrder(world, statuses, choices);
      await applyOperation(world.context, pickSeller(world, subOrder), subOrder.id);
    },
  ];
}

/** By name: `[weight, run(world, choices)]`. `choices` are three random integers. A refusal is an AppError. */
export const OPERATIONS = {
  changeCart: [
    8,
    (world, [first, second, third]) =>
      fillCart(world.context, pickRecent(world.buyers, first), [
        { product: world.products[second % world.products.length], qty: third % 12 },
      ]),
  ],
  checkOutOnline: [6, (world, choices) => checkOut(world, 'online', choices)],
  checkOutOnCredit: [5, (world, choices) => checkOut(world, 'credit', choices)],
  cancelUnpaidOrder: [
    1,
    (world, [first, second]) => {
      const order = pickRecent(world.onlineOrders, first);
      return cancelOrderAsBuyer(world.context, pickBuyer(world, order, second), order.id);
    },
  ],

  startPayment: [
    9,
    async (world, [first, second]) => {
      const order = pickRecent(world.onlineOrders, first);
      world.paymentIds.push((await startPayment(world.context, pickBuyer(world, order, second), order.id)).paymentId);
    },
  ],
  settlePayment: [
    8,
    (world, [first, second]) => {
      const outcome = ['success', 'success', 'success', 'failure', 'cancel'][second % 5];
      world.webhooks.push(world.context.payments.settlePayment(pickRecent(world.paymentIds, first), outcome));
    },
  ],
  // A webhook stays in the list, so it can arrive late, twice, or after a newer one.
  deliverWebhook: [
    8,
    (world, [first]) => recordPaymentResult(world.context, pickRecent(world.webhooks, first), 'webhook'),
  ],

  advanceMinutes: [3, ({ context }, [first]) => context.clock.advance((first % 25) * MINUTE_MS)],
  advanceDays: [1, ({ context }, [first]) => context.clock.advance((1 + (first % 4)) * DAY_MS)],
  runDueJobs: [2, (world) => world.runDueJobs()],

  accept: defineSellerOperation(7, ['placed'], acceptSubOrder),
  reject: defineSellerOperation(2, ['placed'], (context, seller, subOrderId) =>
    rejectSubOrder(context, seller, { subOrderId, reason: 'No stock' }),
  ),
  ship: defineSellerOperation(6, ['accepted'], (context, seller, subOrderId) =>
    shipSubOrder(context, seller, { subOrderId, courier: 'Road freight', awb: '1' }),
  ),
  deliver: defineSellerOperation(4, ['shipped'], deliverSubOrder),
  uploadInvoice: defineSellerOperation(4, ['accepted', 'shipped', 'delivered'], (context, seller, subOrderId) =>
    addInvoice(context, { seller, subOrderId }, subOrderId.slice(0, 8)),
  ),
  cancelAsOperator: defineSellerOperation(1, ['placed', 'accepted'], (context, _seller, subOrderId) =>
    runInTransaction(context.db, (tx) => cancelSubOrderAsOperator(context, tx, { subOrderId, reason: 'Requested' })),
  ),
  cancelAsBuyer: [
    2,
    async (world, choices) => {
      const subOrder = await pickSubOrder(world, ['placed'], choices);
      await cancelSubOrder(world.context, pickBuyer(world, subOrder, choices[2]), subOrder.id);
    },
  ],

  openClaim: [
    5,
    async (world, choices) => {
      const subOrder = await pickSubOrder(world, ['shipped', 'delivered'], choices);
      const sale = { buyer: pickBuyer(world, subOrder, choices[2]), subOrderId: subOrder.id };
      world.claims.push({
        ...(await createClaim(world.context, sale, 'not_received')),
        totalPaise: subOrder.totalPaise,
      });
    },
  ],
  upholdClaim: [
    4,
    (world, [first, second]) => {
      const claim = pickRecent(world.claims, first);
      return upholdClaim(
        world.context,
        claim,
        [undefined, 1, Math.ceil(claim.totalPaise * 0.6), claim.totalPaise][second % 4],
      );
    },
  ],
  declineClaim: [1, (world, [first]) => declineClaim(world.context, pickRecent(world.claims, first))],
  repayCredit: [
    3,
    ({ context, buyers }, [first, second]) =>
      runInTransaction(context.db, (tx) =>
        recordRepayment(context, tx, { companyId: pickRecent(buyers, first).companyId, amountPaise: 1 + second * 997 }),
      ),
  ],

  createRfq: [
    2,
    async (world, [first, second]) => {
      const buyer = pickRecent(world.buyers, first);
      const neededBy = addDays(toIstDate(world.context.clock.now()), 1 + (second % 9));
      world.rfqs.push({ ...(await createOpenRfq(world.context, buyer, { neededBy })), buyer });
    },
  ],
  sendQuote: [
    4,
    async (world, [first, second, third]) => {
      const rfq = pickRecent(world.rfqs, first);
      const quote = await createQuote(world.context, pickRecent(world.sellers, second), rfq, {
        pricesPaise: [1 + third, 777],
      });
      world.quotes.push({ ...quote, buyer: rfq.buyer });
    },
  ],
  acceptQuote: [
    3,
    (world, [first, second]) => {
      const quote = pickRecent(world.quotes, first);
      return acceptQuote(world.context, pickBuyer(world, quote, second), { quoteId: quote.id, version: quote.version });
    },
  ],
  restoreQuote: [
    2,
    (world, [first, second]) => {
      const quote = pickRecent(world.quotes, first);
      return restoreQuote(world.context, pickBuyer(world, quote, second), quote.id);
    },
  ],
  withdrawRfq: [
    1,
    (world, [first, second]) => {
      const rfq = pickRecent(world.rfqs, first);
      return withdrawRfq(world.context, pickBuyer(world, rfq, second), rfq.id);
    },
  ],

  deleteUser: [
    1,
    async (world, [first, second]) => {
      // The first member of each list stays, so that the simulation can go on.
      const members = second % 2 === 0 ? world.buyers : world.sellers;
      const member = pickRecent(members.slice(1), first);
      await requestDeletion(world.context, member.userId);
      members.splice(members.indexOf(member), 1);
    },
  ],
};
