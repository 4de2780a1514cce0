import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { creditDues, creditEntries } from '../../db/schema/credit';
import { AppError, requireFound } from '../../errors';
import { announceCreditChange } from './announce-credit-change';
import { listCompanyDues } from './dues';
import { appendEntries, lockCreditAccount } from './ledger';

interface RepaymentInput {
  companyId: string;
  amountPaise: number;
  /** The bank reference, which the buyer sees on the statement. It is accepted once per company. */
  note?: string;
}

function normalizeReference(reference: SQLWrapper): SQL {
  return sql`upper(translate(${reference}, ' -', ''))`;
}

/** Keeps one bank transfer from being recorded twice. The caller holds the account's lock. */
async function assertReferenceUnused(tx: Transaction, companyId: string, reference: string): Promise<void> {
  const hasReference = eq(normalizeReference(creditEntries.note), normalizeReference(sql.param(reference)));
  if ((await tx.$count(creditEntries, and(eq(creditEntries.companyId, companyId), hasReference))) > 0) {
    throw new AppError(409, 'duplicate_repayment', `A repayment with the reference ${reference} is already recorded`);
  }
}

async function settleOldestDues(tx: Transaction, { companyId, amountPaise }: RepaymentInput, now: Date): Promise<void> {
  let remainingPaise = amountPaise;
  const settlements = [];
  for (const { subOrderId, outstandingPaise } of await listCompanyDues(tx, companyId, now)) {
    if (remainingPaise === 0) break;
    const settledPaise = Math.min(remainingPaise, outstandingPaise);
    settlements.push({ id: subOrderId, paise: settledPaise });
    remainingPaise -= settledPaise;
  }
  await tx
    .update(creditDues)
    .set({ outstandingPaise: sql`${creditDues.outstandingPaise} - settlement.paise` })
    .from(sql`json_to_recordset(${JSON.stringify(settlements)}) as settlement(id uuid, paise bigint)`)
    .where(eq(creditDues.subOrderId, sql`settlement.id`));
}

export async function recordRepayment(
  { clock }: Context,
  tx: Transaction,
  input: RepaymentInput,
): Promise<{ usedPaise: number }> {
  const { companyId, amountPaise, note } = input;
  const account = requireFound(await lockCreditAccount(tx, companyId), 'Credit account');
  if (note) await assertReferenceUnused(tx, companyId, note);
  if (amountPaise <= 0 || amountPaise > account.usedPaise) {
    const message = `amountPaise ${amountPaise} must be above 0 and at most the credit used, ${account.usedPaise}`;
    throw new AppError(422, 'invalid_repayment', message);
  }

  const now = clock.now();
  await settleOldestDues(tx, input, now);
  const usedPaise = await appendEntries(tx, account, [{ kind: 'repayment', amountPaise, note, at: now }]);
  await announceCreditChange(tx, now, { companyId, type: 'credit.repaid', amountPaise });
  return { usedPaise };
}
