import { openAccountRow } from './support/account';
import { expect, test } from './support/fixtures';

test("the operator's reply appears in the open thread", async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await openAccountRow(page, 'Support');
  await page.getByRole('button', { name: 'Ask for help' }).click();
  await page.getByLabel('Message').fill('Which tap suits SS 304?');
  await page.getByRole('button', { name: 'Send to support' }).click();
  const reference = await page.getByText(/^SR-\d+$/).textContent();

  await server.runOperatorCommand('tickets', 'reply', reference, 'Use a spiral flute HSS-E tap.');

  await expect(page.getByText('Use a spiral flute HSS-E tap.', { exact: true })).toBeVisible();
});

test('a long thread opens at its latest message', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const ticket = await buyer.post('/tickets', { topic: 'technical', text: 'Does this cut Inconel?' });
  for (let trialNumber = 1; trialNumber <= 25; trialNumber += 1) {
    await buyer.post(`/tickets/${ticket.id}/messages`, { text: `Trial ${trialNumber} failed.` });
  }

  await openApp(buyer, { link: `dhuri://tickets/${ticket.id}` });

  await expect(page.getByText('Trial 25 failed.')).toBeInViewport();
});

test('a PDF that is sent in a thread can be downloaded', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const ticket = await buyer.post('/tickets', { topic: 'technical', text: 'The drawing follows.' });
  await openApp(buyer, { link: `dhuri://tickets/${ticket.id}` });
  await page.getByRole('button', { name: 'Attach a file' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'drawing.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') });
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open drawing.pdf' }).click();

  expect((await download).suggestedFilename()).toBe('drawing.pdf');
});
