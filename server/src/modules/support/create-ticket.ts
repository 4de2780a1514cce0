import { toIstDate } from '@dhuri/domain';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { products } from '../../db/schema/catalog';
import { orders, subOrders } from '../../db/schema/orders';
import { tickets, type ScheduledDelivery } from '../../db/schema/support';
import { createValidationError, requireFound } from '../../errors';
import { insertUserMessage } from './insert-user-message';
import type { TicketInput } from './schemas';

function assertNoPastDate(schedule: ScheduledDelivery[], today: string): void {
  const fieldErrors = schedule.flatMap(({ date }, index) =>
    date < today ? [{ path: `schedule.${index}.date`, message: `must be ${today} or later` }] : [],
  );
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
}

async function assertOrderVisible(tx: Transaction, companyId: string, orderId: string): Promise<void> {
  const isVisibleToSeller = and(eq(subOrders.sellerId, companyId), isNotNull(orders.confirmedAt));
  const [order] = await tx
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .where(and(eq(orders.id, orderId), or(eq(orders.buyerCompanyId, companyId), isVisibleToSeller)))
    .limit(1);
  requireFound(order, 'Order');
}

async function assertProductExists(tx: Transaction, productId: string): Promise<void> {
  const [product] = await tx
    .select({ id: products.id })
    .from(products)
    .where(eq(products.id, productId))
    .for('key share');
  requireFound(product, 'Product');
}

export function createTicket(
  context: Context,
  { userId, companyId }: CompanyActor,
  input: TicketInput,
  request?: IdempotentRequest,
): Promise<{ id: string }> {
  const { topic, orderId, productId } = input;
  return runIdempotently(context, request, async (tx) => {
    const now = context.clock.now();
    assertNoPastDate(input.schedule, toIstDate(now));
    if (orderId) await assertOrderVisible(tx, companyId, orderId);
    if (productId) await assertProductExists(tx, productId);

    const schedule = input.schedule.toSorted((left, right) => left.date.localeCompare(right.date));
    const ticket = getOnlyRow(
      await tx
        .insert(tickets)
        .values({ userId, topic, status: 'open', orderId, productId, schedule, createdAt: now })
        .returning(),
    );
    await insertUserMessage(tx, ticket, input, now);
    return { id: ticket.id };
  });
}
