import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker';
import { createUser } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

test('the worker runs jobs again after it failed to record an outcome', async () => {
  const logError = vi.spyOn(context.logger, 'error');
  const worker = await startWorker({ ...context, realtime: { emit: vi.fn(), disconnectSessions: vi.fn() } });
  onTestFinished(() => worker.stop());
  const client = callAs(await createUser(context));

  // The key makes deleting a completed job fail, as a lost connection does.
  vi.spyOn(context.push, 'register').mockImplementationOnce(async () => {
    await context.db.execute(sql`
      create table job_references (job_id bigint references graphile_worker._private_jobs);
      insert into job_references select id from graphile_worker.jobs`);
  });
  await client.put('/me/push-token', { token: 'first' });
  await expect.poll(() => logError.mock.calls.length).toBeGreaterThan(0);

  await client.put('/me/push-token', { token: 'second' });

  await expect.poll(() => context.push.registeredTokens).toContain('second');
});
