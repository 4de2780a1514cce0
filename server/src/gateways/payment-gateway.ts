import { z } from 'zod';

export const PaymentResultSchema = z.object({
  paymentId: z.uuid(),
  status: z.enum(['pending', 'captured', 'failed', 'cancelled']),
  amountPaise: z.int().min(0),
  /** The gateway's reference for a captured payment. */
  paymentRef: z
    .string()
    .regex(/^[\x20-\x7E]{1,100}$/)
    .nullable(),
});

export type PaymentResult = z.infer<typeof PaymentResultSchema>;

interface PaymentRequest {
  /** Identifies one attempt, and is the idempotency key. */
  paymentId: string;
  orderReference: string;
  amountPaise: number;
  expiresAt: Date;
}

export interface RefundRequest {
  /** The idempotency key: the gateway pays each `refundId` once. */
  refundId: string;
  paymentId: string;
  amountPaise: number;
}

export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<{ paymentUrl: string }>;
  /** Resolves to null when the gateway has no such payment. */
  getPayment(paymentId: string): Promise<PaymentResult | null>;
  refund(request: RefundRequest): Promise<void>;
  /** Checks that a webhook request came from the gateway. */
  isWebhookAuthentic(body: string, headers: Headers): boolean;
}
