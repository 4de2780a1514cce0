import { and, eq, ne } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/database';
import { payments } from '../../db/schema/payments';
import { AppError } from '../../errors';
import type { PaymentResult } from '../../gateways/payment-gateway';

/** Bounds the gateway queries that one order causes. */
const MAX_ATTEMPT_COUNT = 20;

/** The caller holds the order's lock. Returns the payment id. */
export async function createPaymentAttempt(tx: Transaction, orderId: string, now: Date): Promise<string> {
  if ((await tx.$count(payments, eq(payments.orderId, orderId))) >= MAX_ATTEMPT_COUNT) {
    throw new AppError(429, 'too_many_payment_attempts', `An order allows ${MAX_ATTEMPT_COUNT} payment attempts`);
  }
  const values = { orderId, status: 'pending' as const, createdAt: now };
  return getOnlyRow(await tx.insert(payments).values(values).returning({ id: payments.id })).id;
}

/** Includes failed and cancelled attempts, since a gateway can still capture one. */
export async function listUncapturedPaymentIds(db: Queryable, orderId: string): Promise<string[]> {
  const rows = await db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.orderId, orderId), ne(payments.status, 'captured')))
    .orderBy(payments.number);
  return rows.map((row) => row.id);
}

/** A capture is final: returns false, and changes nothing, when the attempt was already captured. */
export async function savePaymentResult(tx: Transaction, result: PaymentResult, isApplied: boolean): Promise<boolean> {
  const capturedPaise = result.status === 'captured' ? result.amountPaise : 0;
  const { rowCount } = await tx
    .update(payments)
    .set({ status: result.status, paymentRef: result.paymentRef, capturedPaise, isApplied })
    .where(and(eq(payments.id, result.paymentId), ne(payments.status, 'captured')));
  return rowCount === 1;
}

export async function getAppliedPaymentId(tx: Transaction, orderId: string): Promise<string> {
  const isAppliedToOrder = and(eq(payments.orderId, orderId), eq(payments.isApplied, true));
  return getOnlyRow(await tx.select({ id: payments.id }).from(payments).where(isAppliedToOrder)).id;
}
