import { DAY_MS } from '@dhuri/domain';
import type { DevContext } from '../dev-context';
import type { DemoCompanies } from './demo-companies';
import { seedCompanies } from './seed-companies';
import { seedOnce } from './seed-once';
import { seedOrders } from './seed-orders';
import { seedSupport } from './seed-support';
import { seedRfqs } from './seed-rfqs';

type HistoryStep = (context: DevContext, demo: DemoCompanies) => Promise<void>;

/** Each step may move the clock back to date its records. */
const HISTORY_STEPS: HistoryStep[] = [seedOrders, seedSupport, seedRfqs];

const COMPANY_AGE_MS = 180 * DAY_MS;

export async function seedDatabase(context: DevContext): Promise<void> {
  await seedOnce(context.db, async () => {
    const demo = await runAndRestoreClock(context, () => {
      context.clock.advance(-COMPANY_AGE_MS);
      return seedCompanies(context);
    });
    for (const seedHistory of HISTORY_STEPS) await runAndRestoreClock(context, () => seedHistory(context, demo));
  });
}

async function runAndRestoreClock<Result>({ clock }: DevContext, work: () => Promise<Result>): Promise<Result> {
  const offsetMs = clock.now().getTime() - Date.now();
  try {
    return await work();
  } finally {
    clock.set(new Date(Date.now() + offsetMs));
  }
}
