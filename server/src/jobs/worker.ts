import { run, runOnce, type RunnerOptions, type Task, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/database';
import { redactError } from '../logger';
import type { JobContext } from './job';
import { PERIODIC_JOBS, QUEUED_JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const WORKER_CONCURRENCY = 4;
const EVERY_MINUTE = '* * * * *';

/** The worker logs a failed job's error and stores its message, so the error is redacted first. */
function redactTaskErrors(task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      throw Object.assign(new Error(), redactError(error));
    }
  };
}

function createRunnerOptions(context: JobContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of QUEUED_JOBS) {
    taskList[job.name] = redactTaskErrors((payload, { job: { attempts, max_attempts } }) =>
      job.run(context, payload as never, { isLastAttempt: attempts >= max_attempts }),
    );
  }
  for (const job of PERIODIC_JOBS) taskList[job.name] = redactTaskErrors(() => job.run(context));

  return { taskList, noHandleSignals: true, logger: createWorkerLogger(context.logger) };
}

export async function startWorker(context: JobContext): Promise<{ stop(): Promise<void> }> {
  // The queue has its own connections, so that its listener and its polling never wait behind requests.
  const pgPool = createPool({ url: context.config.databaseUrl, poolSize: WORKER_CONCURRENCY, logger: context.logger });
  const runner = await run({
    ...createRunnerOptions(context),
    pgPool,
    concurrency: WORKER_CONCURRENCY,
    crontab: PERIODIC_JOBS.map((job) => `${EVERY_MINUTE} ${job.name} ?max=1&jobKey=${job.name}`).join('\n'),
  });

  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

/** Runs the queued jobs that are due, until none is left. */
export async function runQueuedJobs(context: JobContext): Promise<void> {
  await runOnce({ ...createRunnerOptions(context), pgPool: context.db.$client });
}

export async function runPeriodicJobs(context: Context): Promise<void> {
  for (const job of PERIODIC_JOBS) await job.run(context);
}
