import { z } from '@hono/zod-openapi';

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

interface JsonResponse<Schema> extends JsonContent<Schema> {
  description: string;
}

const ErrorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
      requestId: z.string(),
    }),
  })
  .openapi('ErrorBody');

/** `required` makes a missing body fail validation instead of skipping it. */
export function describeBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJson<Schema extends z.ZodType>(schema: Schema, description: string): JsonResponse<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorCodes(codes: string[]): string {
  return `Error code: ${codes.map((code) => `\`${code}\``).join(', ')}.`;
}

/** Describes the errors that are particular to a route. `createOpenApiDocument` adds those that all routes share. */
export function describeError(...codes: string[]): JsonResponse<typeof ErrorBodySchema> {
  return describeJson(ErrorBodySchema, describeErrorCodes(codes));
}

export function describeDownload(description: string): {
  description: string;
  content: Record<string, { schema: z.ZodString }>;
} {
  return { description, content: { '*/*': { schema: z.string().openapi({ format: 'binary' }) } } };
}
