import { z } from '@hono/zod-openapi';
import { creditEntryKind } from '../../db/schema/credit';
import { DateSchema, InstantSchema } from '../../fields';

const CreditDueSchema = z
  .object({
    subOrderId: z.uuid(),
    orderId: z.uuid(),
    reference: z.string(),
    sellerName: z.string(),
    outstandingPaise: z.int(),
    dueDate: DateSchema.nullable().openapi({ description: 'Null until the sub-order is invoiced or delivered.' }),
    isOverdue: z.boolean(),
  })
  .openapi('CreditDue');

export const CreditSchema = z
  .object({
    account: z
      .object({
        limitPaise: z.int(),
        usedPaise: z.int(),
        availablePaise: z.int(),
        overduePaise: z.int(),
        creditDays: z.int(),
      })
      .nullable()
      .openapi({ description: 'Null when the company never had credit.' }),
    dues: z.array(CreditDueSchema).openapi({ description: 'Earliest due date first.' }),
  })
  .openapi('Credit');

export const CreditEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(creditEntryKind.enumValues),
    amountPaise: z.int().openapi({ description: 'Always positive. Only a reservation raises the balance.' }),
    balancePaise: z.int(),
    at: InstantSchema,
    orderId: z.uuid().nullable(),
    reference: z.string().nullable(),
    sellerName: z.string().nullable(),
    note: z.string().nullable(),
  })
  .openapi('CreditEntry');

export type Credit = z.infer<typeof CreditSchema>;
export type CreditDue = z.infer<typeof CreditDueSchema>;
export type CreditEntry = z.infer<typeof CreditEntrySchema>;
