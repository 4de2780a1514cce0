import { createRoute } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { USER_ACCESS } from '../../http/access';
import type { Api } from '../../http/api';
import { describeBody, describeError, describeJson } from '../../http/describe';
import { limitByIpAddress } from '../../http/rate-limit';
import { setPushToken } from './push-tokens';
import { requestOtp } from './request-otp';
import {
  OtpRequestSchema,
  OtpSentSchema,
  OtpVerificationSchema,
  PushTokenSchema,
  RefreshTokenSchema,
  TokensSchema,
} from './schemas';
import { refreshSession, signOut } from './sessions';
import { verifyOtp } from './verify-otp';

export function registerAuthRoutes(api: Api, context: Context): void {
  api.use(
    '/auth/otp/*',
    limitByIpAddress(context, { name: 'otp', requestsPerHour: context.config.otp.requestsPerIpPerHour }),
  );

  api.openapi(
    createRoute({
      operationId: 'requestOtp',
      method: 'post',
      path: '/auth/otp/request',
      request: { body: describeBody(OtpRequestSchema) },
      responses: {
        200: describeJson(OtpSentSchema, 'A code was sent by SMS.'),
        429: describeError('otp_resend_too_soon', 'otp_send_limit', 'otp_locked', 'rate_limited'),
        502: describeError('sms_unavailable'),
      },
    }),
    async (c) => c.json(await requestOtp(context, c.req.valid('json').phone), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'verifyOtp',
      method: 'post',
      path: '/auth/otp/verify',
      request: { body: describeBody(OtpVerificationSchema) },
      responses: {
        200: describeJson(TokensSchema, 'A new session. A new number gets a user without a company.'),
        400: describeError('otp_incorrect', 'otp_expired'),
        429: describeError('otp_locked', 'rate_limited'),
      },
    }),
    async (c) => c.json(await verifyOtp(context, c.req.valid('json')), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'refreshSession',
      method: 'post',
      path: '/auth/refresh',
      request: { body: describeBody(RefreshTokenSchema) },
      responses: { 200: describeJson(TokensSchema, 'New tokens.'), 401: describeError('unauthenticated') },
    }),
    async (c) => c.json(await refreshSession(context, c.req.valid('json').refreshToken), 200),
  );

  api.openapi(
    createRoute({
      operationId: 'signOut',
      method: 'post',
      path: '/auth/sign-out',
      request: { body: describeBody(RefreshTokenSchema) },
      responses: { 204: { description: 'The session, its socket and its push token have ended.' } },
    }),
    async (c) => {
      await signOut(context, c.req.valid('json').refreshToken);
      return c.body(null, 204);
    },
  );

  api.openapi(
    createRoute({
      operationId: 'setPushToken',
      method: 'put',
      path: '/me/push-token',
      ...USER_ACCESS,
      request: { body: describeBody(PushTokenSchema) },
      responses: { 204: { description: 'The device receives pushes until this session ends.' } },
    }),
    async (c) => {
      await setPushToken(context, c.var.actor, c.req.valid('json').token);
      return c.body(null, 204);
    },
  );
}
