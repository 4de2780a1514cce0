import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { createAccessToken } from './api-client';

/** Connects as `user` for the current test. `events` collects `{ name, data }` as they arrive. */
export async function connectSocket({ context, url }, user) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    auth: { token: createAccessToken(context, user) },
  });
  onTestFinished(() => void socket.close());

  const events = [];
  socket.onAny((name, data) => events.push({ name, data }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events };
}
