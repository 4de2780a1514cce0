import { signAccessToken } from '../../src/modules/auth/access-token';

export function createAccessToken(context, user) {
  return signAccessToken(context, { userId: user.userId, sessionId: user.sessionId, role: null, companyId: null });
}

/** Each method resolves to `{ status, headers, body }`, where `body` is parsed JSON or a Buffer. */
export function createApiClient(context, url, user) {
  async function sendRequest(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(user && { authorization: `Bearer ${createAccessToken(context, user)}` }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path, headers?) => sendRequest('GET', path, undefined, headers),
    post: (path, body?, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
    upload(name, content, headers?) {
      const form = new FormData();
      form.append('file', new File([content], name));
      return sendRequest('POST', '/files', form, headers);
    },
  };
}
