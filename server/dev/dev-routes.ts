import { parsePhone } from '@dhuri/domain';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';
import type { DevContext } from './dev-context';
import { runPeriodicJobs } from './run-periodic-jobs';
import { SAMPLE_GSTIN, TEST_LOGINS } from './test-logins';

export interface DevEnv {
  Bindings: HttpBindings;
}

const PaymentOutcomeSchema = z.object({ outcome: z.enum(['success', 'failure', 'cancel']) });
const ClockAdvanceSchema = z.object({ durationMs: z.int().min(0) });

/** The controls of the stand-ins: the SMS inbox, the payment page and the clock. */
export function createDevRoutes(context: DevContext): Hono<DevEnv> {
  return new Hono<DevEnv>()
    .get('/logins', (c) => c.json({ items: Object.values(TEST_LOGINS), sampleGstin: SAMPLE_GSTIN }))
    .get('/sms', (c) => {
      const phone = c.req.query('phone');
      // An unescaped plus sign arrives as a space, which parsePhone ignores.
      const message = context.sms.findLatestCode(phone === undefined ? undefined : (parsePhone(phone) ?? phone));
      return message ? c.json(message) : c.json({ phone: null, code: null }, 404);
    })
    .get('/pushes', (c) => c.json({ items: context.push.messages }))
    .post('/payments/:paymentId', async (c) => {
      const { outcome } = PaymentOutcomeSchema.parse(await c.req.json());
      const result = context.payments.settlePayment(c.req.param('paymentId'), outcome);
      await context.payments.sendWebhook(`http://127.0.0.1:${c.env.incoming.socket.localPort}`, result);
      return c.json(result);
    })
    .post('/clock/advance', async (c) => {
      context.clock.advance(ClockAdvanceSchema.parse(await c.req.json()).durationMs);
      await runPeriodicJobs(context);
      return c.json({ now: context.clock.now() });
    });
}
