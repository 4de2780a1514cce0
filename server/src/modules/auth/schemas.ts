import { removeSeparators } from '@dhuri/domain';
import { z } from '@hono/zod-openapi';
import { createTextSchema, PhoneSchema } from '../../fields';

export const OtpRequestSchema = z.object({ phone: PhoneSchema });

export const OtpSentSchema = z.object({ expiresInSeconds: z.int(), resendAfterSeconds: z.int() }).openapi('OtpSent');

export const OtpVerificationSchema = z.object({
  phone: PhoneSchema,
  code: z
    .string()
    .max(20)
    .overwrite(removeSeparators)
    .regex(/^\d{6}$/, 'must be 6 digits'),
});

export const RefreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const TokensSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresIn: z.int().openapi({ description: 'Seconds.' }),
  })
  .openapi('Tokens');

export const PushTokenSchema = z.object({ token: createTextSchema(500).min(1) });

export type OtpSent = z.infer<typeof OtpSentSchema>;
export type OtpVerification = z.infer<typeof OtpVerificationSchema>;
export type Tokens = z.infer<typeof TokensSchema>;
