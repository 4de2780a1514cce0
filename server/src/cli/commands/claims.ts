import { formatClaimReference, formatRupeesExact } from '@dhuri/domain';
import { Argument, Option, type Command } from 'commander';
import { MessageSchema } from '../../fields';
import { rejectClaim, resolveClaim } from '../../modules/claims/decide-claim';
import { getClaimByNumber } from '../../modules/claims/get-claim';
import { listOpenClaims } from '../../modules/claims/list-claims';
import { createReferenceParser, createSchemaParser, parseAmountPaise } from '../arguments';
import { createSaveOption, saveAttachments } from '../attachments';
import { setHandler, type CliRuntime } from '../cli';
import { formatFields, formatQuotation, formatTable, formatTime, truncateText } from '../format';

interface DecisionInput {
  claim: number;
  outcome: string;
}

function createClaimArgument(): Argument {
  return new Argument('<claim>', 'such as CL-1001').argParser(createReferenceParser(formatClaimReference));
}

function createOutcomeOption(): Option {
  return new Option('--outcome <text>', 'the explanation that both parties read')
    .argParser(createSchemaParser(MessageSchema))
    .makeOptionMandatory();
}

function registerList(parent: Command, runtime: CliRuntime): void {
  const command = parent.command('list').description('list the open claims, oldest first');

  setHandler(runtime, command, async ({ context }) => {
    const records = await listOpenClaims(context.db);
    const text = formatTable(
      records,
      {
        Claim: ({ claim }) => claim.reference,
        Opened: ({ claim }) => formatTime(claim.createdAt),
        Order: ({ claim }) => claim.orderReference,
        Reason: ({ claim }) => claim.reason,
        Buyer: ({ claim }) => truncateText(claim.buyerName),
        Seller: ({ claim }) => truncateText(claim.sellerName),
        Total: ({ subOrder }) => formatRupeesExact(subOrder.totalPaise),
      },
      'No claim is open.',
    );
    return { data: records, text };
  });
}

function registerShow(parent: Command, runtime: CliRuntime): void {
  const command = parent
    .command('show')
    .description("a claim with the buyer's description")
    .addArgument(createClaimArgument())
    .addOption(createSaveOption());

  setHandler<{ claim: number; saveAttachments?: string }>(runtime, command, async ({ context, input }) => {
    const record = await getClaimByNumber(context.db, input.claim);
    const { claim, photoIds, subOrder } = record;
    const request = { reference: claim.reference, fileIds: photoIds, directory: input.saveAttachments };
    const savedPaths = await saveAttachments(runtime, context, request);

    const summary = formatFields({
      Claim: `${claim.reference}, ${claim.status}`,
      Opened: formatTime(claim.createdAt),
      Reason: claim.reason,
      Order: `${claim.orderReference}, ${subOrder.status}, ${formatRupeesExact(subOrder.totalPaise)}`,
      Buyer: claim.buyerName,
      Seller: claim.sellerName,
      Photos: savedPaths.join(', ') || photoIds.length,
      Outcome: claim.outcome,
      Refund: claim.refundPaise > 0 ? formatRupeesExact(claim.refundPaise) : null,
    });
    return { data: { ...record, savedPaths }, text: `${summary}\n\n${formatQuotation(claim.description)}` };
  });
}

function registerResolve(parent: Command, runtime: CliRuntime): void {
  const command = parent
    .command('resolve')
    .description('uphold a claim; an undelivered sub-order is cancelled and refunded in full')
    .addArgument(createClaimArgument())
    .addOption(createOutcomeOption())
    .option('--refund <rupees>', 'to refund, or to release from credit', parseAmountPaise);

  setHandler<DecisionInput & { refund?: number }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { claim } = await getClaimByNumber(tx, input.claim);
      const decision = { claimNumber: input.claim, outcome: input.outcome, refundPaise: input.refund };
      const result = await resolveClaim(context, tx, decision);
      const details = { claim: claim.reference, ...result };
      const cancellation = result.isSubOrderCancelled ? ' The sub-order is cancelled.' : '';
      const text = `Resolved ${claim.reference} with a refund of ${formatRupeesExact(result.refundPaise)}.${cancellation}`;
      return { subjectId: claim.id, details, data: details, text };
    }),
  );
}

function registerReject(parent: Command, runtime: CliRuntime): void {
  const command = parent
    .command('reject')
    .description('reject a claim')
    .addArgument(createClaimArgument())
    .addOption(createOutcomeOption());

  setHandler<DecisionInput>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { claim } = await getClaimByNumber(tx, input.claim);
      await rejectClaim(context, tx, { claimNumber: input.claim, outcome: input.outcome });
      const details = { claim: claim.reference };
      return { subjectId: claim.id, details, data: details, text: `Rejected ${claim.reference}.` };
    }),
  );
}

export function registerClaimCommands(program: Command, runtime: CliRuntime): void {
  const parent = program.command('claims').description('decide purchase protection claims');
  registerList(parent, runtime);
  registerShow(parent, runtime);
  registerResolve(parent, runtime);
  registerReject(parent, runtime);
}
