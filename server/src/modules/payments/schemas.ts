import { z } from '@hono/zod-openapi';
import { refundReason, refunds, refundStatus } from '../../db/schema/payments';
import { InstantSchema } from '../../fields';

export const REFUND_COLUMNS = {
  id: refunds.id,
  amountPaise: refunds.amountPaise,
  reason: refunds.reason,
  status: refunds.status,
  createdAt: refunds.createdAt,
  paidAt: refunds.paidAt,
};

export const RefundSchema = z
  .object({
    id: z.uuid(),
    amountPaise: z.int(),
    reason: z.enum(refundReason.enumValues),
    status: z.enum(refundStatus.enumValues).openapi({ description: 'The operator pays `failed` and `owed` refunds.' }),
    createdAt: InstantSchema,
    paidAt: InstantSchema.nullable(),
  })
  .openapi('Refund');
