import { eq } from 'drizzle-orm';
import { deletionRequests } from '../../src/db/schema/privacy';

/** Requests the user's deletion and runs the jobs that it queues. */
export async function deleteUser({ callAs, runJobs }, user) {
  await callAs(user).post('/me/deletion-request');
  await runJobs();
}

export async function getDeletionStatus({ context }, user) {
  const [request] = await context.db.select().from(deletionRequests).where(eq(deletionRequests.userId, user.userId));
  return request.status;
}
