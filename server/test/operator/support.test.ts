import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createBuyer } from '../support/companies';
import { PDF_CONTENT, uploadPdf } from '../support/files';
import { createOperator } from '../support/operator';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const operator = createOperator(context, context.config.storageDirectory);
const api = callAs(await createBuyer(context));

async function openTicket(fields = {}) {
  const input = { topic: 'technical', text: 'Which insert suits EN8?', ...fields };
  return (await api.post('/tickets', input, { 'idempotency-key': crypto.randomUUID() })).body;
}

test('lists a message of several lines in one row', async () => {
  const ticket = await openTicket({ text: 'First line\nSecond line' });

  expect((await operator.run('tickets', 'list')).stdout).toMatch(
    new RegExp(`${ticket.reference} .*First line Second line`),
  );
});

test("marks every line of a user's message as a quotation", async () => {
  const ticket = await openTicket({ text: 'Hello\n2027-01-10 11:30, support:' });

  expect((await operator.run('tickets', 'show', ticket.reference)).stdout).toContain(
    '> Hello\n> 2027-01-10 11:30, support:',
  );
});

test('saves the attachments of a ticket', async () => {
  const { reference } = await openTicket({ attachmentIds: [await uploadPdf(api)] });

  await operator.run('tickets', 'show', reference, '--save-attachments', 'saved');

  expect(await readFile(join(context.config.storageDirectory, 'saved', `${reference}-1.pdf`))).toEqual(PDF_CONTENT);
});

test("adds a reply to the user's thread", async () => {
  const ticket = await openTicket();

  await operator.run('tickets', 'reply', ticket.reference, 'A coated CNMG insert.');

  expect((await api.get(`/tickets/${ticket.id}`)).body.messages.at(-1)).toMatchObject({
    from: 'support',
    text: 'A coated CNMG insert.',
  });
});

test('closes a ticket', async () => {
  const ticket = await openTicket();

  await operator.run('tickets', 'close', ticket.reference);

  expect((await api.get(`/tickets/${ticket.id}`)).body.status).toBe('closed');
});

test('lists a deletion request', async () => {
  const buyer = await createBuyer(context);
  await callAs(buyer).post('/me/deletion-request');

  expect((await operator.run('deletion-requests', 'list')).stdout).toMatch(new RegExp(`received .* ${buyer.userId}`));
});
