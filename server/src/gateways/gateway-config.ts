import { z } from 'zod';
import { parseEnvironment, SecretSchema, type Environment } from '../config';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const DEFAULT_TIMEOUT_MS = 8000;

/** Requests carry sign-in codes and responses confirm payments, so neither may cross a network unencrypted. */
const GatewayUrlSchema = z.url({ protocol: /^https?$/, abort: true }).refine((url) => {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}, 'must use https, except on loopback');

const GatewayConfigSchema = z
  .object({
    SMS_GATEWAY_URL: GatewayUrlSchema,
    SMS_GATEWAY_SECRET: SecretSchema,
    PAYMENT_GATEWAY_URL: GatewayUrlSchema,
    PAYMENT_GATEWAY_SECRET: SecretSchema,
    PUSH_GATEWAY_URL: GatewayUrlSchema,
    PUSH_GATEWAY_SECRET: SecretSchema,
    GATEWAY_TIMEOUT_MS: z.coerce.number().int().positive().max(30_000).default(DEFAULT_TIMEOUT_MS),
  })
  .transform(({ GATEWAY_TIMEOUT_MS: timeoutMs, ...variables }) => ({
    sms: { url: variables.SMS_GATEWAY_URL, secret: variables.SMS_GATEWAY_SECRET, timeoutMs },
    payments: { url: variables.PAYMENT_GATEWAY_URL, secret: variables.PAYMENT_GATEWAY_SECRET, timeoutMs },
    push: { url: variables.PUSH_GATEWAY_URL, secret: variables.PUSH_GATEWAY_SECRET, timeoutMs },
  }));

export type GatewayConfig = z.output<typeof GatewayConfigSchema>;
export type GatewayEndpoint = GatewayConfig['sms'];

export function loadGatewayConfig(environment: Environment): GatewayConfig {
  return parseEnvironment(GatewayConfigSchema, environment);
}
