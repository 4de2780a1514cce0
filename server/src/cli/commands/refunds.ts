import { formatRupeesExact } from '@dhuri/domain';
import { Argument, type Command } from 'commander';
import { IdSchema } from '../../fields';
import { listUnpaidRefunds, recordRefundTransfer, retryRefund } from '../../modules/payments/operator-refunds';
import { createSchemaParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { formatTable, formatTime, truncateText } from '../format';

function createRefundArgument(): Argument {
  return new Argument('<refundId>', 'from "refunds list"').argParser(createSchemaParser(IdSchema));
}

export function registerRefundCommands(program: Command, runtime: CliRuntime): void {
  const refunds = program.command('refunds').description('refunds that need an operator');

  const list = refunds
    .command('list')
    .description('list the refunds that failed at the gateway or are owed by bank transfer');
  setHandler(runtime, list, async ({ context }) => {
    const rows = await listUnpaidRefunds(context);
    const text = formatTable(
      rows,
      {
        Order: (refund) => refund.orderReference,
        Buyer: (refund) => truncateText(refund.buyerName),
        Created: (refund) => formatTime(refund.createdAt),
        Reason: (refund) => refund.reason,
        Status: (refund) => refund.status,
        Amount: (refund) => formatRupeesExact(refund.amountPaise),
        Id: (refund) => refund.id,
      },
      'No refund has failed or is owed.',
    );
    return { data: rows, text };
  });

  const retry = refunds
    .command('retry')
    .description('send a failed refund to the gateway again')
    .addArgument(createRefundArgument());
  setHandler<{ refundId: string }>(runtime, retry, ({ input: { refundId }, commitChange }) =>
    commitChange(async (tx) => {
      await retryRefund(tx, refundId);
      return { subjectId: refundId, data: { refundId, status: 'pending' }, text: 'The refund is queued.' };
    }),
  );

  const markPaid = refunds
    .command('mark-paid')
    .description('record that a refund was paid by bank transfer')
    .addArgument(createRefundArgument());
  setHandler<{ refundId: string }>(runtime, markPaid, ({ context, input: { refundId }, commitChange }) =>
    commitChange(async (tx) => {
      await recordRefundTransfer(context, tx, refundId);
      return { subjectId: refundId, data: { refundId, status: 'paid' }, text: 'The refund is recorded as paid.' };
    }),
  );
}
