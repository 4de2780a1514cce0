import { z } from '@hono/zod-openapi';

export const PincodeLocationSchema = z
  .object({ pincode: z.string(), district: z.string(), stateCode: z.string(), lat: z.number(), lng: z.number() })
  .openapi('PincodeLocation');

export const CoordinatesQuerySchema = z.object({
  lat: z.coerce
    .number<number>()
    .min(-90)
    .max(90)
    .openapi({ type: 'number', param: { required: true } }),
  lng: z.coerce
    .number<number>()
    .min(-180)
    .max(180)
    .openapi({ type: 'number', param: { required: true } }),
});

export type PincodeLocation = z.infer<typeof PincodeLocationSchema>;
