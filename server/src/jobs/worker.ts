import { setTimeout as sleep } from 'node:timers/promises';
import { run, runOnce, type Runner, type RunnerOptions, type Task, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/database';
import { redactError } from '../logger';
import type { JobContext } from './job';
import { PERIODIC_JOBS, QUEUED_JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const WORKER_CONCURRENCY = 4;
const OUTCOME_BATCH_DELAY_MS = 50;
const RESTART_DELAY_MS = 2000;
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
  const options: RunnerOptions = {
    ...createRunnerOptions(context),
    pgPool,
    concurrency: WORKER_CONCURRENCY,
    crontab: PERIODIC_JOBS.map((job) => `${EVERY_MINUTE} ${job.name} ?max=1&jobKey=${job.name}`).join('\n'),
    // Unbatched, a failure to record a job's outcome is an unhandled rejection. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: OUTCOME_BATCH_DELAY_MS, failJobBatchDelay: OUTCOME_BATCH_DELAY_MS } },
  };

  let isStopping = false;
  let runner: Runner | null = await run(options);

  /** The runner stops by itself when the database is lost at the wrong moment, so it is started again. */
  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await run(options);
        if (isStopping) await runner.stop();
        await runner.promise;
      } catch (error) {
        context.logger.error({ error }, 'Job runner failed');
      }
      runner = null;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const supervision = superviseRunner();

  return {
    async stop() {
      isStopping = true;
      await Promise.allSettled([runner?.stop(), supervision]);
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
