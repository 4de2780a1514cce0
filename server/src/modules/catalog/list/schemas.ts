import { MAX_LIST_TEXT_LENGTH } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema, PincodeSchema, UnitSchema } from '../../../fields';
import { ProductSummarySchema } from '../schemas';

export const ListInputSchema = z.object({
  text: createTextSchema(MAX_LIST_TEXT_LENGTH).min(1),
  pincode: PincodeSchema.optional(),
});

const ListDoubtSchema = z.enum(['product', 'quantity', 'unit']).openapi('ListDoubt');

export const ListLineSchema = z
  .object({
    text: z.string(),
    description: z.string().openapi({ description: 'The line without its serial number, quantity and price.' }),
    qty: z.int().openapi({ description: '1 when the line has none.' }),
    unit: z.union([UnitSchema, z.null()]).openapi({ description: 'The unit that the line names.' }),
    doubts: z
      .array(ListDoubtSchema)
      .openapi({ description: 'What the buyer has to settle. Empty for a certain line.' }),
    options: z.array(ProductSummarySchema).openapi({ description: 'The best match, then the alternatives.' }),
  })
  .openapi('ListLine');

export type ListInput = z.infer<typeof ListInputSchema>;
export type ListDoubt = z.infer<typeof ListDoubtSchema>;
export type ListLine = z.infer<typeof ListLineSchema>;
