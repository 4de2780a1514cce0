import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { IdParamsSchema } from '../../fields';
import { BUYER_ACCESS, MEMBER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeDownload, describeError, describeJson } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { AttachmentParamsSchema } from '../files/schemas';
import { downloadClaimPhoto, getClaim } from './get-claim';
import { openClaim } from './open-claim';
import { ClaimInputSchema, ClaimSchema } from './schemas';

export function registerClaimRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'openClaim',
      method: 'post',
      path: '/sub-orders/{id}/claims',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema, headers: IdempotencyHeadersSchema, body: describeBody(ClaimInputSchema) },
      responses: {
        201: describeJson(ClaimSchema, 'The open claim.'),
        409: describeError(
          'claim_too_early',
          'claim_period_over',
          'claim_already_open',
          'claim_not_applicable',
          'claim_reason_not_allowed',
          'order_not_confirmed',
        ),
        422: describeError('file_unavailable', 'file_kind_not_allowed'),
      },
    }),
    async (c) => {
      const input = { subOrderId: c.req.valid('param').id, ...c.req.valid('json') };
      return c.json(await openClaim(context, c.var.actor, input, getIdempotentRequest(c.req, c.var.actor, input)), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'getClaim',
      method: 'get',
      path: '/claims/{id}',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(ClaimSchema, 'The claim, for its buyer or seller.') },
    }),
    async (c) => c.json(await getClaim(context.db, c.var.actor, c.req.valid('param').id), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'downloadClaimPhoto',
      method: 'get',
      path: '/claims/{id}/photos/{fileId}',
      ...MEMBER_ACCESS,
      request: { params: AttachmentParamsSchema },
      responses: { 200: describeDownload("A photo of the claim, for the claim's buyer or seller.") },
    }),
    async (c) => {
      const { id, fileId } = c.req.valid('param');
      return createDownloadResponse(await downloadClaimPhoto(context, c.var.actor, { claimId: id, fileId }));
    },
  );
}
