import type { Command } from 'commander';
import { listDeletionRequests } from '../../modules/privacy/list-deletion-requests';
import { createLimitOption } from '../arguments';
import { setHandler, type CliRuntime } from '../cli';
import { formatTable, formatTime } from '../format';

export function registerDeletionCommands(program: Command, runtime: CliRuntime): void {
  const command = program
    .command('deletion-requests')
    .description("users' requests to delete their data, which a job carries out")
    .command('list')
    .description('list requests, newest first')
    .addOption(createLimitOption());

  setHandler<{ limit: number }>(runtime, command, async ({ context, input }) => {
    const requests = await listDeletionRequests(context.db, input.limit);
    const text = formatTable(
      requests,
      {
        Requested: (request) => formatTime(request.requestedAt),
        Status: (request) => request.status,
        'Open orders': (request) => request.openOrderCount,
        'User id': (request) => request.userId,
      },
      'No deletion was requested.',
    );
    return { data: requests, text };
  });
}
