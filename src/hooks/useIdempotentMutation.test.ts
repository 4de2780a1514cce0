import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { renderAppHook } from '../../test/render';
import { ApiError, createTransportError } from '../services/api/ApiError';
import { useIdempotentMutation } from './useIdempotentMutation';

const lostResponse = createTransportError('timeout', 'No response.');

async function renderMutation(mutationFn: jest.Mock, options?) {
  const hook = await renderAppHook(
    () => useIdempotentMutation({ operation: 'placeOrder', mutationFn, retryDelay: 0 }),
    options,
  );
  return { ...hook, send: (variables) => act(() => hook.result.current.mutateAsync(variables).catch(() => undefined)) };
}

const countKeys = (mutationFn: jest.Mock) => new Set(mutationFn.mock.calls.map(([, key]) => key)).size;

test('the key is on disk before the request is sent', async () => {
  const mutationFn = jest.fn(async (_variables, key) =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).includes(key),
  );
  const { send } = await renderMutation(mutationFn);

  expect(await send({ qty: 1 })).toBe(true);
});

test('a lost response is retried with the same key', async () => {
  const mutationFn = jest.fn().mockRejectedValueOnce(lostResponse).mockResolvedValue('order');
  const { send } = await renderMutation(mutationFn);

  expect(await send({ qty: 1 })).toBe('order');
  expect(countKeys(mutationFn)).toBe(1);
});

test('the same request after a restart has the same key', async () => {
  const mutationFn = jest.fn().mockRejectedValue(lostResponse);
  const first = await renderMutation(mutationFn);
  await first.send({ qty: 1, note: 'a' });
  first.unmount();
  first.services.dispose();

  const second = await renderMutation(mutationFn, { device: first.device });
  await second.send({ note: 'a', qty: 1 });

  expect(countKeys(mutationFn)).toBe(1);
});

test('a changed request has a new key', async () => {
  const mutationFn = jest.fn().mockRejectedValue(lostResponse);
  const { send } = await renderMutation(mutationFn);

  await send({ qty: 1 });
  await send({ qty: 2 });

  expect(countKeys(mutationFn)).toBe(2);
});

test('repeating a request that succeeded has a new key', async () => {
  const mutationFn = jest.fn().mockResolvedValue('order');
  const { send } = await renderMutation(mutationFn);

  await send({ qty: 1 });
  await send({ qty: 1 });

  expect(countKeys(mutationFn)).toBe(2);
});

test('a refusal is not retried', async () => {
  const mutationFn = jest.fn().mockRejectedValue(new ApiError(409, { code: 'price_changed', message: '' }));
  const { send } = await renderMutation(mutationFn);

  await send({ qty: 1 });

  expect(mutationFn).toHaveBeenCalledTimes(1);
});
