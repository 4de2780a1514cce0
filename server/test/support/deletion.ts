import { listDeletionRequests } from '../../src/modules/privacy/list-deletion-requests';

/** Requests the user's deletion and runs the jobs that it queues. */
export async function deleteUser({ callAs, runJobs }, user) {
  await callAs(user).post('/me/deletion-request');
  await runJobs();
}

export async function getDeletionStatus({ context }, user) {
  return (await listDeletionRequests(context.db)).find(({ userId }) => userId === user.userId).status;
}
