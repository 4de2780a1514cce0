import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { Gateways } from '../context';
import type { GatewayConfig, GatewayEndpoint } from './gateway-config';
import { PaymentResultSchema, type PaymentGateway } from './payment-gateway';
import type { PushGateway } from './push-gateway';
import { hasValidSignature } from './signature';
import { createSignedPost } from './signed-client';
import type { SmsGateway } from './sms-gateway';

/** The gateway's page redirects here when the payer is done, which closes the app's payment sheet. */
const PAYMENT_RETURN_URL = 'dhuri://payment-return';

const CreatedPaymentSchema = z.object({ paymentUrl: z.url({ protocol: /^https?$/ }) });
/** "No such payment" is explicit, because a 404 from a wrong URL would let a paid order expire. */
const PaymentStatusSchema = z.object({ payment: PaymentResultSchema.nullable() });

function createSmsGateway(endpoint: GatewayEndpoint, clock: Clock): SmsGateway {
  const post = createSignedPost(endpoint, clock);
  return {
    async send(message) {
      await post('/messages', message, randomUUID());
    },
  };
}

function createPaymentGateway(endpoint: GatewayEndpoint, clock: Clock): PaymentGateway {
  const post = createSignedPost(endpoint, clock);
  return {
    async createPayment(request) {
      const payload = { ...request, currency: 'INR', returnUrl: PAYMENT_RETURN_URL };
      return CreatedPaymentSchema.parse(JSON.parse(await post('/payments', payload, request.paymentId)));
    },

    async getPayment(paymentId) {
      const response = await post('/payments/status', { paymentId }, randomUUID());
      const { payment } = PaymentStatusSchema.parse(JSON.parse(response));
      if (payment && payment.paymentId !== paymentId)
        throw new Error(`Asked for payment ${paymentId}, received ${payment.paymentId}`);
      return payment;
    },

    async refund(request) {
      await post('/refunds', request, request.refundId);
    },

    isWebhookAuthentic(body, headers) {
      return hasValidSignature({ secret: endpoint.secret, body, now: clock.now() }, headers);
    },
  };
}

function createPushGateway(endpoint: GatewayEndpoint, clock: Clock): PushGateway {
  const post = createSignedPost(endpoint, clock);
  return {
    async register(token) {
      await post('/devices', { token }, randomUUID());
    },
    async send(userId, payload) {
      await post('/notifications', { userId, ...payload }, payload.notificationId);
    },
  };
}

/** The production gateways. docs/gateways.md describes their HTTP contract. */
export function createHttpGateways(config: GatewayConfig, clock: Clock): Gateways {
  return {
    sms: createSmsGateway(config.sms, clock),
    payments: createPaymentGateway(config.payments, clock),
    push: createPushGateway(config.push, clock),
  };
}
