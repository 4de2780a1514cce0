import { randomBytes } from 'node:crypto';
import type { Clock } from '../../src/clock';
import { requireFound } from '../../src/errors';
import type { PaymentGateway, PaymentResult, RefundRequest } from '../../src/gateways/payment-gateway';
import { createSignatureHeaders, hasValidSignature } from '../../src/gateways/signature';

const STATUS_BY_OUTCOME = { success: 'captured', failure: 'failed', cancel: 'cancelled' } as const;

type PaymentOutcome = keyof typeof STATUS_BY_OUTCOME;

export interface FakePaymentGateway extends PaymentGateway {
  payments: Map<string, PaymentResult>;
  /** By `refundId`. */
  refunds: Map<string, RefundRequest>;
  /** Records what the payer did, without telling the server. */
  settlePayment(paymentId: string, outcome: PaymentOutcome): PaymentResult;
  /** Posts `result` to the signed webhook of the server at `serverUrl`, as a real gateway does. */
  sendWebhook(serverUrl: string, result: PaymentResult): Promise<Response>;
}

export function createFakePaymentGateway(clock: Clock): FakePaymentGateway {
  const secret = randomBytes(32).toString('hex');
  const payments = new Map<string, PaymentResult>();
  const refunds = new Map<string, RefundRequest>();

  return {
    payments,
    refunds,

    async createPayment({ paymentId, amountPaise }) {
      if (!payments.has(paymentId))
        payments.set(paymentId, { paymentId, amountPaise, status: 'pending', paymentRef: null });
      // A path, because the phone and the browser reach the dev server at different addresses.
      return { paymentUrl: `/dev/payments/${paymentId}` };
    },

    async getPayment(paymentId) {
      return payments.get(paymentId) ?? null;
    },

    async refund(request) {
      refunds.set(request.refundId, request);
    },

    isWebhookAuthentic(body, headers) {
      return hasValidSignature({ secret, body, now: clock.now() }, headers);
    },

    settlePayment(paymentId, outcome) {
      const payment = requireFound(payments.get(paymentId), 'Payment');
      if (payment.status === 'captured') return payment;

      const paymentRef = outcome === 'success' ? `TEST-${paymentId.slice(0, 8).toUpperCase()}` : null;
      const result = { ...payment, status: STATUS_BY_OUTCOME[outcome], paymentRef };
      payments.set(paymentId, result);
      return result;
    },

    sendWebhook(serverUrl, result) {
      const body = JSON.stringify(result);
      const headers = {
        'content-type': 'application/json',
        ...createSignatureHeaders({ secret, body, now: clock.now() }),
      };
      return fetch(`${serverUrl}/webhooks/payment`, { method: 'POST', headers, body });
    },
  };
}
