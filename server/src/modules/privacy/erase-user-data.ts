import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, runInTransaction } from '../../db/database';
import { deleteUserIdempotencyKeys } from '../../db/idempotency';
import { files } from '../../db/schema/files';
import { deletionRequests } from '../../db/schema/privacy';
import type { Job } from '../../jobs/job';
import { clearCart } from '../cart/clear-cart';
import { deleteFiles } from '../files/delete-files';
import { deleteUserNotifications } from '../notifications/inbox';
import { deleteUserTickets } from '../support/delete-user-tickets';
import { completeDeletion } from './complete-deletion';
import { eraseClosedCompany } from './erase-closed-company';

export const eraseUserDataJob: Job<{ userId: string }> = {
  name: 'erase_user_data',
  maxAttempts: 25,
  async run(context, { userId }) {
    const isUserRequest = eq(deletionRequests.userId, userId);
    const request = getOnlyRow(await context.db.select().from(deletionRequests).where(isUserRequest));
    if (request.closedCompanyId) await eraseClosedCompany(context, request.closedCompanyId);

    await runInTransaction(context.db, async (tx) => {
      // A request that was in progress during the deletion can have added to the cart since.
      await clearCart(tx, userId);
      await deleteUserTickets(tx, userId);
      await deleteUserNotifications(tx, userId);
      await deleteUserIdempotencyKeys(tx, userId);
      await deleteFiles(tx, sql`${eq(files.uploadedBy, userId)} and not ${files.isAttached}`);
      await tx.update(deletionRequests).set({ erasedAt: context.clock.now() }).where(isUserRequest);
    });
    await completeDeletion(context, request);
  },
};
