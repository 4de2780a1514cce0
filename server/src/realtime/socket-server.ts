import type { Server as HttpServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { Context } from '../context';
import { createPool } from '../db/database';
import { AppError } from '../errors';
import { authenticate } from '../modules/auth/authenticate';
import type { Realtime } from './events';

interface SocketServer extends Realtime {
  /** Also closes the HTTP server, and resolves when its requests have ended. */
  close(): Promise<void>;
}

const ADAPTER_POOL_SIZE = 3;
const POOL_END_TIMEOUT_MS = 2000;
/** Clients send nothing but their token. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** The adapter never releases its listening connection when that is lost, which would use up the pool. */
function releaseLostConnections(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

export function startSocketServer(context: Context, httpServer: HttpServer): SocketServer {
  const { config, logger } = context;
  const pool = createPool({ url: config.databaseUrl, poolSize: ADAPTER_POOL_SIZE, logger });
  releaseLostConnections(pool);

  const io = new Server(httpServer, {
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ error }, 'Socket adapter failed') }),
  });

  io.use(async (socket, next) => {
    try {
      const { userId, sessionId } = await authenticate(context, String(socket.handshake.auth.token));
      await socket.join([`user:${userId}`, `session:${sessionId}`]);
      next();
    } catch (error) {
      next(new Error(error instanceof AppError ? error.code : 'internal_error'));
    }
  });

  // Socket.IO treats an empty room list as every socket.
  return {
    emit(userIds, event) {
      if (userIds.length > 0) io.to(userIds.map((userId) => `user:${userId}`)).emit(event.name, event.data);
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map((sessionId) => `session:${sessionId}`)).disconnectSockets(true);
    },
    async close() {
      await io.close();
      // An adapter that is closed while it connects never releases that connection, and its pool never ends.
      await Promise.race([pool.end(), sleep(POOL_END_TIMEOUT_MS)]);
    },
  };
}
