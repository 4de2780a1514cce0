import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import manifest from '../package.json';
import { buildServer, SERVER_DIRECTORY } from '../scripts/build-server';
import type { Environment } from '../src/config';
import { startMockGatewayServer, type MockGatewayServer } from './gateways/mock-gateway-server';

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** The production build in a temporary directory, beside mock gateways. */
export interface Deployment {
  directory: string;
  environment: Environment;
  gateways: MockGatewayServer;
  migrate(): Promise<void>;
  /** Runs an operator command with `--json`. Rejects when its exit code is not 0. */
  runOperator<Result>(...commandArguments: string[]): Promise<Result>;
  /** Rejects with the server's standard error when it exits before it listens. */
  startServer(overrides?: Environment): Promise<ServerProcess>;
  remove(): Promise<void>;
}

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Links only the production packages, so that an import of a development package fails as it would when deployed. */
async function installBuild(directory: string): Promise<void> {
  await buildServer(join(directory, 'dist'));
  for (const name of ['package.json', 'migrations'])
    await cp(join(SERVER_DIRECTORY, name), join(directory, name), { recursive: true });

  for (const name of Object.keys(manifest.dependencies)) {
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), linkPath, 'junction');
  }
}

async function spawnServer(directory: string, environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/main.js'], { cwd: directory, env: environment });
  const exit = once(child, 'close').then(([code]) => code as number | null);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const port = await new Promise<number>((resolve, reject) => {
    void exit.then((code) => reject(new Error(`The server exited with code ${code}: ${errorOutput}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line).port);
      else if (line.startsWith('{"level":50')) console.error(line);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    process: child,
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

export async function createDeployment(settings: Environment & { DATABASE_URL: string }): Promise<Deployment> {
  const directory = await mkdtemp(join(tmpdir(), 'dhuri-deployment-'));
  await installBuild(directory);
  const gateways = await startMockGatewayServer();
  const environment: Environment = {
    ...gateways.environment,
    HOST: '127.0.0.1',
    PORT: '0',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: join(directory, 'storage'),
    GRIEVANCE_OFFICER_NAME: 'Grievance Officer',
    GRIEVANCE_EMAIL: 'grievance@example.com',
    OPERATOR_NAME: 'automation',
    ...settings,
  };

  async function runScript(...nodeArguments: string[]): Promise<string> {
    const options = { cwd: directory, env: environment, maxBuffer: MAX_OUTPUT_BYTES };
    const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, options).catch((error) => {
      throw new Error(`${error.message}${error.stdout.slice(0, 2000)}`);
    });
    return stdout;
  }

  return {
    directory,
    environment,
    gateways,
    async migrate() {
      await runScript('dist/migrate.js');
    },
    async runOperator(...commandArguments) {
      return JSON.parse(await runScript('dist/operator.js', '--json', ...commandArguments));
    },
    startServer: (overrides) => spawnServer(directory, { ...environment, ...overrides }),
    async remove() {
      await gateways.stop();
      await rm(directory, { recursive: true });
    },
  };
}
