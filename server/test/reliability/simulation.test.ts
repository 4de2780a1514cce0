import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '../../src/errors';
import { recordPaymentResult } from '../../src/modules/orders/record-payment-result';
import { createBuyer, createColleague, createSeller, PUNE } from '../support/companies';
import { approveCredit } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer, TEST_START_TIME } from '../support/test-server';
import { findGatewayDifferences, findInvariantViolations } from './invariants';
import { OPERATIONS } from './simulation-operations';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 1500);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const EPISODE_LENGTH = 250;
const INITIAL_STOCK = 60;
const TIMEOUT_MS = OPERATION_COUNT * 300;

const { context, runDueJobs } = await startTestServer();
const pool = context.db.$client;

async function createWorld() {
  await context.db.execute(sql`truncate companies cascade`);
  context.clock.set(TEST_START_TIME);
  context.payments.payments.clear();
  context.payments.refunds.clear();

  const buyers = [
    await createBuyer(context),
    await createBuyer(context, { address: PUNE }),
    await createBuyer(context),
  ];
  for (const buyer of buyers) await approveCredit(context, buyer, 4_000_000);
  buyers.push(await createColleague(context, buyers[0]));

  const sellers = [
    await createSeller(context, { feePaise: 6001, freeAbovePaise: 200_000 }),
    await createSeller(context, { address: PUNE, feePaise: 17_999 }),
    await createSeller(context, { zones: ['local'] }),
  ];
  const products = [];
  for (const seller of sellers) {
    const priceTiers = [
      { minQty: 1, unitPaise: 50_033 },
      { minQty: 5, unitPaise: 45_017 },
    ];
    products.push(await createProduct(context, seller, { stock: INITIAL_STOCK, priceTiers }));
    products.push(await createProduct(context, seller, { stock: INITIAL_STOCK, unitPaise: 6251, gstRatePct: 5 }));
  }

  const records = { onlineOrders: [], subOrders: [], paymentIds: [], webhooks: [], claims: [], rfqs: [], quotes: [] };
  return { context, runDueJobs, buyers, sellers, products, ...records };
}

/** Returns false when a use case refused the operation. Any other error fails the test. */
async function runOperation(world, { name, choices }) {
  try {
    await OPERATIONS[name][1](world, choices);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

const operation = fc.record({
  name: fc.constantFrom(...Object.entries(OPERATIONS).flatMap(([name, [weight]]) => Array(weight).fill(name))),
  choices: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
});

test(
  `the invariants hold after each of ${OPERATION_COUNT} random operations`,
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    const appliedCounts = Object.fromEntries(Object.keys(OPERATIONS).map((name) => [name, 0]));

    async function runEpisode(operations) {
      const world = await createWorld();
      for (const [index, step] of operations.entries()) {
        if (await runOperation(world, step)) appliedCounts[step.name] += 1;
        expect(await findInvariantViolations(pool, INITIAL_STOCK), `after operation ${index}, ${step.name}`).toEqual(
          [],
        );
      }

      for (const webhook of world.webhooks) await recordPaymentResult(context, webhook, 'webhook');
      await runDueJobs();
      expect(await findInvariantViolations(pool, INITIAL_STOCK)).toEqual([]);
      expect(await findGatewayDifferences(pool, context.payments)).toEqual({ capturedPaise: 0, refundedPaise: 0 });
    }

    const episode = fc.array(operation, { minLength: EPISODE_LENGTH, maxLength: EPISODE_LENGTH });
    await fc.assert(fc.asyncProperty(episode, runEpisode), {
      seed: SEED,
      numRuns: Math.ceil(OPERATION_COUNT / EPISODE_LENGTH),
      unbiased: true,
      endOnFailure: true,
    });

    await annotate(`Applied operations: ${JSON.stringify(appliedCounts)}`);
    expect(Object.keys(appliedCounts).filter((name) => appliedCounts[name] === 0)).toEqual([]);
  },
);
