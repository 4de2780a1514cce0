import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { deleteExpiredIdempotencyKeys } from '../db/idempotency';
import type { ModuleJobs } from './job';

/**
 * graphile-worker leaves the jobs of a killed process locked for 4 hours.
 * Every job here ends within a gateway timeout, so an older lock belongs to a dead worker.
 */
async function unlockAbandonedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(
      array(select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute')
    )`);
}

export const maintenanceJobs: ModuleJobs = {
  queued: [],
  periodic: [
    { name: 'unlock_abandoned_jobs', run: unlockAbandonedJobs },
    { name: 'delete_expired_idempotency_keys', run: deleteExpiredIdempotencyKeys },
  ],
};
