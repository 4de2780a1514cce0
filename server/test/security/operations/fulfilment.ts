import { uploadPdf, uploadPhoto } from '../../support/files';
import { addInvoice, createSale } from '../../support/fulfilment';
import { ANY_BUYER, ANY_SELLER, OWNER, OWNING_BUYER, OWNING_SELLER } from './policies';

const CLAIM = { reason: 'damaged', description: 'Two flutes are chipped' };
const TRACKING = { courier: 'Road freight', awb: '1234' };

async function createSubOrder({ context, buyer, seller }, status) {
  return { id: (await createSale(context, status, { buyer, seller })).subOrderId };
}

function arrangeSellerAction(status, body?) {
  return async (parties) => ({ owner: parties.seller, params: await createSubOrder(parties, status), body });
}

async function createInvoicedSubOrder(parties) {
  const { id } = await createSubOrder(parties, 'accepted');
  await addInvoice(parties.context, { seller: parties.seller, subOrderId: id }, `PRIVATE/${id.slice(0, 8)}`);
  return { id };
}

async function arrangeClaimRequest(parties) {
  const client = parties.callAs(parties.buyer);
  const { id } = await createSubOrder(parties, 'delivered');
  const fileId = await uploadPhoto(client);
  const claim = await client.post(`/sub-orders/${id}/claims`, { ...CLAIM, photoIds: [fileId] });
  return { params: { id: claim.body.id, fileId } };
}

function arrangeInvoiceReport(query, privateText) {
  return async (parties) => {
    await createInvoicedSubOrder(parties);
    return { query, privateText };
  };
}

export const FULFILMENT_OPERATIONS = {
  listSellerOrders: [
    ANY_SELLER,
    async (parties) => ({ owner: parties.seller, privateText: (await createSubOrder(parties, 'placed')).id }),
  ],
  countSellerOrders: [ANY_SELLER, ({ seller }) => ({ owner: seller })],
  getSellerOrder: [OWNING_SELLER, arrangeSellerAction('placed')],
  acceptSubOrder: [OWNING_SELLER, arrangeSellerAction('placed')],
  rejectSubOrder: [OWNING_SELLER, arrangeSellerAction('placed', { reason: 'Out of stock' })],
  shipSubOrder: [OWNING_SELLER, arrangeSellerAction('accepted', TRACKING)],
  addTrackingUpdate: [OWNING_SELLER, arrangeSellerAction('shipped', { note: 'At the hub', ...TRACKING })],
  deliverSubOrder: [OWNING_SELLER, arrangeSellerAction('shipped')],
  uploadInvoice: [
    OWNING_SELLER,
    async (parties) => {
      const fileId = await uploadPdf(parties.callAs(parties.seller));
      return arrangeSellerAction('accepted', { fileId, invoiceNo: 'INV/1', invoiceDate: '2027-01-10' })(parties);
    },
  ],
  downloadInvoice: [OWNER, async (parties) => ({ params: await createInvoicedSubOrder(parties) })],
  cancelSubOrder: [OWNING_BUYER, async (parties) => ({ params: await createSubOrder(parties, 'placed') })],

  openClaim: [
    OWNING_BUYER,
    async (parties) => ({ params: await createSubOrder(parties, 'delivered'), body: { ...CLAIM, photoIds: [] } }),
  ],
  getClaim: [OWNER, arrangeClaimRequest],
  downloadClaimPhoto: [OWNER, arrangeClaimRequest],

  listInvoiceMonths: [ANY_BUYER, arrangeInvoiceReport({}, '2027-01')],
  listPurchases: [ANY_BUYER, arrangeInvoiceReport({ month: '2027-01' }, 'PRIVATE')],
  exportInvoices: [ANY_BUYER, arrangeInvoiceReport({ month: '2027-01' }, 'PRIVATE')],
};
