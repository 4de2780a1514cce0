import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { SAMPLE_GSTIN } from '../../server/dev/test-logins';
import { SERVER_DIRECTORY } from './serverHost';

export { TEST_LOGINS } from '../../server/dev/test-logins';

/** Each method resolves to the JSON body, and rejects on an error status. */
function createApiClient(url, accessToken?) {
  async function sendRequest(method, path, body?) {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        'idempotency-key': randomUUID(),
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    if (!response.ok) throw new Error(`${method} ${path} responded ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Arranges a test's data through the API and the operator commands of one running server. */
export function createServerClient({ url, environment }) {
  const anonymousApi = createApiClient(url);
  let signUpCount = 0;

  async function getSmsCode(phone) {
    return (await anonymousApi.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).code;
  }

  /** Resolves to an account: API methods, `phone`, and the `refreshToken` that signs the app in. */
  async function signIn({ phone }) {
    await anonymousApi.post('/auth/otp/request', { phone });
    const tokens = await anonymousApi.post('/auth/otp/verify', { phone, code: await getSmsCode(phone) });
    return { ...createApiClient(url, tokens.accessToken), ...tokens, phone };
  }

  /** Signs up a new number with a new company: a buyer in Delhi, unless `company` says otherwise. */
  async function signUp(company = {}) {
    const account = await signIn({ phone: `+91${8_100_000_000 + ++signUpCount}` });
    const tokens = await account.post('/companies', {
      kind: 'buyer',
      legalName: 'Okhla Pump Works',
      gstin: SAMPLE_GSTIN,
      billingAddress: { line1: '12, Barakhamba Road', city: 'New Delhi', pincode: '110001' },
      ...company,
    });
    return { ...account, ...tokens };
  }

  /** Resolves to the command's JSON output. */
  async function runOperatorCommand(...commandArguments) {
    const { stdout } = await promisify(execFile)(
      'npm',
      ['run', '--silent', 'operator:dev', '--', ...commandArguments, '--json'],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...environment },
      },
    );
    return JSON.parse(stdout);
  }

  return {
    url,
    ...anonymousApi,
    getSmsCode,
    signIn,
    signUp,
    runOperatorCommand,
    /** Resolves once the jobs that became due, such as payment expiry, have run. */
    advanceClock: (durationMs) => anonymousApi.post('/dev/clock/advance', { durationMs }),
  };
}
