import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeJson } from '../../http/describe';
import { requestDeletion } from './request-deletion';

const GrievanceContactSchema = z.object({ name: z.string(), email: z.string() }).openapi('GrievanceContact');

export function registerPrivacyRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getGrievanceContact',
      method: 'get',
      path: '/grievance-contact',
      responses: { 200: describeJson(GrievanceContactSchema, 'The officer who receives complaints.') },
    }),
    (c) => c.json(context.config.grievanceContact, 200),
  );

  api.openapi(
    createRoute({
      operationId: 'requestDeletion',
      method: 'post',
      path: '/me/deletion-request',
      ...USER_ACCESS,
      responses: { 204: { description: "The user's sessions are revoked and the erasure is queued." } },
    }),
    async (c) => {
      await requestDeletion(context, c.var.actor.userId);
      return c.body(null, 204);
    },
  );
}
