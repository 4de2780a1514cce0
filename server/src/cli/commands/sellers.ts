import { CATEGORY_IDS, formatRupeesExact, type CategoryId, type DateRange } from '@dhuri/domain';
import { Argument, type Command } from 'commander';
import { createValidationError } from '../../errors';
import { DateSchema, MessageSchema } from '../../fields';
import { listPendingSellers } from '../../modules/companies/find-companies';
import { rejectSeller, setSellerCategories, verifySeller } from '../../modules/sellers/review-seller';
import { listSellerStatements } from '../../modules/fulfilment/seller-statement';
import { createSchemaParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { createCompanyArgument, findOneCompany, formatCompanies, parseCompanyReference } from '../find-company';
import { formatTable } from '../format';
import { registerShippingCommands } from './shipping';

function registerPending(sellers: Command, runtime: CliRuntime): void {
  const command = sellers.command('pending').description('list the sellers that await verification, oldest first');

  setHandler(runtime, command, async ({ context }) => {
    const companies = await listPendingSellers(context.db);
    return { data: companies, text: formatCompanies(companies, 'No seller awaits verification.') };
  });
}

function registerVerify(sellers: Command, runtime: CliRuntime): void {
  const command = sellers
    .command('verify')
    .description('allow a seller to sell and to quote')
    .addArgument(createCompanyArgument('seller'));

  setHandler<{ seller: string }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { id } = await findOneCompany(tx, input.seller, { kind: 'seller' });
      const seller = await verifySeller(context, tx, { companyId: id });
      const text = `Verified ${seller.legalName}. A new seller also needs "sellers set-categories", "sellers set-shipping" and "catalog import".`;
      return { subjectId: id, data: seller, text };
    }),
  );
}

function registerReject(sellers: Command, runtime: CliRuntime): void {
  const command = sellers
    .command('reject')
    .description('reject a pending seller, or revoke a verification')
    .addArgument(createCompanyArgument('seller'))
    .requiredOption('--reason <text>', 'shown to the seller', createSchemaParser(MessageSchema));

  setHandler<{ seller: string; reason: string }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { id, verification } = await findOneCompany(tx, input.seller, { kind: 'seller' });
      const seller = await rejectSeller(context, tx, { companyId: id, reason: input.reason });
      return {
        subjectId: id,
        details: { previousVerification: verification },
        data: seller,
        text: `Rejected ${seller.legalName}.`,
      };
    }),
  );
}

function registerSetCategories(sellers: Command, runtime: CliRuntime): void {
  const command = sellers
    .command('set-categories')
    .description('replace the categories whose RFQs a seller receives')
    .addArgument(createCompanyArgument('seller'))
    .addArgument(new Argument('<categories...>', 'separated by spaces').choices(CATEGORY_IDS));

  setHandler<{ seller: string; categories: CategoryId[] }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      const { id } = await findOneCompany(tx, input.seller, { kind: 'seller' });
      const seller = await setSellerCategories(context, tx, { companyId: id, categories: input.categories });
      const text = `${seller.legalName} receives RFQs in ${seller.categories.join(', ')}.`;
      return { subjectId: id, details: { categories: seller.categories }, data: seller, text };
    }),
  );
}

function registerStatement(sellers: Command, runtime: CliRuntime): void {
  const command = sellers
    .command('statement')
    .description('what each seller is owed: deliveries less refunds, before any tax withheld')
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD', createSchemaParser(DateSchema))
    .requiredOption('--to <date>', 'last day', createSchemaParser(DateSchema))
    .option('--seller <seller>', 'GSTIN or company id', parseCompanyReference);

  setHandler<DateRange & { seller?: string }>(runtime, command, async ({ context, input: { from, to, seller } }) => {
    if (to < from) throw createValidationError([{ path: '--to', message: `${to} is before --from ${from}` }]);
    const sellerId = seller && (await findOneCompany(context.db, seller, { kind: 'seller', allowsClosed: true })).id;
    const statements = await listSellerStatements(context.db, { from, to, sellerId });
    const text = formatTable(
      statements,
      {
        Seller: (statement) => statement.legalName,
        GSTIN: (statement) => statement.gstin,
        Deliveries: (statement) => statement.deliveryCount,
        Delivered: (statement) => formatRupeesExact(statement.deliveredPaise),
        Refunded: (statement) => formatRupeesExact(statement.refundedPaise),
        Owed: (statement) => formatRupeesExact(statement.owedPaise),
      },
      `No deliveries or refunds from ${from} to ${to}.`,
    );
    return { data: statements, text };
  });
}

export function registerSellerCommands(program: Command, runtime: CliRuntime): void {
  const sellers = program.command('sellers').description('verify sellers, set their terms, and see what they are owed');
  registerPending(sellers, runtime);
  registerVerify(sellers, runtime);
  registerReject(sellers, runtime);
  registerSetCategories(sellers, runtime);
  registerShippingCommands(sellers, runtime);
  registerStatement(sellers, runtime);
}
