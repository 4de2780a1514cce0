/** Opens the Account tab, and then the row whose name starts with `rowName`. */
export async function openAccountRow(page, rowName?) {
  await page.getByRole('tab', { name: /^Account/ }).click();
  if (rowName) await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
}

/** Invites `phone` to the manager's company and accepts. Resolves to the colleague's account. */
export async function addColleague(server, manager, { phone, userName }) {
  const invitation = await manager.post('/team/invitations', { phone });
  const colleague = await server.signIn({ phone });
  return { ...colleague, ...(await colleague.post(`/invitations/${invitation.id}/accept`, { userName })) };
}
