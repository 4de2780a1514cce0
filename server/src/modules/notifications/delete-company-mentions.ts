import { and, eq, inArray, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { notifications } from '../../db/schema/notifications';

interface CompanyMentions {
  companyName: string;
  recipientCompanyIds: string[];
  /** A legal name is not unique, so only the notifications about these records are deleted. */
  targetIds: string[];
}

export async function deleteCompanyMentions(tx: Transaction, mentions: CompanyMentions): Promise<void> {
  const recipientIds = tx
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.companyId, mentions.recipientCompanyIds));
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, recipientIds),
        isAnyOf(sql`${notifications.content} #>> '{target,id}'`, mentions.targetIds),
        eq(sql`${notifications.content} ->> 'companyName'`, mentions.companyName),
      ),
    );
}
