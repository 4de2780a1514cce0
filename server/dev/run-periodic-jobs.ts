import type { Context } from '../src/context';
import { PERIODIC_JOBS } from '../src/jobs/registry';

/** Runs now what the worker runs every minute, for use after the clock is advanced. */
export async function runPeriodicJobs(context: Context): Promise<void> {
  for (const job of PERIODIC_JOBS) await job.run(context);
}
