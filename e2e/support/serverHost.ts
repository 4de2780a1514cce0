import { fork } from 'node:child_process';
import { join } from 'node:path';

export const SERVER_DIRECTORY = join(__dirname, '../../server');

/**
 * Starts the process that hosts real servers for end-to-end tests. A template is a migrated, seeded database
 * with its storage directory; each server runs on its own copy. Send one command at a time.
 */
export async function startServerHost() {
  const child = fork('test/support/e2e-host.ts', { cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx'] });

  function receiveResult() {
    return new Promise((resolve, reject) => {
      const rejectOnExit = (exitCode) => reject(new Error(`The server host exited with code ${exitCode}`));
      child.once('exit', rejectOnExit).once('message', ({ result }) => {
        child.off('exit', rejectOnExit);
        resolve(result);
      });
    });
  }

  function runCommand(command, argument?) {
    child.send({ command, argument });
    return receiveResult();
  }

  await receiveResult();
  return {
    createTemplate: () => runCommand('createTemplate'),
    removeTemplate: (template) => runCommand('removeTemplate', template),
    /** Resolves to `{ url, environment }`. */
    startServer: (template) => runCommand('startServer', template),
    stopServer: () => runCommand('stopServer'),
    servePreview: (directory) => runCommand('servePreview', directory),
    close: () => child.disconnect(),
  };
}
