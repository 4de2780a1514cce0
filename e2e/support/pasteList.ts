/** Opens Paste a list from Home and enters `lines`. */
export async function pasteList(page, lines) {
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByRole('textbox', { name: 'Your list' }).fill(lines.join('\n'));
}

export const findItems = (page) => page.getByRole('button', { name: /^Find (\d+ )?items?$/ }).click();
