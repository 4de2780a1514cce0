import { createRoute } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { IdParamsSchema } from '../../fields';
import { PaymentResultSchema } from '../../gateways/payment-gateway';
import { BUYER_ACCESS } from '../../http/access';
import type { Api, ApiEnv } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { getIdempotentRequest, IdempotencyHeadersSchema } from '../../http/idempotency';
import { PaymentAttemptSchema } from './checkout-schemas';
import { reconcileOrder } from './expire-orders';
import { getOrder } from './get-order';
import { OrderSchema } from './order-schemas';
import { recordPaymentResult } from './record-payment-result';
import { requireBuyerOrder } from './require-buyer-order';
import { startPayment } from './start-payment';

const requireGatewaySignature: MiddlewareHandler<ApiEnv> = async (c, next) => {
  if (!c.var.context.payments.isWebhookAuthentic(await c.req.text(), c.req.raw.headers)) {
    throw new AppError(401, 'invalid_signature', 'The webhook signature is missing, invalid or too old');
  }
  await next();
};

export function registerPaymentRoutes(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'startPayment',
      method: 'post',
      path: '/orders/{id}/payments',
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema, headers: IdempotencyHeadersSchema },
      responses: {
        201: describeJson(PaymentAttemptSchema, "A new attempt, with the URL of the gateway's payment page."),
        404: describeError('not_found'),
        409: describeError('order_already_paid', 'order_not_payable'),
        429: describeError('too_many_payment_attempts'),
        502: describeError('payment_gateway_unavailable'),
      },
    }),
    async (c) => {
      const request = getIdempotentRequest(c.req, c.var.actor, null);
      return c.json(await startPayment(context, c.var.actor, c.req.valid('param').id, request), 201);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'refreshPayment',
      method: 'post',
      path: '/orders/{id}/payments/refresh',
      description: "Asks the gateway for the results of the order's attempts, without waiting for the webhook.",
      ...BUYER_ACCESS,
      request: { params: IdParamsSchema },
      responses: { 200: describeJson(OrderSchema, 'The order as it now stands.'), 404: describeError('not_found') },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await reconcileOrder(context, await requireBuyerOrder(context.db, c.var.actor, id));
      return c.json(await getOrder(context, c.var.actor, id), 200);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'receivePaymentWebhook',
      method: 'post',
      path: '/webhooks/payment',
      description: 'Called by the payment gateway, which signs the body.',
      middleware: [requireGatewaySignature] as const,
      request: { body: describeBody(PaymentResultSchema) },
      responses: {
        204: { description: 'The result is recorded, or already was.' },
        401: describeError('invalid_signature'),
        404: describeError('not_found'),
      },
    }),
    async (c) => {
      await recordPaymentResult(context, c.req.valid('json'), 'webhook');
      return c.body(null, 204);
    },
  );
}
