import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createPool } from '../db/database';
import type { JobContext } from './job';
import { PERIODIC_JOBS } from './registry';
import { createRunnerOptions } from './runner-options';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;
const EVERY_MINUTE = '* * * * *';

export async function startWorker(context: JobContext): Promise<{ stop(): Promise<void> }> {
  // The queue has its own connections, so that its listener and its polling never wait behind requests.
  const pgPool = createPool({ url: context.config.databaseUrl, poolSize: WORKER_CONCURRENCY, logger: context.logger });
  const options: RunnerOptions = {
    ...createRunnerOptions(context),
    pgPool,
    concurrency: WORKER_CONCURRENCY,
    crontab: PERIODIC_JOBS.map((job) => `${EVERY_MINUTE} ${job.name} ?max=1&jobKey=${job.name}`).join('\n'),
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
