import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { Context } from '../src/context';
import { migrateDatabase } from '../src/db/migrate';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/dhuri';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const UNDEFINED_DATABASE_SQLSTATE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  const statement = `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates a uniquely named database on the server that DATABASE_URL names, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `dhuri_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function migrateDevDatabase({ db, logger }: Context): Promise<void> {
  await migrateDatabase(db, { migrationsDirectory: MIGRATIONS_DIRECTORY, logger });
}
