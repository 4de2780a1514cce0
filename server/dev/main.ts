import { formatPhone } from '@dhuri/domain';
import { ConfigError } from '../src/config';
import { closeContext } from '../src/context';
import type { SmsMessage } from '../src/gateways/sms-gateway';
import { shutDownOnSignal } from '../src/server';
import { createDatabaseIfMissing, getDatabaseUrl, migrateDevDatabase } from './databases';
import { createDevContext } from './dev-context';
import { startDevServer } from './dev-server';
import { seedDatabase } from './seed/seed-database';
import { startSimulator } from './simulator/start-simulator';
import { SAMPLE_GSTIN, TEST_LOGINS } from './test-logins';

function printSms({ phone, templateId, variables }: SmsMessage): void {
  console.log(`SMS ${templateId} to ${formatPhone(phone)}: ${Object.values(variables).join(', ')}`);
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:port/dhuri.`,
    );
  }
}

function explainPortInUse(error: NodeJS.ErrnoException & { port?: number }): never {
  throw error.code === 'EADDRINUSE'
    ? new ConfigError(`Port ${error.port} is in use. Stop its process, or set PORT.`)
    : error;
}

async function runDevServer(): Promise<void> {
  const context = createDevContext({
    environment: { ...process.env, DATABASE_URL: getDatabaseUrl() },
    onSms: printSms,
  });
  await prepareDatabase(context.config.databaseUrl);
  console.log('Preparing the database. The first start also loads the demo data, which can take a minute.');
  await migrateDevDatabase(context);
  await seedDatabase(context);

  const server = await startDevServer(context).catch(explainPortInUse);
  const simulator = startSimulator(context);
  shutDownOnSignal(async () => {
    await simulator.stop();
    await server.stop();
    await closeContext(context);
  });

  console.log(`API: http://localhost:${server.port}\nTest logins:`);
  for (const { phone, label } of Object.values(TEST_LOGINS)) console.log(`  ${formatPhone(phone)}  ${label}`);
  console.log(`Any other mobile number signs up as new. It can use the GSTIN ${SAMPLE_GSTIN}.`);
  // Tells the process that forked this one, if any, to start the app.
  process.send?.({ port: server.port });
}

try {
  await runDevServer();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
