import { DAY_MS, MINUTE_MS } from '@dhuri/domain';
import { expect, test } from 'vitest';
import { createAccessToken } from '../support/api-client';
import { createUser } from '../support/companies';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs } = server;

const refreshSession = (refreshToken) => callAs().post('/auth/refresh', { refreshToken });
const signOut = ({ refreshToken }) => callAs().post('/auth/sign-out', { refreshToken });

test('an access token expires after 15 minutes', async () => {
  const accessToken = createAccessToken(context, await createUser(context));
  context.clock.advance(15 * MINUTE_MS);

  expect((await callAs().get('/me', { authorization: `Bearer ${accessToken}` })).status).toBe(401);
});

test('a refresh token stays valid until its successor is used', async () => {
  const user = await createUser(context);
  await refreshSession(user.refreshToken);

  expect((await refreshSession(user.refreshToken)).status).toBe(200);
});

test('reusing a refresh token after its successor revokes the session', async () => {
  const user = await createUser(context);
  const successor = await refreshSession(user.refreshToken);
  const latest = await refreshSession(successor.body.refreshToken);

  await refreshSession(user.refreshToken);

  expect([latest.status, (await refreshSession(latest.body.refreshToken)).status]).toEqual([200, 401]);
});

test('sign-out ends the access token at once', async () => {
  const user = await createUser(context);

  await signOut(user);

  expect((await callAs(user).get('/me')).status).toBe(401);
});

test('sign-out disconnects the socket', async () => {
  const user = await createUser(context);
  const { socket } = await connectSocket(server, user);

  await signOut(user);
  await server.runJobs();

  await expect.poll(() => socket.connected).toBe(false);
});

test('a revoked session cannot open a socket', async () => {
  const user = await createUser(context);
  await signOut(user);

  await expect(connectSocket(server, user)).rejects.toThrow('unauthenticated');
});

test('a session ends after 90 idle days', async () => {
  const user = await createUser(context);
  context.clock.advance(91 * DAY_MS);

  await server.runDueJobs();

  expect((await refreshSession(user.refreshToken)).status).toBe(401);
});

test('a token signed with another secret is refused', async () => {
  const otherContext = { ...context, config: { authSecret: 'another-secret-of-at-least-32-characters' } };
  const accessToken = createAccessToken(otherContext, await createUser(context));

  expect((await callAs().get('/me', { authorization: `Bearer ${accessToken}` })).status).toBe(401);
});

test('an unsigned token is refused', async () => {
  const [, payload] = createAccessToken(context, await createUser(context)).split('.');
  const header = Buffer.from('{"alg":"none"}').toString('base64url');

  expect((await callAs().get('/me', { authorization: `Bearer ${header}.${payload}.` })).status).toBe(401);
});
