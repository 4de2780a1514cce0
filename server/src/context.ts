import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import { connectDatabase, type Database } from './db/database';
import { createDirectoryStorage, type FileStorage } from './gateways/file-storage';
import type { PaymentGateway } from './gateways/payment-gateway';
import type { PushGateway } from './gateways/push-gateway';
import type { SmsGateway } from './gateways/sms-gateway';

export interface Gateways {
  sms: SmsGateway;
  payments: PaymentGateway;
  push: PushGateway;
}

/** Everything that a use case depends on. An entry point builds one and passes it down. */
export interface Context extends Gateways {
  config: Config;
  clock: Clock;
  logger: Logger;
  db: Database;
  storage: FileStorage;
}

export function createContext(parts: Omit<Context, 'db' | 'storage'>): Context {
  const { config, logger } = parts;
  return {
    ...parts,
    db: connectDatabase({ url: config.databaseUrl, poolSize: config.databasePoolSize, logger }),
    storage: createDirectoryStorage(config.storageDirectory),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.db.$client.end();
}
