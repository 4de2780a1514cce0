import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from '../context';

export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: { requestId: string; context: Context };
}

export type Api = OpenAPIHono<ApiEnv>;
