import createConfig from '../app.config';

const originalEnv = process.env;

function createConfigWith(env: Record<string, string | undefined>) {
  process.env = env;
  try {
    return createConfig();
  } finally {
    process.env = originalEnv;
  }
}

test('a production build refuses a missing API URL', () => {
  expect(() => createConfigWith({})).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test.each(['http://api.example.com', 'api.example.com'])('a production build refuses the API URL %s', (url) => {
  expect(() => createConfigWith({ EXPO_PUBLIC_API_URL: url })).toThrow('must be an HTTPS URL');
});

test('a trailing slash is removed from the API URL', () => {
  expect(createConfigWith({ EXPO_PUBLIC_API_URL: 'https://example.com/api/' }).extra.apiUrl).toBe(
    'https://example.com/api',
  );
});

test('a Maps key enables the map on its own platform only', () => {
  const { extra } = createConfigWith({ EXPO_PUBLIC_API_URL: 'https://example.com', GOOGLE_MAPS_ANDROID_KEY: 'key' });

  expect(extra).toMatchObject({ android: { hasMapsKey: true }, ios: { hasMapsKey: false } });
});
