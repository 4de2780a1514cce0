import { and, eq, ne } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Queryable, type Transaction } from '../../db/database';
import { createParameter } from '../../db/parameter';
import { payments } from '../../db/schema/payments';
import { AppError } from '../../errors';
import type { PaymentResult } from '../../gateways/payment-gateway';

/** Bounds the gateway queries that one order causes. */
const MAX_ATTEMPT_COUNT = 20;

const getAttemptsQuery = definePreparedQuery((db) =>
  db
    .select({ id: payments.id, status: payments.status })
    .from(payments)
    .where(eq(payments.orderId, createParameter('orderId')))
    .orderBy(payments.number)
    .prepare('list_payment_attempts'),
);

const getInsertAttemptQuery = definePreparedQuery((db) =>
  db
    .insert(payments)
    .values({ orderId: createParameter('orderId'), status: 'pending', createdAt: createParameter('now') })
    .returning({ id: payments.id })
    .prepare('insert_payment_attempt'),
);

const getSaveResultQuery = definePreparedQuery((db) =>
  db
    .update(payments)
    .set({
      status: createParameter('status'),
      paymentRef: createParameter('paymentRef'),
      capturedPaise: createParameter('capturedPaise'),
      isApplied: createParameter('isApplied'),
    })
    .where(and(eq(payments.id, createParameter('paymentId')), ne(payments.status, 'captured')))
    .prepare('save_payment_result'),
);

/** The caller holds the order's lock. Returns the payment id. */
export async function createPaymentAttempt(tx: Transaction, orderId: string, now: Date): Promise<string> {
  const attempts = await getAttemptsQuery(tx).execute({ orderId });
  if (attempts.length >= MAX_ATTEMPT_COUNT) {
    throw new AppError(429, 'too_many_payment_attempts', `An order allows ${MAX_ATTEMPT_COUNT} payment attempts`);
  }
  return getOnlyRow(await getInsertAttemptQuery(tx).execute({ orderId, now })).id;
}

/** Includes failed and cancelled attempts, since a gateway can still capture one. */
export async function listUncapturedPaymentIds(db: Queryable, orderId: string): Promise<string[]> {
  const attempts = await getAttemptsQuery(db).execute({ orderId });
  return attempts.filter((attempt) => attempt.status !== 'captured').map((attempt) => attempt.id);
}

/** A capture is final: returns false, and changes nothing, when the attempt was already captured. */
export async function savePaymentResult(tx: Transaction, result: PaymentResult, isApplied: boolean): Promise<boolean> {
  const capturedPaise = result.status === 'captured' ? result.amountPaise : 0;
  const { rowCount } = await getSaveResultQuery(tx).execute({ ...result, capturedPaise, isApplied });
  return rowCount === 1;
}

export async function getAppliedPaymentId(tx: Transaction, orderId: string): Promise<string> {
  const isAppliedToOrder = and(eq(payments.orderId, orderId), eq(payments.isApplied, true));
  return getOnlyRow(await tx.select({ id: payments.id }).from(payments).where(isAppliedToOrder)).id;
}
