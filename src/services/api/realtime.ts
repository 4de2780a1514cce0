import type { QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import type { TokenManager } from '../session/tokenManager';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** An event carries no data that the app trusts. It only marks these query key roots as stale. */
const QUERY_ROOTS_BY_EVENT = {
  'suborder.status': ['orders', 'sellerOrders', 'invoices', 'credit'],
  'rfq.quote': ['rfqs', 'sellerRfqs'],
  'ticket.message': ['tickets'],
  // Notifications also announce new RFQs, claims and refunds, which have no event of their own.
  'notification.created': ['notifications', 'orders', 'sellerOrders', 'rfqs', 'sellerRfqs'],
  'account.updated': ['me', 'credit', 'team'],
};

interface RealtimeDependencies {
  apiUrl: string;
  tokens: TokenManager;
  queryClient: QueryClient;
}

/** Returns the function that disconnects. */
export function connectRealtime({ apiUrl, tokens, queryClient }: RealtimeDependencies): () => void {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    // Runs for every attempt. If the refresh fails, the server refuses the connection and it is retried.
    auth: (sendAuth) => {
      tokens.getAccessToken().then(
        (token) => sendAuth({ token }),
        () => sendAuth({}),
      );
    },
  });

  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidateRoots(roots: string[]): void {
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => roots.includes(String(queryKey[0])) });
  }

  function handleConnectionLoss(): void {
    // Socket.IO reconnects after a transport failure, but not after the server refuses or closes the connection.
    if (socket.active) return;
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount++, MAX_RECONNECT_DELAY_MS);
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    // If the session was revoked, this request gets the 401 that signs the user out.
    void queryClient.invalidateQueries({ queryKey: ['me'] });
  }

  socket.on('connect', () => {
    // The server does not replay events, and a request can be answered before even the first connection opens.
    invalidateRoots(Object.values(QUERY_ROOTS_BY_EVENT).flat());
    refusalCount = 0;
  });
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);

  for (const [event, roots] of Object.entries(QUERY_ROOTS_BY_EVENT)) socket.on(event, () => invalidateRoots(roots));

  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
