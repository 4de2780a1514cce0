import { Command, CommanderError } from 'commander';
import { describeFailure } from '../describe-failure';
import { AppError } from '../errors';
import { InvalidRowsError } from '../modules/catalog/import/problems';
import { printOutput, type CliRuntime } from './cli';
import { registerAuditCommands } from './commands/audit';
import { registerCatalogCommands } from './commands/catalog';
import { registerClaimCommands } from './commands/claims';
import { registerCompanyCommands } from './commands/companies';
import { registerCreditCommands } from './commands/credit';
import { registerDeletionCommands } from './commands/deletions';
import { registerOrderCommands } from './commands/orders';
import { registerRefundCommands } from './commands/refunds';
import { registerSellerCommands } from './commands/sellers';
import { registerSubOrderCommands } from './commands/sub-orders';
import { registerTicketCommands } from './commands/tickets';
import { escapeControlCharacters } from './format';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

function createProgram(runtime: CliRuntime): Command {
  const program = new Command('operator')
    .description('The back office of Dhuri. Amounts are in rupees, and times in IST.')
    .option('--json', 'print the result as JSON, with amounts in paise')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => runtime.stdout.write(text),
      writeErr: (text) => runtime.stderr.write(text),
    })
    .showHelpAfterError('Add --help for usage.')
    .exitOverride();

  registerSellerCommands(program, runtime);
  registerCatalogCommands(program, runtime);
  registerCompanyCommands(program, runtime);
  registerCreditCommands(program, runtime);
  registerOrderCommands(program, runtime);
  registerSubOrderCommands(program, runtime);
  registerClaimCommands(program, runtime);
  registerRefundCommands(program, runtime);
  registerTicketCommands(program, runtime);
  registerDeletionCommands(program, runtime);
  registerAuditCommands(program, runtime);
  return program;
}

function printFailure(runtime: CliRuntime, error: unknown, isJson: boolean): void {
  const message = describeFailure(error);
  if (isJson) {
    const { code, details } = error instanceof AppError ? error : { code: 'internal_error', details: {} };
    printOutput(runtime, { data: { error: { code, message, details } }, text: '' }, true);
    return;
  }

  const problems = error instanceof InvalidRowsError ? error.problems : [];
  const lines = problems.map(
    ({ rowNumber, column, cause }) => `Row ${rowNumber}${column ? `, ${column}` : ''}: ${cause}\n`,
  );
  runtime.stderr.write(escapeControlCharacters(`${lines.join('')}error: ${message}\n`));
}

/** Runs one command and resolves to its exit code. */
export async function runCommand(runtime: CliRuntime, commandArguments: string[]): Promise<number> {
  const program = createProgram(runtime);
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;
    printFailure(runtime, error, Boolean(program.opts().json));
    return FAILURE_EXIT_CODE;
  }
}
