import type { RunnerOptions, Task, TaskList } from 'graphile-worker';
import { redactError } from '../logger';
import type { JobContext } from './job';
import { PERIODIC_JOBS, QUEUED_JOBS } from './registry';
import { createWorkerLogger } from './worker-logger';

const OUTCOME_BATCH_DELAY_MS = 50;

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

export function createRunnerOptions(context: JobContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of QUEUED_JOBS) {
    taskList[job.name] = redactTaskErrors((payload, { job: { attempts, max_attempts } }) =>
      job.run(context, payload as never, { isLastAttempt: attempts >= max_attempts }),
    );
  }
  for (const job of PERIODIC_JOBS) taskList[job.name] = redactTaskErrors(() => job.run(context));

  return {
    taskList,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    // graphile-worker awaits the query that records a job's outcome only if it is batched. Unbatched, a runner exits
    // while its last job is still locked, and a failure of that query is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: OUTCOME_BATCH_DELAY_MS, failJobBatchDelay: OUTCOME_BATCH_DELAY_MS } },
  };
}
