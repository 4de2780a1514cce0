import { MAX_JSON_BYTES } from '@dhuri/domain';
import { expect, test, vi } from 'vitest';
import { createBuyer, createPhone, DELHI } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs, url, logLines } = await startTestServer();
const ADDRESS = { ...DELHI, label: 'Unit 2' };

async function postRawBody(body, contentType = 'application/json') {
  const response = await fetch(`${url}/auth/otp/request`, {
    method: 'POST',
    body,
    headers: { 'content-type': contentType },
  });
  return { status: response.status, ...(await response.json()) };
}

test('health responds when the database does', async () => {
  expect((await callAs().get('/health')).status).toBe(200);
});

test('an error body carries the request id of the response header', async () => {
  const { body, headers } = await callAs().get('/no-such-route');

  expect(body).toEqual({
    error: { code: 'not_found', message: 'Route was not found', details: {}, requestId: headers.get('x-request-id') },
  });
});

test('malformed JSON is invalid input', async () => {
  expect(await postRawBody('{"phone":')).toMatchObject({ status: 400, error: { code: 'invalid_input' } });
});

test('a JSON body over 1 MB is refused', async () => {
  expect(await postRawBody(' '.repeat(MAX_JSON_BYTES + 1))).toMatchObject({
    status: 413,
    error: { code: 'body_too_large' },
  });
});

test('text with a NUL character names its field', async () => {
  const { body } = await callAs(await createBuyer(context)).post('/addresses', { ...ADDRESS, city: 'New\0Delhi' });

  expect(body.error.details.fields).toMatchObject([{ path: 'city' }]);
});

test('an unexpected failure reveals nothing of its cause', async () => {
  const buyer = await createBuyer(context);
  vi.spyOn(context.db, 'select').mockImplementation(() => {
    throw new Error('relation is missing');
  });

  const { body } = await callAs(buyer).get('/addresses');

  expect(body.error).toMatchObject({ code: 'internal_error', message: 'The server could not complete the request' });
});

test('the request log has the route pattern, not the URL', async () => {
  await callAs(await createBuyer(context)).get(`/pincodes/110001?phone=${createPhone()}`);

  expect(JSON.parse(logLines.at(-1))).toMatchObject({ route: '/pincodes/:pincode', status: 200 });
});

test('a replayed Idempotency-Key returns the first response', async () => {
  const client = callAs(await createBuyer(context));
  const first = await client.post('/addresses', ADDRESS, { 'idempotency-key': 'key-1' });

  expect((await client.post('/addresses', ADDRESS, { 'idempotency-key': 'key-1' })).body).toEqual(first.body);
});

test('an Idempotency-Key is refused with another body', async () => {
  const client = callAs(await createBuyer(context));
  await client.post('/addresses', ADDRESS, { 'idempotency-key': 'key-1' });

  const { body } = await client.post('/addresses', { ...ADDRESS, label: 'Unit 3' }, { 'idempotency-key': 'key-1' });

  expect(body.error.code).toBe('idempotency_key_reused');
});

test('a failed request does not use up its Idempotency-Key', async () => {
  const client = callAs(await createBuyer(context));
  await client.post(
    '/addresses',
    { ...ADDRESS, pincode: '999998', stateCode: undefined },
    { 'idempotency-key': 'key-1' },
  );

  expect((await client.post('/addresses', ADDRESS, { 'idempotency-key': 'key-1' })).status).toBe(201);
});
