import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { systemClock } from '../../src/clock';
import type { Environment } from '../../src/config';
import { hasValidSignature } from '../../src/gateways/signature';
import { createSignedPost } from '../../src/gateways/signed-client';
import { createFakePaymentGateway, type FakePaymentGateway } from './fake-payment-gateway';
import { createFakePushGateway, type FakePushGateway } from './fake-push-gateway';
import { createFakeSmsGateway, type FakeSmsGateway } from './fake-sms-gateway';

export interface MockGatewayServer {
  /** The variables that point a production server at this one. */
  environment: Environment;
  sms: FakeSmsGateway;
  payments: Pick<FakePaymentGateway, 'payments' | 'refunds'>;
  push: FakePushGateway;
  /** Captures the payment and posts the signed webhook to the server at `serverUrl`. */
  capturePayment(serverUrl: string, paymentId: string): Promise<void>;
  stop(): Promise<void>;
}

const WEBHOOK_TIMEOUT_MS = 30_000;

/** Serves the fake gateways on loopback, over the HTTP contract of docs/gateways.md. */
export async function startMockGatewayServer(): Promise<MockGatewayServer> {
  const secret = randomBytes(32).toString('hex');
  const sms = createFakeSmsGateway();
  const payments = createFakePaymentGateway(systemClock);
  const push = createFakePushGateway();

  const app = new Hono()
    .use(async (c, next) => {
      const isSigned = hasValidSignature({ secret, body: await c.req.text(), now: new Date() }, c.req.raw.headers);
      return isSigned ? next() : c.body(null, 401);
    })
    .post('/sms/messages', async (c) => {
      await sms.send(await c.req.json());
      return c.body(null, 204);
    })
    .post('/payment/payments', async (c) => {
      const { paymentUrl } = await payments.createPayment(await c.req.json());
      return c.json({ paymentUrl: new URL(paymentUrl, c.req.url).href });
    })
    .post('/payment/payments/status', async (c) => {
      const { paymentId } = await c.req.json();
      return c.json({ payment: await payments.getPayment(paymentId) });
    })
    .post('/payment/refunds', async (c) => {
      await payments.refund(await c.req.json());
      return c.body(null, 204);
    })
    .post('/push/devices', async (c) => {
      await push.register((await c.req.json()).token);
      return c.body(null, 204);
    })
    .post('/push/notifications', async (c) => {
      const { userId, ...payload } = await c.req.json();
      await push.send(userId, payload);
      return c.body(null, 204);
    });

  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    environment: {
      SMS_GATEWAY_URL: `${url}/sms`,
      SMS_GATEWAY_SECRET: secret,
      PAYMENT_GATEWAY_URL: `${url}/payment`,
      PAYMENT_GATEWAY_SECRET: secret,
      PUSH_GATEWAY_URL: `${url}/push`,
      PUSH_GATEWAY_SECRET: secret,
    },
    sms,
    payments,
    push,
    async capturePayment(serverUrl, paymentId) {
      const post = createSignedPost({ url: serverUrl, secret, timeoutMs: WEBHOOK_TIMEOUT_MS }, systemClock);
      await post('/webhooks/payment', payments.settlePayment(paymentId, 'success'), paymentId);
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
