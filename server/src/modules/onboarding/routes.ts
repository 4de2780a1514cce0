import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { TokensSchema } from '../auth/schemas';
import { CompanyInputSchema } from '../companies/schemas';
import { setUpCompany } from './set-up-company';

export function registerOnboardingRoutes(api: Api, context: Context): void {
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
    async (c) => c.json(await setUpCompany(context, c.var.actor, c.req.valid('json')), 201),
  );
}
