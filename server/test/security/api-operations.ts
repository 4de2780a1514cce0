import { randomUUID } from 'node:crypto';
import document from '../../openapi.json';
import { createBuyer, createSeller } from '../support/companies';
import { ACCOUNT_OPERATIONS } from './operations/account';
import { BUYING_OPERATIONS } from './operations/buying';
import { FULFILMENT_OPERATIONS } from './operations/fulfilment';
import { QUOTE_OPERATIONS } from './operations/quotes';

/**
 * By operationId: `[policy, arrangeRequest]`. `arrangeRequest` creates records for a buyer and a seller, and returns
 * a valid request as `{ params, query, body }`. `owner` is its rightful caller, by default the buyer.
 * `privateText` is part of the owner's response that no outsider may receive.
 */
export const OPERATION_ENTRIES = {
  ...ACCOUNT_OPERATIONS,
  ...BUYING_OPERATIONS,
  ...FULFILMENT_OPERATIONS,
  ...QUOTE_OPERATIONS,
};

export const DOCUMENTED_OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
);

export async function arrangeValidRequest({ context, callAs }, operation) {
  const parties = { context, callAs, buyer: await createBuyer(context), seller: await createSeller(context) };
  const [, arrangeRequest] = OPERATION_ENTRIES[operation.operationId];
  return { owner: parties.buyer, params: {}, query: {}, headers: {}, ...(await arrangeRequest(parties)) };
}

export function sendRequest(server, operation, { params, query, headers, body, isWebhook }, caller) {
  if (isWebhook) return server.context.payments.sendWebhook(server.url, body);

  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  return server.callAs(caller).sendRequest(operation.method, `${path}?${new URLSearchParams(query)}`, body, {
    'idempotency-key': randomUUID(),
    ...headers,
  });
}
