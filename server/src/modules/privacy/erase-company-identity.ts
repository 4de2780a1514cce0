import { and, eq, isNotNull, ne, or } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { anonymiseCompany } from '../companies/erase-identity';
import { anonymiseUnpaidOrders } from '../orders/anonymise-unpaid-orders';

/** True if the company is a party to an order that is confirmed, or that can still be paid. */
async function hasTaxRecords(tx: Transaction, companyId: string): Promise<boolean> {
  const isTaxRecord = (table: typeof orders | typeof subOrders) =>
    or(isNotNull(table.confirmedAt), ne(table.status, 'cancelled'));
  const purchaseCount = await tx.$count(orders, and(eq(orders.buyerCompanyId, companyId), isTaxRecord(orders)));
  const saleCount = await tx.$count(subOrders, and(eq(subOrders.sellerId, companyId), isTaxRecord(subOrders)));
  return purchaseCount + saleCount > 0;
}

/** Erases a closed company's legal name, GSTIN and addresses, except where a tax record needs them. */
export async function eraseCompanyIdentity(tx: Transaction, companyId: string): Promise<void> {
  if (!(await hasTaxRecords(tx, companyId))) await anonymiseCompany(tx, companyId);
  await anonymiseUnpaidOrders(tx, companyId);
}
