import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { MEMBER_ACCESS, USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { TokensSchema } from '../auth/schemas';
import { issueTokens } from '../auth/sessions';
import { createCompany } from './create-company';
import { getMe } from './get-me';
import { resubmitCompany } from './resubmit-company';
import { CompanyDetailsSchema, CompanyInputSchema, MeSchema, UserChangesSchema } from './schemas';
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
      operationId: 'createCompany',
      method: 'post',
      path: '/companies',
      ...USER_ACCESS,
      request: { body: describeBody(CompanyInputSchema) },
      responses: {
        201: describeJson(TokensSchema, 'Tokens that carry the new role and company.'),
        409: describeError('company_exists'),
      },
    }),
    async (c) => {
      const { userId, sessionId } = c.var.actor;
      await createCompany(context, userId, c.req.valid('json'));
      return c.json(await runInTransaction(context.db, (tx) => issueTokens(context, tx, sessionId)), 201);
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
