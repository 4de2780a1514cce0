import { userInfo } from 'node:os';
import { closeContext, type Context } from '../context';
import { requireMigratedDatabase } from '../db/require-migrated';
import { runCommand } from './program';

function getOperatorName(): string {
  return process.env.OPERATOR_NAME || process.env.SUDO_USER || userInfo().username;
}

/** Runs the command in `process.argv`, and sets the exit code. */
export async function runOperator(createContext: () => Context, migrationsDirectory: string): Promise<void> {
  let context: Context | undefined;
  // A reader such as `head` may close the pipe before the output ends.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });

  process.exitCode = await runCommand(
    {
      async openContext() {
        context = createContext();
        await requireMigratedDatabase(context.db, migrationsDirectory);
        return context;
      },
      operatorName: getOperatorName(),
      // npm runs a script in the package's directory, and records the directory of the caller in INIT_CWD.
      workingDirectory: process.env.INIT_CWD ?? process.cwd(),
      stdout: process.stdout,
      stderr: process.stderr,
    },
    process.argv.slice(2),
  );
  if (context) await closeContext(context);
}
