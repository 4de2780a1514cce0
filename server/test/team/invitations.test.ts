import { DAY_MS } from '@dhuri/domain';
import { decodeJwt } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createBuyer, createColleague, createPhone, createUser } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs } = await startTestServer();
let manager;
let invitee;

beforeEach(async () => {
  manager = await createBuyer(context, { legalName: 'Okhla Pump Works Pvt Ltd' });
  invitee = await createUser(context);
});

const invitePhone = (phone, caller = manager) => callAs(caller).post('/team/invitations', { phone });
const acceptInvitation = (id, user = invitee) => callAs(user).post(`/invitations/${id}/accept`, { userName: 'Meera' });
const getTeam = async (member = manager) => (await callAs(member).get('/team')).body;
const getMe = async (user) => (await callAs(user).get('/me')).body;
const listMessages = (phone) => context.sms.messages.filter((message) => message.phone === phone);

test('an invitation sends an SMS that names the company', async () => {
  await invitePhone(invitee.phone);
  await runJobs();

  expect(listMessages(invitee.phone)).toMatchObject([
    { templateId: 'team_invitation', variables: { companyName: 'Okhla Pump Works' } },
  ]);
});

test('an invitation alone grants no access', async () => {
  await invitePhone(invitee.phone);

  expect(await getMe(invitee)).toMatchObject({ company: null, invitations: [{ gstin: manager.gstin }] });
});

test('accepting returns tokens for the company', async () => {
  const { body } = await acceptInvitation((await invitePhone(invitee.phone)).body.id);

  expect(decodeJwt(body.accessToken)).toMatchObject({ role: 'buyer', companyId: manager.companyId });
});

test('accepting turns the invitation into a membership', async () => {
  const { body } = await invitePhone(invitee.phone);
  context.clock.advance(1000);

  await acceptInvitation(body.id);

  expect(await getTeam()).toMatchObject({
    members: [{ isTeamManager: true }, { name: 'Meera', phone: invitee.phone, isTeamManager: false }],
    invitations: [],
  });
});

test('declining removes the invitation', async () => {
  const { body } = await invitePhone(invitee.phone);

  await callAs(invitee).post(`/invitations/${body.id}/decline`);

  expect(await getMe(invitee)).toMatchObject({ company: null, invitations: [] });
});

test('another number cannot accept the invitation', async () => {
  const { body } = await invitePhone(invitee.phone);

  expect((await acceptInvitation(body.id, await createUser(context))).status).toBe(404);
});

test('a member of another company cannot accept', async () => {
  const otherBuyer = await createBuyer(context);
  const { body } = await invitePhone(otherBuyer.phone);

  expect((await acceptInvitation(body.id, otherBuyer)).body.error.code).toBe('company_exists');
});

test('a cancelled invitation cannot be accepted', async () => {
  const { body } = await invitePhone(invitee.phone);

  await callAs(manager).delete(`/team/invitations/${body.id}`);

  expect((await acceptInvitation(body.id)).status).toBe(404);
});

test("another company's manager cannot cancel the invitation", async () => {
  const { body } = await invitePhone(invitee.phone);

  expect((await callAs(await createBuyer(context)).delete(`/team/invitations/${body.id}`)).status).toBe(404);
});

test('an invitation expires after 14 days', async () => {
  const { body } = await invitePhone(invitee.phone);

  context.clock.advance(14 * DAY_MS);

  expect((await getMe(invitee)).invitations).toEqual([]);
  expect((await acceptInvitation(body.id)).status).toBe(404);
});

test('a registered number and an unknown number give the manager the same result', async () => {
  const phones = [(await createBuyer(context)).phone, createPhone()];

  const responses = [await invitePhone(phones[0]), await invitePhone(phones[1])];

  expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
  const expiresAt = '2027-01-24T06:00:00.000Z';
  expect((await getTeam()).invitations).toEqual(
    expect.arrayContaining(phones.map((phone, index) => ({ id: responses[index].body.id, phone, expiresAt }))),
  );
});

test("joining one company leaves another company's invitation as it was", async () => {
  const otherManager = await createBuyer(context);
  await invitePhone(invitee.phone, otherManager);

  await acceptInvitation((await invitePhone(invitee.phone)).body.id);

  expect((await getTeam(otherManager)).invitations).toHaveLength(1);
});

test('a current member cannot be invited', async () => {
  expect((await invitePhone(manager.phone)).body.error.code).toBe('already_member');
});

test('only the manager invites', async () => {
  const { body } = await invitePhone(invitee.phone, await createColleague(context, manager));

  expect(body.error.code).toBe('not_team_manager');
});

test('concurrent invitations stop at 20 a day', async () => {
  const responses = await Promise.all(Array.from({ length: 22 }, () => invitePhone(createPhone())));

  expect(responses.filter(({ body }) => body.error?.code === 'invitation_limit')).toHaveLength(2);
});

test('cancelled invitations count towards the limit for 24 hours', async () => {
  for (let sendIndex = 0; sendIndex < 20; sendIndex += 1) {
    await callAs(manager).delete(`/team/invitations/${(await invitePhone(invitee.phone)).body.id}`);
  }
  expect((await invitePhone(invitee.phone)).status).toBe(429);

  context.clock.advance(DAY_MS);

  expect((await invitePhone(invitee.phone)).status).toBe(201);
});
