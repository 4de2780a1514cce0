import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { MEMBER_ACCESS, USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { TokensSchema } from '../auth/schemas';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { cancelInvitation } from './cancel-invitation';
import { getTeam } from './get-team';
import { inviteColleague } from './invite-colleague';
import { removeMember } from './remove-member';
import { AcceptanceSchema, InvitationInputSchema, TeamSchema } from './schemas';

export function registerTeamRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getTeam',
      method: 'get',
      path: '/team',
      ...MEMBER_ACCESS,
      responses: { 200: describeJson(TeamSchema, "The company's members and unanswered invitations.") },
    }),
    async (c) => c.json(await getTeam(context, c.var.actor), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'inviteColleague',
      method: 'post',
      path: '/team/invitations',
      ...MEMBER_ACCESS,
      request: { headers: IdempotencyHeadersSchema, body: describeBody(InvitationInputSchema) },
      responses: {
        201: describeJson(z.object({ id: z.uuid() }), 'The invitation is stored and its SMS is queued.'),
        403: describeError('forbidden', 'not_team_manager'),
        409: describeError('already_member'),
        429: describeError('invitation_limit'),
      },
    }),
    async (c) => {
      const input = c.req.valid('json');
      const request = getIdempotentRequest(c.req, c.var.actor, input);
      return c.json(await inviteColleague(context, c.var.actor, input.phone, request), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'cancelInvitation',
      method: 'delete',
      path: '/team/invitations/{id}',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema },
      responses: {
        204: { description: 'The invitation is deleted.' },
        403: describeError('forbidden', 'not_team_manager'),
      },
    }),
    async (c) => {
      await cancelInvitation(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'removeMember',
      method: 'delete',
      path: '/team/members/{id}',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema },
      responses: {
        204: { description: 'The member is signed out and no longer belongs to the company.' },
        403: describeError('forbidden', 'not_team_manager'),
        409: describeError('cannot_remove_self'),
      },
    }),
    async (c) => {
      await removeMember(context, c.var.actor, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'acceptInvitation',
      method: 'post',
      path: '/invitations/{id}/accept',
      ...USER_ACCESS,
      request: { params: IdParamsSchema, body: describeBody(AcceptanceSchema) },
      responses: {
        200: describeJson(TokensSchema, 'Tokens that carry the new role and company.'),
        409: describeError('company_exists'),
      },
    }),
    async (c) => {
      const input = { invitationId: c.req.valid('param').id, ...c.req.valid('json') };
      return c.json(await acceptInvitation(context, c.var.actor, input), 200);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'declineInvitation',
      method: 'post',
      path: '/invitations/{id}/decline',
      ...USER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 204: { description: 'The invitation is deleted.' } },
    }),
    async (c) => {
      await declineInvitation(context, c.var.actor.userId, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );
}
