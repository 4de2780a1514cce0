import type { Command } from 'commander';
import { IdSchema } from '../../fields';
import { listAuditRecords } from '../../modules/audit/audit-records';
import { createLimitOption, createSchemaParser } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { formatTable, formatTime } from '../format';

export function registerAuditCommands(program: Command, runtime: CliRuntime): void {
  const command = program
    .command('audit')
    .description('the record of what operators changed')
    .command('list')
    .description('list changes, newest first')
    .option(
      '--subject <id>',
      'only those of one company, sub-order, claim, refund, ticket or product',
      createSchemaParser(IdSchema),
    )
    .addOption(createLimitOption());

  setHandler<{ subject?: string; limit: number }>(runtime, command, async ({ context, input }) => {
    const records = await listAuditRecords(context.db, { subjectId: input.subject, limit: input.limit });
    const text = formatTable(
      records,
      {
        Time: (record) => formatTime(record.at),
        Operator: (record) => record.operator,
        Action: (record) => record.action,
        Subject: (record) => record.subjectId,
        Details: (record) => JSON.stringify(record.details),
      },
      'No change is recorded.',
    );
    return { data: records, text };
  });
}
