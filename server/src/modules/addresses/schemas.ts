import { z } from '@hono/zod-openapi';
import { LineTextSchema, NameSchema, PhoneSchema, PincodeSchema, StateCodeSchema } from '../../fields';

export const PostalAddressSchema = z
  .object({ line1: z.string(), city: z.string(), pincode: z.string(), stateCode: z.string() })
  .openapi('PostalAddress');

export const PostalAddressInputSchema = z.object({
  line1: LineTextSchema,
  city: NameSchema,
  pincode: PincodeSchema,
  stateCode: StateCodeSchema.optional().openapi({ description: "Defaults to the pin code's state." }),
});

export const AddressInputSchema = PostalAddressInputSchema.extend({
  label: NameSchema,
  contactName: NameSchema.nullish(),
  contactPhone: PhoneSchema.nullish(),
  makeDefault: z.boolean().optional().openapi({ description: 'Moves the address to the start of the list.' }),
}).openapi('AddressInput');

export const AddressSchema = z
  .object({
    id: z.uuid(),
    label: z.string(),
    ...PostalAddressSchema.shape,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
  })
  .openapi('Address');

export type AddressInput = z.infer<typeof AddressInputSchema>;
export type Address = z.infer<typeof AddressSchema>;
