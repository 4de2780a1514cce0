import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { systemClock, type Clock } from '../src/clock';
import { loadConfig, type Environment } from '../src/config';
import { createContext, type Context } from '../src/context';
import type { SmsMessage } from '../src/gateways/sms-gateway';
import { createLogger } from '../src/logger';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock';
import { getDatabaseUrl } from './databases';
import { createFakePaymentGateway, type FakePaymentGateway } from './gateways/fake-payment-gateway';
import { createFakePushGateway, type FakePushGateway } from './gateways/fake-push-gateway';
import { createFakeSmsGateway, type FakeSmsGateway } from './gateways/fake-sms-gateway';

export interface DevContext extends Context {
  clock: AdjustableClock;
  sms: FakeSmsGateway;
  payments: FakePaymentGateway;
  push: FakePushGateway;
}

interface DevContextOptions {
  environment: Environment;
  baseClock?: Clock;
  logger?: Logger;
  onSms?: (message: SmsMessage) => void;
}

export const DEV_ENVIRONMENT: Environment = {
  DATABASE_URL: getDatabaseUrl(),
  AUTH_SECRET: 'development-only-secret-never-use-in-production',
  STORAGE_DIRECTORY: fileURLToPath(new URL('../storage', import.meta.url)),
  LOG_LEVEL: 'warn',
  OTP_REQUESTS_PER_IP_PER_HOUR: '100000',
  GRIEVANCE_OFFICER_NAME: 'Grievance Officer',
  GRIEVANCE_EMAIL: 'grievance@example.com',
};

/** A context with fake gateways and an adjustable clock. `environment` overrides the development defaults. */
export function createDevContext({
  environment,
  baseClock = systemClock,
  logger,
  onSms,
}: DevContextOptions): DevContext {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...environment });
  const clock = createAdjustableClock(baseClock);
  const standIns = {
    clock,
    sms: createFakeSmsGateway(onSms),
    payments: createFakePaymentGateway(clock),
    push: createFakePushGateway(),
  };
  return { ...createContext({ config, logger: logger ?? createLogger(config.logLevel), ...standIns }), ...standIns };
}
