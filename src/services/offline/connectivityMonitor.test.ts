import { createErrorResponse, failWithNetworkError } from '../../../test/apiStub';
import { startServices } from '../../../test/services';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function startMonitor() {
  const app = await startServices();
  return { ...app, getState: app.services.connectivity.store.getState };
}

function stallRequests() {
  globalThis.fetch = (_input, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
}

test('losing the network is offline at once', async () => {
  const { device, getState } = await startMonitor();

  device.setConnected(false);

  expect(getState().isOffline).toBe(true);
});

test.each([
  ['refuses connections', failWithNetworkError],
  ['is down behind its proxy', createErrorResponse(502, 'bad_gateway')],
])('a server that %s counts as offline', async (_name, responder) => {
  const { api, services, getState } = await startMonitor();
  api.get('/me', responder);
  api.get('/health', responder);

  await services.api.GET('/me').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(100);

  expect(getState().isOffline).toBe(true);
});

test('one failing endpoint does not count as offline', async () => {
  const { api, services, getState } = await startMonitor();
  api.get('/me', failWithNetworkError);

  await expect(services.api.GET('/me')).rejects.toMatchObject({ code: 'network_error' });
  await jest.advanceTimersByTimeAsync(100);

  expect(getState().isOffline).toBe(false);
});

test('returns online without user action when the server responds again', async () => {
  const { api, device, getState } = await startMonitor();
  api.get('/health', failWithNetworkError);
  device.setConnected(false);
  device.setConnected(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState().isOffline).toBe(true);

  api.get('/health', Response.json({}));
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getState().isOffline).toBe(false);
});

test('a request counts as slow from 4 seconds until it settles', async () => {
  const { api, services, getState } = await startMonitor();
  api.get('/me', () => new Promise((resolve) => setTimeout(() => resolve(Response.json({})), 5000)));

  void services.api.GET('/me');

  await jest.advanceTimersByTimeAsync(4500);
  expect(getState().slowRequestCount).toBe(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState().slowRequestCount).toBe(0);
});

test('a request times out after 20 seconds', async () => {
  const { services } = await startMonitor();
  stallRequests();

  const result = services.api.GET('/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ code: 'timeout', isNetworkError: true });
});
