import type { Command } from 'commander';
import type { Context } from '../context';
import { runInTransaction, type Transaction } from '../db/database';
import type { AuditDetails } from '../db/schema/audit';
import { insertAuditRecord } from '../modules/audit/audit-records';
import { escapeControlCharacters } from './format';

/** What the commands take from the process. */
export interface CliRuntime {
  /** Called when a command runs, so that `--help` needs no configuration. */
  openContext(): Promise<Context>;
  operatorName: string;
  /** Relative paths in arguments start here. */
  workingDirectory: string;
  stdout: NodeJS.WritableStream;
  stderr: NodeJS.WritableStream;
}

export interface CommandOutput {
  /** Printed with `--json`. */
  data: unknown;
  /** Printed otherwise. */
  text: string;
}

export interface AuditedChange extends CommandOutput {
  subjectId: string;
  details?: AuditDetails;
}

interface Invocation<Input> {
  context: Context;
  /** The command's options and, under their names, its arguments. */
  input: Input;
  /** Runs `change` and writes its audit record in one transaction. */
  commitChange(change: (tx: Transaction) => Promise<AuditedChange>): Promise<CommandOutput>;
}

export function printOutput({ stdout }: CliRuntime, { data, text }: CommandOutput, isJson: boolean): void {
  stdout.write(`${escapeControlCharacters(isJson ? JSON.stringify(data, null, 2) : text)}\n`);
}

/** Sets the action of `command`, and prints what `handle` returns. */
export function setHandler<Input>(
  runtime: CliRuntime,
  command: Command,
  handle: (invocation: Invocation<Input>) => Promise<CommandOutput>,
): void {
  command.action(async () => {
    const context = await runtime.openContext();
    const namedArguments = command.registeredArguments.map((argument, index) => [
      argument.name(),
      command.processedArgs[index],
    ]);
    const input = { ...command.opts(), ...Object.fromEntries(namedArguments) } as Input;

    const commitChange: Invocation<Input>['commitChange'] = (change) =>
      runInTransaction(context.db, async (tx) => {
        const { subjectId, details = {}, ...output } = await change(tx);
        const action = `${command.parent?.name()} ${command.name()}`;
        await insertAuditRecord(tx, {
          at: context.clock.now(),
          operator: runtime.operatorName,
          action,
          subjectId,
          details,
        });
        return output;
      });

    printOutput(runtime, await handle({ context, input, commitChange }), Boolean(command.optsWithGlobals().json));
  });
}
