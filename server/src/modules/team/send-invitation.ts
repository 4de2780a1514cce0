import { getTradeName } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import { companies } from '../../db/schema/companies';
import { invitations } from '../../db/schema/team';
import type { Job } from '../../jobs/job';

/** Registered SMS templates in India allow 30 characters per variable. */
const MAX_VARIABLE_LENGTH = 30;

export const sendInvitationJob: Job<{ invitationId: string }> = {
  name: 'send_invitation',
  maxAttempts: 5,
  async run({ db, sms }, { invitationId }) {
    const [invitation] = await db
      .select({ phone: invitations.phone, legalName: companies.legalName })
      .from(invitations)
      .innerJoin(companies, eq(companies.id, invitations.companyId))
      .where(eq(invitations.id, invitationId));
    if (!invitation) return;

    const companyName = [...getTradeName(invitation.legalName)].slice(0, MAX_VARIABLE_LENGTH).join('');
    await sms.send({ phone: invitation.phone, templateId: 'team_invitation', variables: { companyName } });
  },
};
