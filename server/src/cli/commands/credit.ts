import { formatRupeesExact } from '@dhuri/domain';
import type { Command } from 'commander';
import { createValidationError } from '../../errors';
import { NameSchema } from '../../fields';
import { listOverdueDues } from '../../modules/credit/dues';
import { getCredit } from '../../modules/credit/get-credit';
import { lockCreditAccount } from '../../modules/credit/ledger';
import { recordRepayment } from '../../modules/credit/record-repayment';
import type { CreditDue } from '../../modules/credit/schemas';
import { setCreditLimit } from '../../modules/credit/set-credit-limit';
import { createIntegerParser, createSchemaParser, parseAmountPaise } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { createCompanyArgument, findOneCompany } from '../find-company';
import { formatFields, formatTable } from '../format';

const MAX_CREDIT_DAYS = 365;

const DUE_COLUMNS = {
  Order: (due: CreditDue) => due.reference,
  Seller: (due: CreditDue) => due.sellerName,
  Due: (due: CreditDue) => due.dueDate,
  Outstanding: (due: CreditDue) => formatRupeesExact(due.outstandingPaise),
};

function registerShow(credit: Command, runtime: CliRuntime): void {
  const command = credit
    .command('show')
    .description("a buyer's limit and dues")
    .addArgument(createCompanyArgument('buyer'));

  setHandler<{ buyer: string }>(runtime, command, async ({ context, input }) => {
    const buyer = await findOneCompany(context.db, input.buyer, { kind: 'buyer', allowsClosed: true });
    const data = await getCredit(context, buyer.id);
    if (!data.account) return { data, text: `${buyer.legalName} has no credit account.` };

    const summary = formatFields({
      Buyer: buyer.legalName,
      Limit: formatRupeesExact(data.account.limitPaise),
      Used: formatRupeesExact(data.account.usedPaise),
      Overdue: formatRupeesExact(data.account.overduePaise),
      Terms: `${data.account.creditDays} days`,
    });
    return { data, text: `${summary}\n\n${formatTable(data.dues, DUE_COLUMNS, 'Nothing is due.')}` };
  });
}

function registerSetLimit(credit: Command, runtime: CliRuntime): void {
  const command = credit
    .command('set-limit')
    .description('approve or change a credit limit; 0 stops new credit orders')
    .addArgument(createCompanyArgument('buyer'))
    .argument('<amount>', 'in rupees', parseAmountPaise)
    .option('--days <count>', 'days to repay; required on approval', createIntegerParser(1, MAX_CREDIT_DAYS));

  setHandler<{ buyer: string; amount: number; days?: number }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { id, legalName } = await findOneCompany(tx, input.buyer, { kind: 'buyer' });
      const account = await lockCreditAccount(tx, id);
      const creditDays = input.days ?? account?.creditDays;
      if (!creditDays)
        throw createValidationError([{ path: '--days', message: 'is required for a new credit account' }]);

      const terms = { limitPaise: input.amount, creditDays };
      await setCreditLimit(context, tx, { companyId: id, ...terms });
      return {
        subjectId: id,
        details: { ...terms, previousLimitPaise: account?.limitPaise ?? null },
        data: { companyId: id, ...terms },
        text: `${legalName} has a credit limit of ${formatRupeesExact(input.amount)}, repayable in ${creditDays} days.`,
      };
    }),
  );
}

function registerRepay(credit: Command, runtime: CliRuntime): void {
  const command = credit
    .command('repay')
    .description('record a repayment, which settles the oldest dues first')
    .addArgument(createCompanyArgument('buyer'))
    .argument('<amount>', 'in rupees', parseAmountPaise)
    .option(
      '--reference <text>',
      "the bank's reference, shown to the buyer and accepted once",
      createSchemaParser(NameSchema),
    );

  setHandler<{ buyer: string; amount: number; reference?: string }>(
    runtime,
    command,
    ({ context, input, commitChange }) =>
      commitChange(async (tx) => {
        const { amount: amountPaise, reference } = input;
        const { id, legalName } = await findOneCompany(tx, input.buyer, { kind: 'buyer', allowsClosed: true });

        const { usedPaise } = await recordRepayment(context, tx, { companyId: id, amountPaise, note: reference });
        return {
          subjectId: id,
          details: { amountPaise, usedPaise },
          data: { companyId: id, amountPaise, usedPaise },
          text: `Recorded ${formatRupeesExact(amountPaise)}. ${legalName} owes ${formatRupeesExact(usedPaise)}.`,
        };
      }),
  );
}

function registerOverdue(credit: Command, runtime: CliRuntime): void {
  const command = credit.command('overdue').description('list overdue amounts, most overdue first');

  setHandler(runtime, command, async ({ context }) => {
    const dues = await listOverdueDues(context);
    const text = formatTable(
      dues,
      { Buyer: (due) => due.buyerName, ...DUE_COLUMNS, 'Buyer id': (due) => due.companyId },
      'Nothing is overdue.',
    );
    return { data: dues, text };
  });
}

export function registerCreditCommands(program: Command, runtime: CliRuntime): void {
  const credit = program.command('credit').description('credit limits, repayments and overdue amounts');
  registerShow(credit, runtime);
  registerSetLimit(credit, runtime);
  registerRepay(credit, runtime);
  registerOverdue(credit, runtime);
}
