import { expect, test } from 'vitest';
import { createPhone } from '../support/companies';
import { startTestServer } from '../support/test-server';

const directServer = await startTestServer({ OTP_REQUESTS_PER_IP_PER_HOUR: '1' });
const proxiedServer = await startTestServer({ OTP_REQUESTS_PER_IP_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' });

async function requestCodeFrom(server, forwardedAddress) {
  return (
    await server.callAs().post('/auth/otp/request', { phone: createPhone() }, { 'x-forwarded-for': forwardedAddress })
  ).status;
}

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  await requestCodeFrom(directServer, '192.0.2.1');

  expect(await requestCodeFrom(directServer, '192.0.2.2')).toBe(429);
});

test('clients behind a trusted proxy are counted separately', async () => {
  await requestCodeFrom(proxiedServer, '192.0.2.1');

  expect([
    await requestCodeFrom(proxiedServer, '192.0.2.2'),
    await requestCodeFrom(proxiedServer, '192.0.2.1'),
  ]).toEqual([200, 429]);
});
