import { sumOrderTotals } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { selectJsonArray } from '../../db/json';
import { users } from '../../db/schema/companies';
import { orders, subOrders } from '../../db/schema/orders';
import { payments, refunds } from '../../db/schema/payments';
import { requireFound } from '../../errors';
import { REFUND_COLUMNS } from '../payments/schemas';
import { formatSubOrder, selectSubOrders } from './list-sub-orders';
import { commonOrderJson, formatCommonOrderFields } from './order-fields';
import type { Order } from './order-schemas';

const getOrderQuery = definePreparedQuery((db) =>
  db
    .select({
      common: commonOrderJson,
      buyerCompanyId: orders.buyerCompanyId,
      buyer: orders.buyer,
      deliveryAddress: orders.deliveryAddress,
      contactName: orders.contactName,
      contactPhone: orders.contactPhone,
      paymentRef: orders.paymentRef,
      confirmedAt: orders.confirmedAt,
      userName: users.name,
      isPlacedByDeleted: sql<boolean>`${users.deletedAt} is not null`,
      lastPaymentStatus: sql<Order['lastPaymentStatus']>`(select ${payments.status} from ${payments}
        where ${payments.orderId} = ${orders.id} order by ${payments.number} desc limit 1)`,
      refunds: selectJsonArray(
        REFUND_COLUMNS,
        sql`from ${refunds} where ${refunds.orderId} = ${orders.id} and ${refunds.subOrderId} is null
          order by ${refunds.number}`,
      ),
      subOrders: selectSubOrders(eq(subOrders.orderId, orders.id)),
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.placedBy))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('get_order'),
);

/** Does not authorise the caller. */
export async function findOrder(db: Queryable, orderId: string): Promise<Order | null> {
  const [row] = await getOrderQuery(db).execute({ orderId });
  if (!row) return null;

  const { common, buyerCompanyId, userName, ...order } = row;
  const formattedSubOrders = order.subOrders.map(formatSubOrder);
  return {
    ...order,
    ...sumOrderTotals(formattedSubOrders),
    ...formatCommonOrderFields(common, formattedSubOrders),
    confirmedAt: order.confirmedAt?.toISOString() ?? null,
    placedByName: order.isPlacedByDeleted ? null : userName,
    buyer: { id: buyerCompanyId, ...order.buyer },
    subOrders: formattedSubOrders,
  };
}

export async function getOrder({ db }: Context, buyer: Buyer, orderId: string): Promise<Order> {
  const order = await findOrder(db, orderId);
  return requireFound(order?.buyer.id === buyer.companyId ? order : null, 'Order');
}
