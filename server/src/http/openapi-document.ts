import type { Api } from './api';
import { describeErrorCodes } from './describe';

type OpenApiDocument = ReturnType<Api['getOpenAPI31Document']>;
type Operation = NonNullable<NonNullable<OpenApiDocument['paths']>[string]['get']>;

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

/** Lists, by status, the errors that middleware raises for `operation`. */
function listSharedErrors(operation: Operation): [status: string, codes: string[]][] {
  const errors: [string, string[]][] = [['500', ['internal_error']]];
  if (operation.parameters || operation.requestBody) errors.push(['400', ['invalid_input']]);
  if (operation.requestBody) errors.push(['413', ['body_too_large']], ['415', ['unsupported_media_type']]);
  if (operation.security) errors.push(['401', ['unauthenticated']], ['403', ['forbidden', 'seller_not_verified']]);
  if (operation.parameters?.some((parameter) => 'name' in parameter && parameter.name === 'idempotency-key')) {
    errors.push(['422', ['idempotency_key_reused']]);
  }
  // A route that describes its own 404 codes keeps them. Any other can name a missing record in its path or body.
  const canNameRecord =
    operation.requestBody || operation.parameters?.some((parameter) => 'in' in parameter && parameter.in === 'path');
  if (operation.security && canNameRecord && !operation.responses?.['404']) errors.push(['404', ['not_found']]);
  return errors;
}

function addSharedErrors(operation: Operation): void {
  const responses = (operation.responses ??= {});
  for (const [status, codes] of listSharedErrors(operation)) {
    const routeResponse = responses[status];
    responses[status] = {
      content: { 'application/json': { schema: { $ref: '#/components/schemas/ErrorBody' } } },
      ...routeResponse,
      description: [routeResponse?.description, describeErrorCodes(codes)].filter(Boolean).join(' '),
    };
  }
}

export function createOpenApiDocument(api: Api): OpenApiDocument {
  api.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  const document = api.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Dhuri API', version: '1.0.0' } });

  for (const pathItem of Object.values(document.paths ?? {})) {
    for (const method of METHODS) {
      const operation = pathItem[method];
      if (operation) addSharedErrors(operation);
    }
  }
  return document;
}
