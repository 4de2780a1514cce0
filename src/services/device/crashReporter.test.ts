import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn(), captureException: jest.fn() }));

const USER_ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const SECRETS = [
  '9876543210',
  '+919876543210',
  '+91 98765 43210',
  '09876543210',
  '07AAACR5055K1Z9',
  '07aaacr5055k1z9',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
  'q3Jx-9fK_2mZpL0vYtB8wNcHs7dRaE5uGiO1lXy4TbQ',
];

function initializeSentry() {
  createCrashReporter('https://key@sentry.test/1');
  return jest.mocked(Sentry.init).mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

test('does not start the SDK without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event identifies the user by id only', () => {
  const event = initializeSentry().beforeSend({ user: { id: USER_ID, username: 'Buyer', ip_address: '203.0.113.7' } });

  expect(event.user).toEqual({ id: USER_ID });
});

test.each(SECRETS)('%s reaches no part of an event', (secret) => {
  const event = initializeSentry().beforeSend({
    message: `Failed for ${secret}`,
    exception: { values: [{ type: 'Error', value: `Invalid value "${secret}".` }] },
    extra: { __serialized__: { body: [{ value: secret }] } },
    tags: { value: secret },
    contexts: { form: { value: secret } },
    request: { headers: { Authorization: secret } },
    breadcrumbs: [{ category: 'navigation', message: secret, data: { to: secret } }],
  });

  expect(JSON.stringify(event)).not.toContain(secret);
  expect(event.message).toBe('Failed for [redacted]');
});

test('an HTTP breadcrumb keeps the path and status, without the query string', () => {
  const url = `https://api.dhuri.test/orders/${USER_ID}`;

  const breadcrumb = initializeSentry().beforeBreadcrumb({
    category: 'fetch',
    data: { url: `${url}?q=drill`, method: 'GET', status_code: 200, 'http.query': 'q=drill' },
  });

  expect(breadcrumb.data).toEqual({ url, method: 'GET', status_code: 200 });
});

test.each(['console', 'touch'])('a %s breadcrumb is dropped', (category) => {
  expect(initializeSentry().beforeBreadcrumb({ category, message: 'Any text on screen' })).toBeNull();
});
