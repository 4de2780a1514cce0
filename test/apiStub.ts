import type { paths } from '../src/services/api/schema.generated';
import type { ResponseBody } from '../src/services/api/types';

/** No request reaches this address: the stub answers in process. */
export const STUB_API_URL = 'https://api.dhuri.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type RequestBody<Path extends keyof paths, Verb extends Method> = paths[Path][Verb] extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : unknown;

interface RecordedRequest<Body = unknown> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: Body;
}

type Reply<Path extends keyof paths, Verb extends Method> = ResponseBody<Path, Verb> | Response;
type Responder<Path extends keyof paths, Verb extends Method> =
  | Reply<Path, Verb>
  | ((request: RecordedRequest<RequestBody<Path, Verb>>) => Reply<Path, Verb> | Promise<Reply<Path, Verb>>);

export function createErrorResponse(status: number, code: string, details?: unknown): Response {
  return Response.json({ error: { code, message: code, details, requestId: 'request-1' } }, { status });
}

/** A responder for a request that gets no response. */
export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** Returns the path parameters, or null if `path` does not match a `template` such as `/orders/{id}`. */
function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

async function readBody(request: Request): Promise<unknown> {
  if (request.body === null) return undefined;
  return request.headers.get('Content-Type')?.includes('json') ? request.json() : request.formData();
}

/** Answers API requests from registered responders. The latest registration wins, and any other path gets a 404. */
export function createApiStub() {
  const routes: { method: string; template: string; responder: unknown }[] = [];
  const requests: RecordedRequest[] = [];

  function createRegistrar<Verb extends Method>(method: Verb) {
    return <Path extends keyof paths>(template: Path, responder?: Responder<Path, Verb>) => {
      routes.unshift({ method: method.toUpperCase(), template, responder });
    };
  }

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname: path, searchParams } = new URL(request.url);
    const { method, headers } = request;
    const matches = routes.filter((route) => route.method === method && matchPath(route.template, path));
    const route = matches.find(({ template }) => template === path) ?? matches[0];
    const params = (route && matchPath(route.template, path)) ?? {};
    const recorded = {
      method,
      path,
      params,
      headers,
      query: Object.fromEntries(searchParams),
      body: await readBody(request),
    };
    requests.push(recorded);
    if (!route) return createErrorResponse(404, 'not_found');

    const reply = typeof route.responder === 'function' ? await route.responder(recorded) : route.responder;
    if (reply instanceof Response) return reply.clone();
    return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
  }

  const stub = {
    get: createRegistrar('get'),
    post: createRegistrar('post'),
    put: createRegistrar('put'),
    patch: createRegistrar('patch'),
    delete: createRegistrar('delete'),
    handleRequest,
    requests,
    getRequests: (method: Uppercase<Method>, template: keyof paths) =>
      requests.filter((request) => request.method === method && matchPath(template, request.path)),
  };

  stub.get('/health', Response.json({}));
  stub.post('/files', ({ body, headers }) => {
    const file = (body as FormData).get('file') as File;
    return {
      id: `file-${headers.get('Idempotency-Key')}`,
      name: file.name,
      kind: 'pdf',
      contentType: file.type,
      sizeBytes: file.size,
    };
  });
  return stub;
}

export type ApiStub = ReturnType<typeof createApiStub>;
