import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, inArray } from 'drizzle-orm';
import type { Seller } from '../../src/actors';
import { companies, users } from '../../src/db/schema/companies';
import type { DevContext } from '../dev-context';
import { DEMO_SELLERS, TEST_SELLER_SLUG } from '../seed/demo-companies';
import { simulateFulfilment } from './simulate-fulfilment';
import { simulateSupport } from './simulate-support';
import { simulateRfqs } from './simulate-rfqs';

type SimulatorStep = (context: DevContext, sellers: Seller[]) => Promise<void>;

const STEPS: SimulatorStep[] = [simulateFulfilment, simulateSupport, simulateRfqs];

const INTERVAL_MS = 5000;
const SIMULATED_GSTINS = DEMO_SELLERS.filter(({ slug }) => slug !== TEST_SELLER_SLUG).map(({ gstin }) => gstin);

function listSimulatedSellers({ db }: DevContext): Promise<Seller[]> {
  return db
    .select({ userId: users.id, companyId: companies.id })
    .from(companies)
    .innerJoin(users, and(eq(users.companyId, companies.id), eq(users.isTeamManager, true)))
    .where(
      and(
        inArray(companies.gstin, SIMULATED_GSTINS),
        eq(companies.kind, 'seller'),
        eq(companies.verification, 'verified'),
      ),
    )
    .orderBy(companies.gstin);
}

/** Runs each step once. A step that fails is logged and does not stop the others. */
async function runSimulatorSteps(context: DevContext): Promise<void> {
  for (const runStep of STEPS) {
    try {
      await runStep(context, await listSimulatedSellers(context));
    } catch (error) {
      context.logger.error({ error, step: runStep.name }, 'Simulator step failed');
    }
  }
}

/** Acts for support and for the demo sellers that have no test login. */
export function startSimulator(context: DevContext): { stop(): Promise<void> } {
  const controller = new AbortController();

  async function runUntilStopped(): Promise<void> {
    while (await sleep(INTERVAL_MS, true, { signal: controller.signal }).catch(() => false))
      await runSimulatorSteps(context);
  }
  const loop = runUntilStopped();

  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}
