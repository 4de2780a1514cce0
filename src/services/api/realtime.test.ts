import { getLatestSocket } from '../../../test/mocks/socketIoClient';
import { startServices, type TestOptions } from '../../../test/services';
import { BUYER, createTokens } from '../../../test/session';
import { connectRealtime } from './realtime';

async function connect(options?: TestOptions) {
  const { api, services } = await startServices(options);
  const roots = ['orders', 'rfqs', 'tickets'];
  roots.forEach((root) => services.queryClient.setQueryData([root, 'list'], []));
  const disconnect = connectRealtime(services);
  const getStaleRoots = () => roots.filter((root) => services.queryClient.getQueryState([root, 'list'])?.isInvalidated);
  return { api, socket: getLatestSocket(), disconnect, getStaleRoots };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['suborder.status', 'orders'],
  ['rfq.quote', 'rfqs'],
  ['ticket.message', 'tickets'],
])('%s invalidates the %s queries', async (event, root) => {
  const { socket, getStaleRoots } = await connect();

  socket.emit(event);

  expect(getStaleRoots()).toEqual([root]);
});

test('connecting invalidates the queries whose events may have been missed', async () => {
  const { socket, getStaleRoots } = await connect();

  socket.emit('connect');

  expect(getStaleRoots()).toEqual(['orders', 'rfqs', 'tickets']);
});

test('authenticates with a refreshed token when the stored one is expiring', async () => {
  const refreshed = createTokens(BUYER);
  const { api, socket } = await connect({ tokens: createTokens(BUYER, 10) });
  api.post('/auth/refresh', refreshed);

  expect(await new Promise(socket.options.auth)).toEqual({ token: refreshed.accessToken });
});

test('doubles the delay each time the server refuses the connection', async () => {
  const { socket } = await connect();
  jest.useFakeTimers();
  socket.active = false;
  socket.emit('connect_error');
  jest.advanceTimersByTime(1000);

  socket.emit('connect_error');

  jest.advanceTimersByTime(1999);
  expect(socket.connect).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(socket.connect).toHaveBeenCalledTimes(2);
});

test('disconnecting cancels a scheduled reconnect', async () => {
  const { socket, disconnect } = await connect();
  jest.useFakeTimers();
  socket.active = false;
  socket.emit('connect_error');

  disconnect();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
