import { formatOrderReference, toIstDate, type IsoDate } from '@dhuri/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { creditDues } from '../../db/schema/credit';
import { invoices } from '../../db/schema/invoices';
import { BUYER_NAME, orders, SELLER_NAME, subOrders } from '../../db/schema/orders';
import type { CreditDue } from './schemas';

interface CompanyDue extends CreditDue {
  companyId: string;
  buyerName: string;
}

/** Null until the sub-order has an invoice or is delivered. */
const dueDate = sql`(coalesce(${invoices.invoiceDate}, (${subOrders.deliveredAt} at time zone 'Asia/Kolkata')::date)
  + ${creditDues.creditDays})`;

/** Lists the open dues that match `condition`, in the order in which repayments settle them. */
async function listDues(db: Queryable, condition: SQL, today: IsoDate): Promise<CompanyDue[]> {
  const rows = await db
    .select({
      subOrderId: creditDues.subOrderId,
      companyId: creditDues.companyId,
      outstandingPaise: creditDues.outstandingPaise,
      orderId: orders.id,
      orderNumber: orders.number,
      buyerName: BUYER_NAME,
      sellerName: SELLER_NAME,
      dueDate: sql<IsoDate | null>`to_char(${dueDate}, 'YYYY-MM-DD')`,
    })
    .from(creditDues)
    .innerJoin(subOrders, eq(subOrders.id, creditDues.subOrderId))
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .leftJoin(invoices, and(eq(invoices.subOrderId, subOrders.id), sql`${invoices.isCurrent}`))
    .where(and(condition, sql`${creditDues.outstandingPaise} > 0`))
    .orderBy(sql`${dueDate} nulls last`, subOrders.number);
  return rows.map(({ orderNumber, ...due }) => ({
    ...due,
    reference: formatOrderReference(orderNumber),
    isOverdue: due.dueDate !== null && due.dueDate < today,
  }));
}

export function listCompanyDues(db: Queryable, companyId: string, now: Date): Promise<CompanyDue[]> {
  return listDues(db, eq(creditDues.companyId, companyId), toIstDate(now));
}

/** For the operator: the overdue amounts of every company, most overdue first. */
export function listOverdueDues({ db, clock }: Context): Promise<CompanyDue[]> {
  const today = toIstDate(clock.now());
  return listDues(db, sql`${dueDate} < ${today}::date`, today);
}
