import { HOUR_MS, MINUTE_MS } from '@dhuri/domain';
import { decodeJwt } from 'jose';
import { beforeEach, expect, test, vi } from 'vitest';
import { createBuyer, createPhone } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs, logLines } = await startTestServer();
let phone;

beforeEach(() => {
  phone = createPhone();
});

const requestCode = () => callAs().post('/auth/otp/request', { phone });
const verifyCode = (code) => callAs().post('/auth/otp/verify', { phone, code });
const getLatestCode = () => context.sms.findLatestCode(phone).code;
const getWrongCode = () => (getLatestCode() === '000000' ? '000001' : '000000');

async function enterWrongCodes(tryCount) {
  for (let tryIndex = 0; tryIndex < tryCount; tryIndex += 1) await verifyCode(getWrongCode());
}

test('the sent code signs a new number in', async () => {
  await requestCode();

  const { body } = await verifyCode(getLatestCode());

  const me = await callAs().get('/me', { authorization: `Bearer ${body.accessToken}` });
  expect(me.body).toMatchObject({ user: { phone }, company: null });
});

test('the access token carries the role and company', async () => {
  const buyer = await createBuyer(context);
  phone = buyer.phone;
  await requestCode();

  const { body } = await verifyCode(getLatestCode());

  expect(decodeJwt(body.accessToken)).toMatchObject({ role: 'buyer', companyId: buyer.companyId });
});

test('a code works once', async () => {
  await requestCode();
  await verifyCode(getLatestCode());

  expect((await verifyCode(getLatestCode())).body.error.code).toBe('otp_expired');
});

test('a code expires after 5 minutes', async () => {
  await requestCode();
  context.clock.advance(5 * MINUTE_MS);

  expect((await verifyCode(getLatestCode())).body.error.code).toBe('otp_expired');
});

test('a wrong code is a 400 with the remaining tries', async () => {
  await requestCode();

  expect(await verifyCode(getWrongCode())).toMatchObject({
    status: 400,
    body: { error: { code: 'otp_incorrect', details: { remainingTryCount: 4 } } },
  });
});

test('five wrong tries lock the number for 15 minutes', async () => {
  await requestCode();
  await enterWrongCodes(5);

  expect((await verifyCode(getLatestCode())).body.error).toMatchObject({
    code: 'otp_locked',
    details: { retryAfterSeconds: 900 },
  });
});

test('a locked number can sign in after 15 minutes', async () => {
  await requestCode();
  await enterWrongCodes(5);
  context.clock.advance(15 * MINUTE_MS);
  await requestCode();

  expect((await verifyCode(getLatestCode())).status).toBe(200);
});

test('a resend does not reset the tries', async () => {
  await requestCode();
  await enterWrongCodes(4);
  context.clock.advance(MINUTE_MS);
  await requestCode();

  expect((await verifyCode(getWrongCode())).body.error.code).toBe('otp_locked');
});

test('a resend invalidates the previous code', async () => {
  await requestCode();
  const previousCode = getLatestCode();
  context.clock.advance(MINUTE_MS);
  await requestCode();

  expect((await verifyCode(previousCode)).body.error.code).toBe('otp_incorrect');
});

test('a resend within 30 seconds is refused with the remaining time', async () => {
  await requestCode();
  context.clock.advance(10_000);

  expect((await requestCode()).body.error).toMatchObject({
    code: 'otp_resend_too_soon',
    details: { retryAfterSeconds: 20 },
  });
});

test('a sixth send within an hour is refused', async () => {
  for (let sendIndex = 0; sendIndex < 5; sendIndex += 1) {
    await requestCode();
    context.clock.advance(MINUTE_MS);
  }

  expect((await requestCode()).body.error.code).toBe('otp_send_limit');
});

test('twenty failures lock the number until a day after the first', async () => {
  for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
    await requestCode();
    await enterWrongCodes(5);
    context.clock.advance(HOUR_MS);
  }

  expect((await requestCode()).body.error).toMatchObject({
    code: 'otp_locked',
    details: { retryAfterSeconds: 20 * 3600 },
  });
});

test('an SMS gateway failure is a 502', async () => {
  vi.spyOn(context.sms, 'send').mockRejectedValue(new Error('Timeout'));

  expect(await requestCode()).toMatchObject({ status: 502, body: { error: { code: 'sms_unavailable' } } });
});

test('the log holds no phone number or token', async () => {
  vi.spyOn(context.sms, 'send').mockRejectedValueOnce(new Error(`Unknown subscriber ${phone}`));
  await requestCode();
  context.clock.advance(MINUTE_MS);
  await requestCode();
  const { body } = await verifyCode(getLatestCode());

  const log = logLines.join('');
  expect([phone.slice(3), body.accessToken, body.refreshToken].filter((secret) => log.includes(secret))).toEqual([]);
});
