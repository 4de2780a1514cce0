import { expect, test } from 'vitest';
import { createApp } from '../../src/app';
import { startHttpServer } from '../../src/server';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

test('the server stops while its socket adapter is still connecting', async () => {
  const server = await startHttpServer(context, createApp(context));

  await expect(server.stop()).resolves.toBeUndefined();
});

test("an idle connection outlasts a proxy's usual timeout of 60 seconds", async () => {
  expect((await callAs().get('/health')).headers.get('keep-alive')).toBe('timeout=75');
});
