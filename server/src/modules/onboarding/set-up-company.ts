import type { SignedInUser } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import type { Tokens } from '../auth/schemas';
import { issueTokens } from '../auth/sessions';
import { createCompany } from '../companies/create-company';
import type { CompanyInput } from '../companies/schemas';

/** Creates the user's company, and returns tokens that carry the new role. */
export async function setUpCompany(
  context: Context,
  { userId, sessionId }: SignedInUser,
  input: CompanyInput,
): Promise<Tokens> {
  await createCompany(context, userId, input);
  return runInTransaction(context.db, (tx) => issueTokens(context, tx, sessionId));
}
