import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeJson } from '../../http/describe';
import { listNotifications, markNotificationsRead } from './inbox';
import { NotificationPageSchema, NotificationQuerySchema, ReadNotificationsSchema } from './schemas';

export function registerNotificationRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listNotifications',
      method: 'get',
      path: '/notifications',
      ...USER_ACCESS,
      request: { query: NotificationQuerySchema },
      responses: { 200: describeJson(NotificationPageSchema, "The user's notifications, newest first.") },
    }),
    async (c) => c.json(await listNotifications(context, c.var.actor.userId, c.req.valid('query')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'markNotificationsRead',
      method: 'post',
      path: '/notifications/read',
      ...USER_ACCESS,
      request: { body: describeBody(ReadNotificationsSchema) },
      responses: { 204: { description: 'The notifications are marked as read.' } },
    }),
    async (c) => {
      await markNotificationsRead(context, c.var.actor.userId, c.req.valid('json').ids);
      return c.body(null, 204);
    },
  );
}
