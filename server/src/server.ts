import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';

import type { Context } from './context';
import type { JobContext } from './jobs/job';
import { startWorker } from './jobs/worker';
import { startSocketServer } from './realtime/socket-server';

export interface RunningServer {
  port: number;
  jobContext: JobContext;
  /** Stops accepting connections, and resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

interface HttpApp {
  fetch: Parameters<typeof getRequestListener>[0];
}

/** Longer than a proxy's idle timeout, so that the server does not close a connection as the proxy reuses it. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CONNECTION_SWEEP_MS = 100;

/** Serves HTTP and Socket.IO on the configured port. */
export async function startHttpServer(context: Context, app: HttpApp): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, getRequestListener(app.fetch));
  await once(httpServer.listen(context.config.port, context.config.host), 'listening');
  const socketServer = startSocketServer(context, httpServer);

  return {
    port: (httpServer.address() as AddressInfo).port,
    jobContext: { ...context, realtime: socketServer },
    async stop() {
      // A keep-alive connection stays open after its last response unless it is closed here.
      const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await socketServer.close();
      clearInterval(sweep);
      clearTimeout(timeout);
    },
  };
}

/** Serves HTTP and Socket.IO, and runs the job worker. */
export async function startServer(context: Context, app: HttpApp): Promise<RunningServer> {
  const httpServer = await startHttpServer(context, app);
  const worker = await startWorker(httpServer.jobContext);

  return {
    ...httpServer,
    async stop() {
      await worker.stop();
      await httpServer.stop();
    },
  };
}

/** Calls `shutDown` once, on the first SIGINT or SIGTERM, and then exits. */
export function shutDownOnSignal(shutDown: () => Promise<void>): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
    .then(shutDown)
    .then(() => process.exit(0));
}
