import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runCommand } from '../../src/cli/program';

/** Runs operator commands in this process. Relative paths start at `workingDirectory`. */
export function createOperator(context, workingDirectory = process.cwd()) {
  async function run(...commandArguments) {
    const stdout = new PassThrough();
    const stderr = new PassThrough();
    const runtime = { openContext: async () => context, operatorName: 'tester', workingDirectory, stdout, stderr };
    const exitCode = await runCommand(runtime, commandArguments);
    return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
  }

  /** Resolves to the result, or to `{ error }`. */
  async function runJson(...commandArguments) {
    return JSON.parse((await run('--json', ...commandArguments)).stdout);
  }

  return { run, runJson };
}
