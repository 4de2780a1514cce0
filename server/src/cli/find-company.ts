import { Argument, InvalidArgumentError } from 'commander';
import type { Queryable } from '../db/database';
import type { CompanyKind, VerificationStatus } from '../db/schema/companies';
import { AppError } from '../errors';
import { GstinSchema, IdSchema } from '../fields';
import { findCompanies, type CompanySummary } from '../modules/companies/find-companies';
import { formatOptionalPhone, formatTable, formatTime } from './format';

interface CompanyFilter {
  kind?: CompanyKind;
  verification?: VerificationStatus;
  /** A company whose last member deleted their data still has orders, dues and amounts owed to it. */
  allowsClosed?: boolean;
}

export function parseCompanyReference(text: string): string {
  const gstin = GstinSchema.safeParse(text);
  const reference = gstin.data ?? IdSchema.safeParse(text).data;
  if (reference) return reference;
  throw new InvalidArgumentError(`It is not a company id, and as a GSTIN it ${gstin.error?.issues[0]?.message}.`);
}

export function createCompanyArgument(name: 'company' | 'seller' | 'buyer'): Argument {
  return new Argument(`<${name}>`, 'GSTIN or company id').argParser(parseCompanyReference);
}

export function formatCompanies(companies: CompanySummary[], emptyText: string): string {
  return formatTable(
    companies,
    {
      'Legal name': (company) => company.legalName,
      GSTIN: (company) => company.gstin + (company.duplicateCount > 0 ? ' DUPLICATE' : ''),
      Kind: (company) => company.kind,
      Status: (company) => (company.closedAt ? 'closed' : company.verification),
      Manager: (company) => formatOptionalPhone(company.managerPhone),
      'Signed up': (company) => formatTime(company.createdAt),
      Id: (company) => company.id,
    },
    emptyText,
  );
}

/** Anyone can sign up with any GSTIN, so a GSTIN that several companies match is refused, never guessed. */
export async function findOneCompany(
  db: Queryable,
  reference: string,
  { kind, verification, allowsClosed }: CompanyFilter = {},
): Promise<CompanySummary> {
  const companies = (await findCompanies(db, reference)).filter(
    (company) =>
      (allowsClosed || !company.closedAt) &&
      (!kind || company.kind === kind) &&
      (!verification || company.verification === verification),
  );
  const [company, otherCompany] = companies;
  if (company && !otherCompany) return company;

  const description = [verification, kind ?? 'company'].filter(Boolean).join(' ');
  if (!company) throw new AppError(404, 'not_found', `No ${description} matches ${reference}`);
  const message = `More than one ${description} has GSTIN ${reference}. Pass the id instead.`;
  throw new AppError(409, 'ambiguous_gstin', `${message}\n${formatCompanies(companies, '')}`);
}
