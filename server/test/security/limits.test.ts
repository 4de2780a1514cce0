import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_ATTACHMENT_COUNT, MAX_JSON_BYTES, MAX_LINE_COUNT, MAX_QUANTITY } from '@dhuri/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createBuyer } from '../support/companies';
import { createRfqInput, REAMERS } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs, url } = await startTestServer();

/** Sends the headers and `firstChunk`, and resolves to the error that arrives while the body is unfinished. */
async function sendUnfinishedBody(path, headers, firstChunk) {
  const outgoing = request(url + path, { method: 'POST', headers });
  onTestFinished(() => void outgoing.destroy());
  outgoing.write(firstChunk);
  const [response] = await once(outgoing, 'response');
  outgoing.on('error', () => undefined);
  return (await json(response)).error;
}

test.each([
  ['/rfqs', 'body_too_large'],
  ['/files', 'file_too_large'],
])('POST %s refuses a declared 1 GB body before it arrives', async (path, expectedCode) => {
  expect((await sendUnfinishedBody(path, { 'content-length': 2 ** 30 }, '{')).code).toBe(expectedCode);
});

test('the connection of a refused body carries the next request', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const [refusal] = await once(
    request(`${url}/rfqs`, { method: 'POST', agent }).end(' '.repeat(MAX_JSON_BYTES + 1)),
    'response',
  );
  await json(refusal);

  const [response] = await once(request(`${url}/health`, { agent }).end(), 'response');

  expect([refusal.statusCode, response.statusCode]).toEqual([413, 200]);
});

test('a chunked body is refused as soon as it passes the limit', async () => {
  expect((await sendUnfinishedBody('/rfqs', {}, ' '.repeat(MAX_JSON_BYTES + 1))).code).toBe('body_too_large');
});

test.each([
  ['items', MAX_LINE_COUNT, { items: Array(MAX_LINE_COUNT + 1).fill(REAMERS) }],
  ['items.0.qty', MAX_QUANTITY, { items: [{ ...REAMERS, qty: MAX_QUANTITY + 1 }] }],
  [
    'attachmentIds',
    MAX_ATTACHMENT_COUNT,
    { attachmentIds: Array.from({ length: MAX_ATTACHMENT_COUNT + 1 }, () => crypto.randomUUID()) },
  ],
])('the error for %s names its limit of %i', async (path, limit, overrides) => {
  const { body } = await callAs(await createBuyer(context)).post('/rfqs', createRfqInput(overrides));

  expect(body.error.details.fields).toEqual([{ path, message: expect.stringContaining(String(limit)) }]);
});
