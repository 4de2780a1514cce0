import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { definePreparedQuery, type Transaction } from '../db/database';
import type { Realtime } from '../realtime/events';

export interface JobContext extends Context {
  realtime: Realtime;
}

interface JobAttempt {
  isLastAttempt: boolean;
}

/** A side effect that runs after its transaction commits. It can run more than once, so it must be idempotent. */
export interface Job<Payload = never> {
  name: string;
  /** Retries back off exponentially: 10 attempts span about 3.5 hours. */
  maxAttempts: number;
  run(context: JobContext, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/** Work that is due by the injected clock. One instance runs it every minute. */
interface PeriodicJob {
  name: string;
  run(context: Context): Promise<void>;
}

export interface ModuleJobs {
  queued: Job[];
  periodic: PeriodicJob[];
}

const getAddJobQuery = definePreparedQuery((db) =>
  db
    .select({ isAdded: sql`true` })
    .from(
      sql`graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payloadJson')}::json, max_attempts => ${sql.placeholder('maxAttempts')})`,
    )
    .prepare('add_job'),
);

/** `payload` must be JSON data, and holds ids instead of personal data. */
export async function enqueueJob<Payload>(tx: Transaction, job: Job<Payload>, payload: Payload): Promise<void> {
  await getAddJobQuery(tx).execute({
    name: job.name,
    maxAttempts: job.maxAttempts,
    payloadJson: JSON.stringify(payload),
  });
}
