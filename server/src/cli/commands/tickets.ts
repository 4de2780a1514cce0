import { formatTicketReference } from '@dhuri/domain';
import { Argument, Option, type Command } from 'commander';
import { ticketStatus } from '../../db/schema/support';
import { MessageSchema } from '../../fields';
import { closeTicket, replyToTicket } from '../../modules/support/answer-ticket';
import { getTicketByNumber } from '../../modules/support/get-ticket';
import { listAllTickets } from '../../modules/support/list-tickets';
import type { Ticket } from '../../modules/support/schemas';
import { createLimitOption, createReferenceParser, createSchemaParser } from '../arguments';
import { createSaveOption, saveAttachments } from '../attachments';
import { setHandler, type CliRuntime } from '../cli';
import { formatFields, formatOptionalPhone, formatQuotation, formatTable, formatTime, truncateText } from '../format';

function createTicketArgument(): Argument {
  return new Argument('<ticket>', 'such as SR-3001').argParser(createReferenceParser(formatTicketReference));
}

function formatMessage({ from, at, text, attachments }: Ticket['messages'][number]): string {
  const lines = [text, ...attachments.map((attachment) => `[attached: ${attachment.name}]`)].filter(Boolean);
  return `${formatTime(at)}, ${from}:\n${formatQuotation(lines.join('\n'))}`;
}

function registerList(tickets: Command, runtime: CliRuntime): void {
  const command = tickets
    .command('list')
    .description('list tickets, newest first')
    .addOption(new Option('--status <status>', 'only this status').choices(ticketStatus.enumValues).default('open'))
    .addOption(createLimitOption());

  setHandler<{ status: Ticket['status']; limit: number }>(runtime, command, async ({ context, input }) => {
    const rows = await listAllTickets(context.db, input);
    const text = formatTable(
      rows,
      {
        Ticket: (ticket) => ticket.reference,
        Topic: (ticket) => ticket.topic,
        Company: ({ requester }) => requester.legalName && truncateText(requester.legalName),
        Phone: ({ requester }) => formatOptionalPhone(requester.phone),
        Updated: ({ lastMessage }) => formatTime(lastMessage.at),
        By: ({ lastMessage }) => lastMessage.from,
        Message: ({ lastMessage }) => truncateText(lastMessage.text),
      },
      `No ticket is ${input.status}.`,
    );
    return { data: rows, text };
  });
}

function registerShow(tickets: Command, runtime: CliRuntime): void {
  const command = tickets
    .command('show')
    .description("a ticket's thread")
    .addArgument(createTicketArgument())
    .addOption(createSaveOption());

  setHandler<{ ticket: number; saveAttachments?: string }>(runtime, command, async ({ context, input }) => {
    const ticket = await getTicketByNumber(context.db, input.ticket);
    const fileIds = ticket.messages.flatMap((message) => message.attachments.map((attachment) => attachment.id));
    const request = { reference: ticket.reference, fileIds, directory: input.saveAttachments };
    const savedPaths = await saveAttachments(runtime, context, request);

    const summary = formatFields({
      Ticket: `${ticket.reference}, ${ticket.status}`,
      Topic: ticket.topic,
      Order: ticket.order?.reference,
      Product: ticket.product?.name,
      Schedule: ticket.schedule.map(({ qty, date }) => `${qty} on ${date}`).join(', ') || null,
      Saved: savedPaths.join(', ') || null,
    });
    return { data: { ...ticket, savedPaths }, text: [summary, ...ticket.messages.map(formatMessage)].join('\n\n') };
  });
}

function registerReply(tickets: Command, runtime: CliRuntime): void {
  const command = tickets
    .command('reply')
    .description('add a message from support')
    .addArgument(createTicketArgument())
    .argument('<text>', 'in quotes', createSchemaParser(MessageSchema));

  setHandler<{ ticket: number; text: string }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      await replyToTicket(context, tx, { ticketNumber: input.ticket, text: input.text });
      const ticket = await getTicketByNumber(tx, input.ticket);
      return {
        subjectId: ticket.id,
        details: { ticket: ticket.reference },
        data: ticket,
        text: `Replied to ${ticket.reference}.`,
      };
    }),
  );
}

function registerClose(tickets: Command, runtime: CliRuntime): void {
  const command = tickets.command('close').description('close a ticket').addArgument(createTicketArgument());

  setHandler<{ ticket: number }>(runtime, command, ({ context, input, commitChange }) =>
    commitChange(async (tx) => {
      await closeTicket(context, tx, { ticketNumber: input.ticket });
      const ticket = await getTicketByNumber(tx, input.ticket);
      return {
        subjectId: ticket.id,
        details: { ticket: ticket.reference },
        data: ticket,
        text: `Closed ${ticket.reference}.`,
      };
    }),
  );
}

export function registerTicketCommands(program: Command, runtime: CliRuntime): void {
  const tickets = program.command('tickets').description('answer support tickets');
  registerList(tickets, runtime);
  registerShow(tickets, runtime);
  registerReply(tickets, runtime);
  registerClose(tickets, runtime);
}
