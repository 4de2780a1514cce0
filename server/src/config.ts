import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

const PositiveInteger = z.coerce.number().int().positive();

export const SecretSchema = z.string().min(32);

/** Validates `environment`, treating an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, { error: (issue) => (issue.input === undefined ? 'not set' : undefined) });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new ConfigError(`Invalid configuration: ${problems.join(', ')}`);
}

export const DatabaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const ConfigSchema = z
  .object({
    DATABASE_URL: DatabaseUrlSchema,
    DATABASE_POOL_SIZE: PositiveInteger.default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    AUTH_SECRET: SecretSchema,
    STORAGE_DIRECTORY: z.string(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .default([]),
    OTP_RESEND_SECONDS: z.coerce.number().int().min(0).default(30),
    OTP_SENDS_PER_HOUR: PositiveInteger.default(5),
    OTP_FAILURES_PER_DAY: PositiveInteger.default(20),
    OTP_REQUESTS_PER_IP_PER_HOUR: PositiveInteger.default(120),
    GRIEVANCE_OFFICER_NAME: z.string(),
    GRIEVANCE_EMAIL: z.email(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    authSecret: variables.AUTH_SECRET,
    storageDirectory: variables.STORAGE_DIRECTORY,
    trustedProxies: variables.TRUSTED_PROXIES,
    otp: {
      resendSeconds: variables.OTP_RESEND_SECONDS,
      sendsPerHour: variables.OTP_SENDS_PER_HOUR,
      failuresPerDay: variables.OTP_FAILURES_PER_DAY,
      requestsPerIpPerHour: variables.OTP_REQUESTS_PER_IP_PER_HOUR,
    },
    grievanceContact: { name: variables.GRIEVANCE_OFFICER_NAME, email: variables.GRIEVANCE_EMAIL },
  }));

export type Config = z.output<typeof ConfigSchema>;

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(ConfigSchema, environment);
}
