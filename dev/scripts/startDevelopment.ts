import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill('SIGTERM');
}

/** When either process ends, the other is stopped. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

/** Expo keeps the terminal, for its QR code and its keyboard shortcuts. */
function startExpo(apiPort: number): void {
  const env = { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) };
  superviseChild(
    fork(require.resolve('expo/bin/cli'), ['start', 'dev', ...process.argv.slice(2)], {
      cwd: ROOT_DIRECTORY,
      env,
      execArgv: [],
    }),
  );
}

if (!existsSync(join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

superviseChild(
  fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  }),
).once('message', ({ port }: { port: number }) => startExpo(port));
