import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { CursorQuerySchema, IdParamsSchema } from '../../fields';
import { MEMBER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeDownload, describeError, describeJson } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { AttachmentParamsSchema } from '../files/schemas';
import { createTicket } from './create-ticket';
import { downloadTicketAttachment } from './download-attachment';
import { getTicket } from './get-ticket';
import { listTickets } from './list-tickets';
import { MessageInputSchema, TicketInputSchema, TicketPageSchema, TicketSchema } from './schemas';
import { sendMessage } from './send-message';

const ATTACHMENT_ERRORS = describeError('file_unavailable', 'file_kind_not_allowed');

export function registerSupportRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'listTickets',
      method: 'get',
      path: '/tickets',
      ...MEMBER_ACCESS,
      request: { query: CursorQuerySchema },
      responses: { 200: describeJson(TicketPageSchema, "The user's tickets, newest first.") },
    }),
    async (c) => c.json(await listTickets(context.db, c.var.actor.userId, c.req.valid('query').cursor), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'createTicket',
      method: 'post',
      path: '/tickets',
      ...MEMBER_ACCESS,
      request: { headers: IdempotencyHeadersSchema, body: describeBody(TicketInputSchema) },
      responses: { 201: describeJson(TicketSchema, 'The created ticket.'), 422: ATTACHMENT_ERRORS },
    }),
    async (c) => {
      const { actor } = c.var;
      const input = c.req.valid('json');
      const { id } = await createTicket(context, actor, input, getIdempotentRequest(c.req, actor, input));
      return c.json(await getTicket(context.db, actor.userId, id), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'getTicket',
      method: 'get',
      path: '/tickets/{id}',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(TicketSchema, 'The ticket and its thread, oldest message first.') },
    }),
    async (c) => c.json(await getTicket(context.db, c.var.actor.userId, c.req.valid('param').id), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'sendTicketMessage',
      method: 'post',
      path: '/tickets/{id}/messages',
      ...MEMBER_ACCESS,
      request: { params: IdParamsSchema, headers: IdempotencyHeadersSchema, body: describeBody(MessageInputSchema) },
      responses: {
        201: describeJson(TicketSchema, 'The ticket with the new message. A closed ticket is open again.'),
        409: describeError('message_limit'),
        422: ATTACHMENT_ERRORS,
      },
    }),
    async (c) => {
      const { actor } = c.var;
      const input = { ...c.req.valid('json'), ticketId: c.req.valid('param').id };
      const { id } = await sendMessage(context, actor.userId, input, getIdempotentRequest(c.req, actor, input));
      return c.json(await getTicket(context.db, actor.userId, id), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'downloadTicketAttachment',
      method: 'get',
      path: '/tickets/{id}/attachments/{fileId}',
      ...MEMBER_ACCESS,
      request: { params: AttachmentParamsSchema },
      responses: { 200: describeDownload('The attachment.') },
    }),
    async (c) =>
      createDownloadResponse(await downloadTicketAttachment(context, c.var.actor.userId, c.req.valid('param'))),
  );
}
