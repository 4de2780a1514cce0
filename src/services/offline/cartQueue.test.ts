import { ApiError, createTransportError } from '../api/ApiError';
import { openCartQueue } from './cartQueue';
import { openUserStorage } from './userStorage';

async function openQueue(sendEdits = jest.fn(), isActive = () => true) {
  return openCartQueue({ storage: await openUserStorage('user-1'), sendEdits, isActive });
}

const createEdit = (productId, qty) => ({ productId, qty });
const createRefusal = (status, code, details?) => new ApiError(status, { code, message: code, details });

test('sends the last quantity of each product, in the order of the first edits', async () => {
  const sendEdits = jest.fn();
  const queue = await openQueue(sendEdits);

  queue.addEdits([createEdit('a', 1), createEdit('b', 2)]);
  queue.addEdits([createEdit('a', 5)]);
  await queue.sync();

  expect(sendEdits.mock.calls).toEqual([[[createEdit('a', 5), createEdit('b', 2)]]]);
});

test('sends an edit that was made during a request afterwards', async () => {
  const sendEdits = jest.fn();
  const queue = await openQueue(sendEdits);
  queue.addEdits([createEdit('a', 1)]);

  const sync = queue.sync();
  queue.addEdits([createEdit('a', 15)]);
  await sync;

  expect(sendEdits.mock.calls).toEqual([[[createEdit('a', 1)]], [[createEdit('a', 15)]]]);
});

test.each([
  ['no response', createTransportError('timeout', 'Timeout')],
  ['a server error', createRefusal(500, 'internal_error')],
  ['an expired session', createRefusal(401, 'unauthenticated')],
  ["a captive portal's 404", createTransportError('unexpected_response', 'Not JSON', 404)],
])('keeps the edits after %s', async (_cause, error) => {
  const queue = await openQueue(jest.fn().mockRejectedValue(error));
  queue.addEdits([createEdit('a', 1)]);

  await queue.sync();

  expect(queue.store.getState()).toMatchObject({ edits: [createEdit('a', 1)], hasSyncFailed: true });
});

test('reduces a short line, drops a sold-out line and keeps the rest', async () => {
  const lines = [
    { productId: 'a', availableQty: 4 },
    { productId: 'b', availableQty: 0 },
  ];
  const sendEdits = jest.fn().mockRejectedValueOnce(createRefusal(409, 'insufficient_stock', { lines }));
  const queue = await openQueue(sendEdits);
  queue.addEdits([createEdit('a', 9), createEdit('b', 9), createEdit('c', 9)]);

  await queue.sync();

  expect(sendEdits).toHaveBeenLastCalledWith([createEdit('a', 4), createEdit('c', 9)]);
  expect(queue.store.getState().refusals).toMatchObject(lines);
});

test('refuses only the edits that do not fit in a full cart', async () => {
  const queue = await openQueue(
    jest.fn(async (lines) => {
      if (lines.some((line) => line.productId === 'b')) throw createRefusal(422, 'too_many_lines', {});
    }),
  );
  queue.addEdits([createEdit('a', 1), createEdit('b', 1)]);

  await queue.sync();

  expect(queue.store.getState()).toMatchObject({ edits: [], refusals: [{ productId: 'b', code: 'too_many_lines' }] });
});

test('sends nothing after its user has signed out', async () => {
  const sendEdits = jest.fn();
  const queue = await openQueue(sendEdits, () => false);
  queue.addEdits([createEdit('a', 1)]);

  await queue.sync();

  expect(sendEdits).not.toHaveBeenCalled();
});
