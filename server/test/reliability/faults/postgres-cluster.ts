import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const readOutput = (command, commandArguments) => execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close.bind(server))();
  return port;
}

/** A cluster of its own on loopback, with PostgreSQL's default durability. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'dhuri-cluster-'));
  const port = await findFreePort();

  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid() === 0
      ? { uid: Number(readOutput('id', ['-u', 'postgres'])), gid: Number(readOutput('id', ['-g', 'postgres'])) }
      : {};
  if (owner.uid) await chown(directory, owner.uid, owner.gid);

  const binaryDirectory = readOutput('pg_config', ['--bindir']);
  const runTool = (name, ...toolArguments) =>
    promisify(execFile)(join(binaryDirectory, name), ['--pgdata', join(directory, 'data'), ...toolArguments], {
      cwd: directory,
      ...owner,
    });
  const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=${directory}`;
  const startOptions = ['--wait', '--log', join(directory, 'log'), '--options', settings];

  await runTool('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-locale');
  await runTool('pg_ctl', 'start', ...startOptions);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, as a crash does, and recovers from the write-ahead log. */
    crashAndRestart: () => runTool('pg_ctl', 'restart', '--mode', 'immediate', ...startOptions),
    async remove() {
      await runTool('pg_ctl', 'stop', '--mode', 'immediate');
      await rm(directory, { recursive: true });
    },
  };
}
