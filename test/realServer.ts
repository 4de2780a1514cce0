import { createServerClient } from '../e2e/support/serverClient';
import { startServerHost } from '../e2e/support/serverHost';

const SEED_TIMEOUT_MS = 180_000;

/** Runs each test of the file against a real server, on a fresh copy of the seeded database. */
export function setUpRealServer() {
  const server = {} as ReturnType<typeof createServerClient>;
  let host: Awaited<ReturnType<typeof startServerHost>>;
  let template: unknown;

  beforeAll(async () => {
    host = await startServerHost();
    template = await host.createTemplate();
  }, SEED_TIMEOUT_MS);

  beforeEach(async () => {
    // The previous test may have left `fetch` routed through a disconnected device.
    globalThis.fetch = globalThis.nodeGlobals.fetch;
    Object.assign(server, createServerClient(await host.startServer(template)));
  });

  afterEach(() => host.stopServer());

  afterAll(async () => {
    await host.removeTemplate(template);
    host.close();
  });

  return server;
}
