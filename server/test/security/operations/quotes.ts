import { uploadPdf } from '../../support/files';
import { createAcceptedQuote, createOpenRfq, createQuote, createQuoteInput, createRfqInput } from '../../support/rfqs';
import { ANY_BUYER, ANY_SELLER, OWNER, OWNING_BUYER, OWNING_SELLER } from './policies';

async function createQuotedRfq({ context, callAs, buyer, seller }) {
  const fileId = await uploadPdf(callAs(buyer));
  const rfq = await createOpenRfq(context, buyer, { attachmentIds: [fileId] });
  return { id: rfq.id, fileId, quote: await createQuote(context, seller, rfq) };
}

const arrangeBuyerRequest = async (parties) => ({ params: await createQuotedRfq(parties) });
const arrangeCartQuoteRequest = async ({ context, buyer, seller }) => ({
  params: (await createAcceptedQuote(context, buyer, seller)).quote,
});

export const QUOTE_OPERATIONS = {
  createRfq: [ANY_BUYER, () => ({ body: createRfqInput({ stateCode: '07' }) })],
  listRfqs: [ANY_BUYER, async (parties) => ({ privateText: (await createQuotedRfq(parties)).id })],
  getRfq: [OWNING_BUYER, arrangeBuyerRequest],
  downloadRfqComparison: [OWNING_BUYER, arrangeBuyerRequest],
  withdrawRfq: [OWNING_BUYER, arrangeBuyerRequest],
  downloadRfqAttachment: [OWNER, arrangeBuyerRequest],
  acceptQuote: [
    OWNING_BUYER,
    async (parties) => ({ params: (await createQuotedRfq(parties)).quote, body: { version: 1 } }),
  ],
  restoreCartQuote: [OWNING_BUYER, arrangeCartQuoteRequest],
  removeCartQuote: [ANY_BUYER, arrangeCartQuoteRequest],

  listOpenRfqs: [
    ANY_SELLER,
    async ({ context, buyer, seller }) => ({ owner: seller, privateText: (await createOpenRfq(context, buyer)).id }),
  ],
  getSellerRfq: [OWNING_SELLER, async (parties) => ({ owner: parties.seller, params: await createQuotedRfq(parties) })],
  sendQuote: [
    OWNING_SELLER,
    async (parties) => ({ owner: parties.seller, params: await createQuotedRfq(parties), body: createQuoteInput() }),
  ],
  listSentQuotes: [
    ANY_SELLER,
    async (parties) => ({ owner: parties.seller, privateText: (await createQuotedRfq(parties)).id }),
  ],
};
