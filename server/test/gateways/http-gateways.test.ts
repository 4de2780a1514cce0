import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadGatewayConfig } from '../../src/gateways/gateway-config';
import { createHttpGateways } from '../../src/gateways/http-gateways';
import { createSignatureHeaders } from '../../src/gateways/signature';

const NOW = new Date('2027-01-10T06:00:00Z');
const SECRETS = {
  SMS_GATEWAY_SECRET: 's'.repeat(32),
  PAYMENT_GATEWAY_SECRET: 'p'.repeat(32),
  PUSH_GATEWAY_SECRET: 'u'.repeat(32),
};
const SMS = { phone: '+919876543210', templateId: 'sign_in_code', variables: { code: '123456' } };
const paymentId = randomUUID();

function createEnvironment(url) {
  return { ...SECRETS, SMS_GATEWAY_URL: `${url}/sms/`, PAYMENT_GATEWAY_URL: url, PUSH_GATEWAY_URL: url };
}

const replyJson = (body) => (response) => response.end(JSON.stringify(body));

/** Starts a loopback server that records each request and answers with `respond(response, requestCount)`. */
async function startGateways(respond = replyJson({}), environment = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ path: request.url, headers: request.headers, body, payload: JSON.parse(body) });
    respond(response, requests.length);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const config = loadGatewayConfig({
    ...createEnvironment(`http://127.0.0.1:${server.address().port}`),
    ...environment,
  });
  return { requests, ...createHttpGateways(config, { now: () => NOW }) };
}

describe('every request', () => {
  test("is signed with its gateway's secret", async () => {
    const { sms, requests } = await startGateways();

    await sms.send(SMS);

    const [{ headers, body }] = requests;
    const signature = createHmac('sha256', SECRETS.SMS_GATEWAY_SECRET).update(`1799560800.${body}`).digest('hex');
    expect(headers).toMatchObject({ 'dhuri-timestamp': '1799560800', 'dhuri-signature': signature });
  });

  test('is repeated once, with the same idempotency key, when the connection drops', async () => {
    const { sms, requests } = await startGateways((response, count) =>
      count === 1 ? response.destroy() : response.end(),
    );

    await sms.send(SMS);

    expect(requests).toHaveLength(2);
    expect(requests[1].headers['idempotency-key']).toBe(requests[0].headers['idempotency-key']);
  });

  test.each([
    ['the response', () => {}],
    ['its body', (response) => response.write('{')],
  ])('times out when %s stalls', async (_, respond) => {
    const { sms } = await startGateways(respond, { GATEWAY_TIMEOUT_MS: '100' });

    await expect(sms.send(SMS)).rejects.toThrow('timed out after 100 ms');
  });

  test('fails with the status and without the response body', async () => {
    const { sms } = await startGateways((response) => response.writeHead(400).end('Bad code 123456'));

    await expect(sms.send(SMS)).rejects.toThrow(/\/sms\/messages returned status 400$/);
  });

  test('does not follow a redirect', async () => {
    const { sms } = await startGateways((response) => response.writeHead(307, { location: '/elsewhere' }).end());

    await expect(sms.send(SMS)).rejects.toThrow('returned status 307');
  });
});

describe('payments', () => {
  const request = { paymentId, orderReference: 'DH-10001', amountPaise: 59_000, expiresAt: NOW };

  test("creates a payment that returns to the app, keyed by the payment's id", async () => {
    const { payments, requests } = await startGateways(replyJson({ paymentUrl: 'https://pay.example.com/1' }));

    expect(await payments.createPayment(request)).toEqual({ paymentUrl: 'https://pay.example.com/1' });
    expect(requests).toMatchObject([
      {
        path: '/payments',
        headers: { 'idempotency-key': paymentId },
        payload: { amountPaise: 59_000, returnUrl: 'dhuri://payment-return' },
      },
    ]);
  });

  test('refuses a payment URL that is not a web page', async () => {
    const { payments } = await startGateways(replyJson({ paymentUrl: 'javascript:void(0)' }));

    await expect(payments.createPayment(request)).rejects.toThrow('paymentUrl');
  });

  test.each([[null], [{ paymentId, status: 'captured', amountPaise: 59_000, paymentRef: 'P1' }]])(
    'reads the status %j',
    async (payment) => {
      const { payments } = await startGateways(replyJson({ payment }));

      expect(await payments.getPayment(paymentId)).toEqual(payment);
    },
  );

  test('does not take a 404 for an unknown payment', async () => {
    const { payments } = await startGateways((response) => response.writeHead(404).end());

    await expect(payments.getPayment(paymentId)).rejects.toThrow('returned status 404');
  });

  test("keys a refund by the refund's id", async () => {
    const { payments, requests } = await startGateways();
    const refund = { refundId: randomUUID(), paymentId, amountPaise: 100 };

    await payments.refund(refund);

    expect(requests).toMatchObject([
      { path: '/refunds', headers: { 'idempotency-key': refund.refundId }, payload: refund },
    ]);
  });

  test.each([
    ['the payment secret', SECRETS.PAYMENT_GATEWAY_SECRET, NOW, true],
    ["another gateway's secret", SECRETS.SMS_GATEWAY_SECRET, NOW, false],
    ['an old timestamp', SECRETS.PAYMENT_GATEWAY_SECRET, new Date('2027-01-10T05:54:00Z'), false],
  ])('checks a webhook that is signed with %s', async (_, secret, now, expected) => {
    const { payments } = await startGateways();

    expect(payments.isWebhookAuthentic('{}', new Headers(createSignatureHeaders({ secret, body: '{}', now })))).toBe(
      expected,
    );
  });
});

test("keys a push by the notification's id", async () => {
  const { push, requests } = await startGateways();
  const payload = {
    notificationId: 'n1',
    tokens: ['t1'],
    title: 'Shipped',
    body: 'DH-10001',
    target: { kind: 'order', id: 'o1' },
  };

  await push.send('u1', payload);

  expect(requests).toMatchObject([
    { path: '/notifications', headers: { 'idempotency-key': 'n1' }, payload: { userId: 'u1', ...payload } },
  ]);
});

test.each([
  ['http://gateway.example.com', 'must use https'],
  ['gateway.example.com', 'PAYMENT_GATEWAY_URL'],
])('refuses the gateway URL %s', (url, message) => {
  expect(() => loadGatewayConfig(createEnvironment(url))).toThrow(message);
});
