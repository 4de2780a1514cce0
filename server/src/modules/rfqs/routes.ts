import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { MEMBER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeDownload } from '../../http/describe';
import { createDownloadResponse } from '../../http/download';
import { AttachmentParamsSchema } from '../files/schemas';
import { registerBuyerRfqRoutes } from './buyer-routes';
import { downloadRfqAttachment } from './download-attachment';
import { registerSellerRfqRoutes } from './seller-routes';

export function registerRfqRoutes(api: Api, context: Context): void {
  registerBuyerRfqRoutes(api, context);
  registerSellerRfqRoutes(api, context);

  api.openapi(
    createRoute({
      operationId: 'downloadRfqAttachment',
      method: 'get',
      path: '/rfqs/{id}/attachments/{fileId}',
      ...MEMBER_ACCESS,
      request: { params: AttachmentParamsSchema },
      responses: { 200: describeDownload('The photo or drawing, for the buyer and the sellers that see the RFQ.') },
    }),
    async (c) => {
      const { id, fileId } = c.req.valid('param');
      return createDownloadResponse(await downloadRfqAttachment(context, c.var.actor, { rfqId: id, fileId }));
    },
  );
}
