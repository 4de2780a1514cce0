import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createDevContext } from '../../dev/dev-context';
import { runPeriodicJobs } from '../../dev/run-periodic-jobs';
import { createApp } from '../../src/app';
import { closeContext } from '../../src/context';
import { createRunnerOptions } from '../../src/jobs/runner-options';
import { createLogger } from '../../src/logger';
import { startHttpServer } from '../../src/server';
import { createApiClient } from './api-client';

/** Sunday, 11:30 IST. */
export const TEST_START_TIME = '2027-01-10T06:00:00.000Z';

/**
 * Starts a server on its own database for one test file; await it at the top level.
 * The clock stands still and is reset before each test. Jobs run only when a test asks.
 */
export async function startTestServer(environment = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const storageDirectory = await mkdtemp(join(tmpdir(), 'dhuri-test-'));
  const logLines: string[] = [];
  const context = createDevContext({
    environment: {
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
    baseClock: { now: () => new Date(TEST_START_TIME) },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
  const server = await startHttpServer(context, createApp(context));
  const url = `http://127.0.0.1:${server.port}`;

  beforeEach(({ onTestFailed }) => {
    context.clock.set(TEST_START_TIME);
    logLines.length = 0;
    onTestFailed(() => logLines.filter((line) => line.includes('"level":50')).forEach((line) => console.error(line)));
  });

  afterAll(async () => {
    await server.stop();
    await closeContext(context);
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });

  /** Runs the queued jobs that are due, until none is left. */
  const runJobs = () => runOnce({ ...createRunnerOptions(server.jobContext), pgPool: context.db.$client });
  return {
    context,
    url,
    logLines,
    /** Calls the API as `user`, with a token that is valid at the current clock time; or anonymously. */
    callAs: (user?) => createApiClient(context, url, user),
    runJobs,
    /** Runs the periodic jobs, such as expiry, and then the jobs that they queued. */
    async runDueJobs() {
      await runPeriodicJobs(context);
      await runJobs();
    },
    /** Runs failed jobs again without waiting for their backoff. */
    async retryFailedJobs() {
      await context.db.execute(
        sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
      );
      await runJobs();
    },
  };
}
