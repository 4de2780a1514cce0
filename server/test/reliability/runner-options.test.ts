import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { createUser } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs } = await startTestServer();

test('a runner records the failure of a job before it exits', async () => {
  await context.db.execute(sql`
    create function delay_update() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return new; end';
    create trigger delay_failure before update of last_error on graphile_worker._private_jobs
      for each row execute function delay_update()`);
  vi.spyOn(context.push, 'register').mockRejectedValueOnce(new Error('Timeout'));
  await callAs(await createUser(context)).put('/me/push-token', { token: 'token' });

  await runJobs();

  const { rows } = await context.db.execute(sql`select last_error, locked_at from graphile_worker.jobs`);
  expect(rows).toEqual([{ last_error: 'Timeout', locked_at: null }]);
});
