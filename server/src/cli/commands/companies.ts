import type { Command } from 'commander';
import { GstinSchema, LineTextSchema } from '../../fields';
import { correctCompany } from '../../modules/companies/correct-company';
import { findCompanies } from '../../modules/companies/find-companies';
import { createLimitOption, createSchemaParser, requireAnyOption } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { createCompanyArgument, findOneCompany, formatCompanies } from '../find-company';

export function registerCompanyCommands(program: Command, runtime: CliRuntime): void {
  const companies = program.command('companies').description('find and correct companies');

  const find = companies
    .command('find')
    .description('find companies')
    .argument(
      '<query>',
      "a GSTIN, an id, a member's mobile number or a part of the name",
      createSchemaParser(LineTextSchema),
    )
    .addOption(createLimitOption());
  setHandler<{ query: string; limit: number }>(runtime, find, async ({ context, input }) => {
    const matches = await findCompanies(context.db, input.query, input.limit);
    return { data: matches, text: formatCompanies(matches, 'No company matches.') };
  });

  const correct = companies
    .command('correct')
    .description('correct a legal name or a GSTIN; existing orders keep the old details')
    .addArgument(createCompanyArgument('company'))
    .option('--legal-name <name>', 'as registered for GST', createSchemaParser(LineTextSchema))
    .option('--gstin <gstin>', 'also sets the state', createSchemaParser(GstinSchema))
    .hook('preAction', requireAnyOption);
  setHandler<{ company: string; legalName?: string; gstin?: string }>(
    runtime,
    correct,
    ({ context, input, commitChange }) =>
      commitChange(async (tx) => {
        const { legalName, gstin } = input;
        const previous = await findOneCompany(tx, input.company);
        const company = await correctCompany(context, tx, { companyId: previous.id, legalName, gstin });
        // A proprietor's legal name and GSTIN identify a person, so the record names only the fields.
        const details = {
          isLegalNameChanged: company.legalName !== previous.legalName,
          isGstinChanged: company.gstin !== previous.gstin,
        };
        return {
          subjectId: company.id,
          details,
          data: company,
          text: `The company is now ${company.legalName}, ${company.gstin}.`,
        };
      }),
  );
}
