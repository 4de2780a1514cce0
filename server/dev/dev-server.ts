import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app';
import { startServer, type RunningServer } from '../src/server';
import type { DevContext } from './dev-context';
import { createDevRoutes, type DevEnv } from './dev-routes';

/** The production app beside the dev routes, with CORS for the browser preview. */
export function startDevServer(context: DevContext): Promise<RunningServer> {
  const api = createApp(context);
  const app = new Hono<DevEnv>()
    .use(cors({ exposeHeaders: ['Content-Disposition'], maxAge: 600 }))
    .route('/dev', createDevRoutes(context))
    .all('*', (c) => api.fetch(c.req.raw, c.env));
  return startServer(context, app);
}
