import { createAppServices, type AppServices } from '../src/services/createAppServices';
import type { IssuedTokens, SessionUser } from '../src/services/session/tokens';
import { toStoredTokens, writeTokens } from '../src/services/session/tokenStore';
import { createApiStub, failWithNetworkError, STUB_API_URL, type ApiStub } from './apiStub';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { BUYER, createTokens } from './session';

export interface TestOptions {
  api?: ApiStub;
  /** The URL of a real server, which replaces the stub. */
  apiUrl?: string;
  device?: FakeDevice;
  /** The signed-in user, a buyer by default. With null, the device keeps the session that it has, if any. */
  user?: SessionUser | null;
  tokens?: IssuedTokens;
  isOffline?: boolean;
}

const startedServices: AppServices[] = [];

afterEach(() => startedServices.splice(0).forEach((services) => services.dispose()));

/** Stores the session and routes `fetch`, which fails while the fake device is disconnected. */
export async function prepareDevice(options: TestOptions) {
  const {
    api = createApiStub(),
    apiUrl = STUB_API_URL,
    device = createFakeDevice(),
    user = BUYER,
    isOffline,
  } = options;
  const tokens = options.tokens ?? (user && createTokens(user));
  if (tokens) await writeTokens(device.secureStore, toStoredTokens(tokens));
  if (isOffline !== undefined) device.setConnected(!isOffline);

  globalThis.fetch = async (input, init) => {
    if (!device.isConnected()) failWithNetworkError();
    return apiUrl === STUB_API_URL
      ? api.handleRequest(new Request(input, init))
      : globalThis.nodeGlobals.fetch(input, init);
  };
  return { api, apiUrl, device };
}

/** Starts the app's services without rendering anything. */
export async function startServices(options: TestOptions = {}) {
  const { api, apiUrl, device } = await prepareDevice(options);
  const services = await createAppServices(apiUrl, device);
  startedServices.push(services);
  return { api, device, services };
}
