import { getCreditOption, sumValues } from '@dhuri/domain';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import { creditAccounts, creditDues, creditEntries } from '../../db/schema/credit';
import { AppError } from '../../errors';

type CreditAccount = typeof creditAccounts.$inferSelect;
type NewEntry = Omit<typeof creditEntries.$inferInsert, 'companyId' | 'balancePaise'>;

/** Comes after every other lock of a transaction. It also guards the company's dues and ledger. */
export async function lockCreditAccount(tx: Transaction, companyId: string): Promise<CreditAccount | undefined> {
  const [account] = await tx
    .select()
    .from(creditAccounts)
    .where(eq(creditAccounts.companyId, companyId))
    .for('no key update');
  return account;
}

/** The only writer of the ledger and of `usedPaise`. Returns the new `usedPaise`. */
export async function appendEntries(tx: Transaction, account: CreditAccount, entries: NewEntry[]): Promise<number> {
  const { companyId } = account;
  let balancePaise = account.usedPaise;
  const rows = entries.map((entry) => {
    balancePaise += entry.kind === 'reservation' ? entry.amountPaise : -entry.amountPaise;
    return { ...entry, companyId, balancePaise };
  });
  await tx.insert(creditEntries).values(rows);
  await tx.update(creditAccounts).set({ usedPaise: balancePaise }).where(eq(creditAccounts.companyId, companyId));
  return balancePaise;
}

export async function reserveCredit(
  tx: Transaction,
  { companyId, subOrders, at }: { companyId: string; subOrders: { id: string; totalPaise: number }[]; at: Date },
): Promise<void> {
  const account = await lockCreditAccount(tx, companyId);
  const totalPaise = sumValues(subOrders.map((subOrder) => subOrder.totalPaise));
  if (!account || account.limitPaise === 0) {
    throw new AppError(409, 'credit_not_approved', 'The company has no approved credit');
  }
  if (getCreditOption(account, totalPaise) !== 'enabled') {
    const availablePaise = Math.max(0, account.limitPaise - account.usedPaise);
    const message = `totalPaise ${totalPaise} exceeds the available credit of ${availablePaise}`;
    throw new AppError(409, 'credit_limit_exceeded', message, { availablePaise });
  }

  const { creditDays } = account;
  await tx
    .insert(creditDues)
    .values(
      subOrders.map(({ id, totalPaise }) => ({ subOrderId: id, companyId, creditDays, outstandingPaise: totalPaise })),
    );
  await appendEntries(
    tx,
    account,
    subOrders.map(({ id, totalPaise }) => ({ kind: 'reservation', subOrderId: id, amountPaise: totalPaise, at })),
  );
}

/** Releases at most what is outstanding for the sub-order, and returns the amount released. The rest was repaid. */
export async function releaseCredit(
  tx: Transaction,
  { companyId, subOrderId, amountPaise, at }: { companyId: string; subOrderId: string; amountPaise: number; at: Date },
): Promise<number> {
  const account = await lockCreditAccount(tx, companyId);
  if (!account) throw new Error(`Company ${companyId} has a credit order but no credit account`);

  const isSubOrderDue = eq(creditDues.subOrderId, subOrderId);
  const due = getOnlyRow(await tx.select().from(creditDues).where(isSubOrderDue));
  const releasedPaise = Math.min(amountPaise, due.outstandingPaise);
  if (releasedPaise === 0) return 0;

  await tx
    .update(creditDues)
    .set({ outstandingPaise: sql`${creditDues.outstandingPaise} - ${releasedPaise}` })
    .where(isSubOrderDue);
  await appendEntries(tx, account, [{ kind: 'release', subOrderId, amountPaise: releasedPaise, at }]);
  return releasedPaise;
}
