import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { MEMBER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { UPLOAD_PATH } from '../../http/body-limit';
import { describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { StoredFileSchema, UploadFormSchema } from './schemas';
import { storeFile } from './store-file';

export function registerFileRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'uploadFile',
      method: 'post',
      path: UPLOAD_PATH,
      ...MEMBER_ACCESS,
      request: {
        headers: IdempotencyHeadersSchema,
        body: { required: true, content: { 'multipart/form-data': { schema: UploadFormSchema } } },
      },
      responses: {
        201: describeJson(
          StoredFileSchema,
          'The stored file. An invoice, claim, RFQ or message then refers to its id.',
        ),
        413: describeError('file_too_large', 'image_too_large'),
        415: describeError('unsupported_file_type', 'image_unreadable'),
      },
    }),
    async (c) => {
      const { file } = c.req.valid('form');
      const content = Buffer.from(await file.arrayBuffer());
      const upload = { uploadedBy: c.var.actor.userId, name: file.name, content };
      return c.json(await storeFile(context, upload, getIdempotentRequest(c.req, c.var.actor, content)), 201);
    },
  );
}
