import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { MEMBER_ACCESS, USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getMe } from './get-me';
import { resubmitCompany } from './resubmit-company';
import { CompanyDetailsSchema, MeSchema, UserChangesSchema } from './schemas';
import { updateUser } from './users';

export function registerCompanyRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getMe',
      method: 'get',
      path: '/me',
      ...USER_ACCESS,
      responses: { 200: describeJson(MeSchema, 'The user, its company and its invitations.') },
    }),
    async (c) => c.json(await getMe(context, c.var.actor.userId), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'updateMe',
      method: 'patch',
      path: '/me',
      ...USER_ACCESS,
      request: { body: describeBody(UserChangesSchema) },
      responses: { 200: describeJson(MeSchema, 'The updated user.') },
    }),
    async (c) => {
      await updateUser(context.db, c.var.actor.userId, c.req.valid('json'));
      return c.json(await getMe(context, c.var.actor.userId), 200);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'resubmitCompany',
      method: 'put',
      path: '/me/company',
      ...MEMBER_ACCESS,
      request: { body: describeBody(CompanyDetailsSchema) },
      responses: {
        200: describeJson(MeSchema, 'The rejected seller is pending again.'),
        409: describeError('company_not_rejected'),
      },
    }),
    async (c) => {
      await resubmitCompany(context, c.var.actor, c.req.valid('json'));
      return c.json(await getMe(context, c.var.actor.userId), 200);
    },
  );
}
