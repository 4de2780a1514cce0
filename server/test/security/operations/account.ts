import { createColleague, createGstin, createPhone, createSeller, createUser, DELHI } from '../../support/companies';
import { PDF_CONTENT, uploadPdf } from '../../support/files';
import { createSale } from '../../support/fulfilment';
import { ANY_BUYER, ANY_USER, OWNER, OWNING_BUYER, PUBLIC, SIGN_UP_STEP } from './policies';

const ADDRESS = { ...DELHI, label: 'Unit 2', contactName: 'Stores', contactPhone: '9876543210', makeDefault: true };
const createCompanyDetails = () => ({ legalName: 'New Works', gstin: createGstin(), billingAddress: DELHI });

async function createInvitation({ context, callAs, buyer }) {
  const invitee = await createUser(context);
  await callAs(buyer).post('/team/invitations', { phone: invitee.phone });
  const [{ id }] = (await callAs(invitee).get('/me')).body.invitations;
  return { invitee, id };
}

async function createTicket({ callAs, buyer }) {
  const fileId = await uploadPdf(callAs(buyer));
  const { body } = await callAs(buyer).post('/tickets', {
    topic: 'technical',
    text: 'Which grade?',
    attachmentIds: [fileId],
  });
  return { id: body.id, fileId };
}

async function createSecondAddress({ callAs, buyer }) {
  return { id: (await callAs(buyer).post('/addresses', ADDRESS)).body.id };
}

export const ACCOUNT_OPERATIONS = {
  getHealth: [PUBLIC, () => ({})],
  getGrievanceContact: [PUBLIC, () => ({})],
  requestOtp: [PUBLIC, () => ({ body: { phone: createPhone() } })],
  verifyOtp: [
    PUBLIC,
    async ({ context, callAs }) => {
      const phone = createPhone();
      await callAs().post('/auth/otp/request', { phone });
      return { body: context.sms.findLatestCode(phone) };
    },
  ],
  refreshSession: [PUBLIC, ({ buyer }) => ({ body: { refreshToken: buyer.refreshToken } })],
  signOut: [PUBLIC, ({ buyer }) => ({ body: { refreshToken: buyer.refreshToken } })],

  setPushToken: [ANY_USER, () => ({ body: { token: 'device-token' } })],
  getMe: [ANY_USER, ({ buyer }) => ({ privateText: buyer.gstin })],
  updateMe: [ANY_USER, ({ buyer }) => ({ body: { name: 'Meera', language: 'hi' }, privateText: buyer.gstin })],
  requestDeletion: [ANY_USER, () => ({})],
  createCompany: [
    SIGN_UP_STEP,
    async ({ context }) => ({
      owner: await createUser(context),
      body: { kind: 'buyer', ...createCompanyDetails(), userName: 'Meera' },
    }),
  ],
  resubmitCompany: [
    SIGN_UP_STEP,
    async ({ context }) => ({
      owner: await createSeller(context, { verification: 'rejected' }),
      body: createCompanyDetails(),
    }),
  ],

  listAddresses: [ANY_BUYER, ({ buyer }) => ({ privateText: buyer.addressId })],
  createAddress: [ANY_BUYER, () => ({ body: ADDRESS })],
  updateAddress: [OWNING_BUYER, async (parties) => ({ params: await createSecondAddress(parties), body: ADDRESS })],
  deleteAddress: [OWNING_BUYER, async (parties) => ({ params: await createSecondAddress(parties) })],
  findNearestPincode: [ANY_USER, () => ({ query: { lat: 28.63, lng: 77.21 } })],
  getPincode: [ANY_USER, () => ({ params: { pincode: '110001' } })],

  uploadFile: [
    ANY_USER,
    () => {
      const body = new FormData();
      body.append('file', new File([PDF_CONTENT], 'document.pdf'));
      return { body };
    },
  ],
  listNotifications: [
    ANY_USER,
    async ({ context, buyer, seller }) => ({
      owner: seller,
      privateText: (await createSale(context, 'placed', { buyer, seller })).subOrderId,
    }),
  ],
  markNotificationsRead: [ANY_USER, ({ buyer }) => ({ body: { ids: [buyer.userId] } })],

  getTeam: [ANY_USER, ({ buyer }) => ({ privateText: buyer.phone })],
  inviteColleague: [ANY_USER, () => ({ body: { phone: createPhone() } })],
  cancelInvitation: [OWNER, async (parties) => ({ params: await createInvitation(parties) })],
  removeMember: [
    OWNER,
    async ({ context, buyer }) => ({ params: { id: (await createColleague(context, buyer)).userId } }),
  ],
  acceptInvitation: [
    OWNER,
    async (parties) => {
      const { invitee, id } = await createInvitation(parties);
      return { owner: invitee, params: { id }, body: { userName: 'Meera' } };
    },
  ],
  declineInvitation: [
    OWNER,
    async (parties) => {
      const { invitee, id } = await createInvitation(parties);
      return { owner: invitee, params: { id } };
    },
  ],

  listTickets: [ANY_USER, async (parties) => ({ privateText: (await createTicket(parties)).id })],
  createTicket: [
    OWNER,
    async ({ context, buyer, seller }) => {
      const { order, product } = await createSale(context, 'placed', { buyer, seller });
      const schedule = [{ qty: 500, date: '2027-02-01' }];
      return {
        body: {
          topic: 'bulk_scheduling',
          text: 'Monthly lots',
          orderId: order.id,
          productId: product.id,
          schedule,
          attachmentIds: [],
        },
      };
    },
  ],
  getTicket: [OWNER, async (parties) => ({ params: await createTicket(parties) })],
  sendTicketMessage: [
    OWNER,
    async (parties) => ({ params: await createTicket(parties), body: { text: 'Any news?', attachmentIds: [] } }),
  ],
  downloadTicketAttachment: [OWNER, async (parties) => ({ params: await createTicket(parties) })],
};
