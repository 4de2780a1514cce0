import { expect, test } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/dev-context';
import { loadConfig } from '../src/config';

test('names a missing variable', () => {
  expect(() => loadConfig({ ...DEV_ENVIRONMENT, AUTH_SECRET: '' })).toThrow('AUTH_SECRET (not set)');
});

test('names an invalid variable without its value', () => {
  expect(() => loadConfig({ ...DEV_ENVIRONMENT, AUTH_SECRET: 'hunter2' })).toThrow(/^(?!.*hunter2).*AUTH_SECRET/);
});
