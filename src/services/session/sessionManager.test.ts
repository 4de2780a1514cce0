import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createApiStub, createErrorResponse, failWithNetworkError } from '../../../test/apiStub';
import { startServices } from '../../../test/services';
import { BUYER, createTokens, SELLER } from '../../../test/session';
import { unwrapResponse } from '../api/unwrapResponse';
import type { AppServices } from '../createAppServices';

const getState = (services: AppServices) => services.session.store.getState();
const requestMe = (services: AppServices) => unwrapResponse(services.api.GET('/me'));

async function startWithUserData() {
  const { api, device, services } = await startServices();
  const { storage, uploadQueue } = getState(services).data;
  api.get('/notifications', new Response('%PDF'));
  api.post('/files', () => new Promise(() => undefined));

  services.queryClient.setQueryData(['orders'], ['private order']);
  await storage.setItem('draft:rfq', 'private draft');
  await uploadQueue.addUpload('rfq', device.createFile('drawing.pdf', 'application/pdf'));
  await services.fileTransfer.downloadFile({ path: '/notifications', name: 'invoice.pdf' });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('private order'));
  return { api, device, services };
}

async function receiveUnauthorized({ api, services }: Awaited<ReturnType<typeof startServices>>) {
  api.get('/me', createErrorResponse(401, 'unauthorized'));
  await requestMe(services).catch(() => undefined);
  await waitFor(() => expect(getState(services).user).toBeNull());
}

const getStoredFileUris = (device) => [...device.bytesByUri.keys()].filter((uri) => !uri.startsWith('picked://'));

describe('token refresh', () => {
  const expiringTokens = () => createTokens(BUYER, 60);

  test('concurrent requests share one refresh and send its access token', async () => {
    const refreshed = createTokens(BUYER);
    const { api, services } = await startServices({ tokens: expiringTokens() });
    api.post('/auth/refresh', refreshed);

    await Promise.all([services.api.GET('/me'), services.api.GET('/me')]);

    expect(api.getRequests('POST', '/auth/refresh')).toHaveLength(1);
    expect(api.getRequests('GET', '/me').map(({ headers }) => headers.get('Authorization'))).toEqual([
      `Bearer ${refreshed.accessToken}`,
      `Bearer ${refreshed.accessToken}`,
    ]);
  });

  test('a token with more than 60 seconds left is not refreshed', async () => {
    const { api, services } = await startServices({ tokens: createTokens(BUYER, 90) });

    await services.api.GET('/me');

    expect(api.getRequests('POST', '/auth/refresh')).toEqual([]);
  });

  test.each([
    ['a network error', failWithNetworkError],
    ['a server error', createErrorResponse(500, 'internal_error')],
  ])('%s during the refresh keeps the session', async (_name, responder) => {
    const { api, services } = await startServices({ tokens: expiringTokens() });
    api.post('/auth/refresh', responder);

    await expect(requestMe(services)).rejects.toMatchObject({ isTransient: true });

    expect(services.tokens.getTokens()).not.toBeNull();
  });

  test('a refused refresh token ends the session', async () => {
    const { api, services } = await startServices({ tokens: expiringTokens() });
    api.post('/auth/refresh', createErrorResponse(401, 'unauthorized'));

    await expect(requestMe(services)).rejects.toMatchObject({ status: 401 });

    await waitFor(() => expect(getState(services)).toMatchObject({ user: null, hasExpired: true }));
  });

  test('a refresh that completes after sign-out does not restore the session', async () => {
    const { api, services } = await startServices({ tokens: expiringTokens() });
    api.post('/auth/refresh', async () => {
      await services.session.signOut();
      return createTokens(BUYER);
    });

    await expect(requestMe(services)).rejects.toMatchObject({ code: 'session_ended' });

    expect(services.tokens.getTokens()).toBeNull();
  });
});

describe('sign-out', () => {
  test('leaves no token, cache, draft, queue or file on the device', async () => {
    const { device, services } = await startWithUserData();

    await services.session.signOut();

    expect(await device.secureStore.getItem('dhuri.tokens')).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(getStoredFileUris(device)).toEqual([]);
  });

  test('discards a write that arrives after it', async () => {
    const { services } = await startServices();
    const { storage } = getState(services).data;

    await services.session.signOut();
    await storage.setItem('draft:rfq', 'private draft');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('revokes the refresh token on the server', async () => {
    const tokens = createTokens(BUYER);
    const { api, services } = await startServices({ tokens });

    await services.session.signOut();

    await waitFor(() =>
      expect(api.getRequests('POST', '/auth/sign-out')[0]?.body).toEqual({ refreshToken: tokens.refreshToken }),
    );
  });

  test('works offline', async () => {
    const { services } = await startServices({ isOffline: true });

    await services.session.signOut();

    expect(getState(services)).toMatchObject({ user: null, hasExpired: false });
  });

  test("rejects the first user's response when it arrives after another user signed in", async () => {
    const { api, services } = await startServices();
    api.get('/me', async () => {
      await services.session.signOut();
      await services.session.signIn(createTokens(SELLER));
      return Response.json({ name: 'first user' });
    });

    await expect(requestMe(services)).rejects.toMatchObject({ code: 'session_ended' });

    expect(getState(services).user).toEqual(SELLER);
  });
});

describe('a 401 response', () => {
  test('clears the cache', async () => {
    const app = await startWithUserData();

    await receiveUnauthorized(app);

    expect(app.services.queryClient.getQueryData(['orders'])).toBeUndefined();
    expect(await AsyncStorage.getItem('queryCache')).toBeNull();
  });

  test('keeps drafts and uploads for the same user', async () => {
    const app = await startWithUserData();
    await receiveUnauthorized(app);

    await app.services.session.signIn(createTokens(BUYER));

    const { storage, uploadQueue } = getState(app.services).data;
    expect(storage.getItem('draft:rfq')).toBe('private draft');
    expect(getStoredFileUris(app.device)).toEqual([uploadQueue.store.getState().uploads[0].uri]);
  });

  test('leaves nothing of the first user once a second user signs in', async () => {
    const app = await startWithUserData();
    await receiveUnauthorized(app);

    await app.services.session.signIn(createTokens(SELLER));

    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/private|drawing/);
    expect(getStoredFileUris(app.device)).toEqual([]);
  });

  test('is ignored while signed out', async () => {
    const api = createApiStub();
    api.get('/me', createErrorResponse(401, 'unauthorized'));
    const { services } = await startServices({ api, user: null });

    await services.api.GET('/me');

    expect(getState(services).hasExpired).toBe(false);
  });
});

test('new tokens for the same user change the role and keep the drafts', async () => {
  const { services } = await startServices({ user: { id: BUYER.id, role: null, companyId: null } });
  await getState(services).data.storage.setItem('draft:company', 'name');

  await services.session.signIn(createTokens(BUYER));

  expect(getState(services).user).toEqual(BUYER);
  expect(getState(services).data.storage.getItem('draft:company')).toBe('name');
});

test('a restart without a network restores the session and the cache', async () => {
  const { device, services } = await startWithUserData();
  services.dispose();

  const restarted = await startServices({ device, user: null, isOffline: true });

  expect(getState(restarted.services).user).toEqual(BUYER);
  expect(restarted.services.queryClient.getQueryData(['orders'])).toEqual(['private order']);
});
