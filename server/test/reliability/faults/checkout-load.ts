import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getCartExpectation } from '@dhuri/domain';
import { createApiClient } from '../../support/api-client';

const MAX_ATTEMPT_COUNT = 150;
const RETRY_DELAY_MS = 200;

/** Buyers that check out in a loop and, like the app, repeat a request with the same key until it is answered. */
export function startCheckoutLoad({ context, gateways, buyers, products, getServerUrls, durationMs }) {
  const report = { acknowledgedOrderIds: [], retryCount: 0 };
  const endTimeMs = Date.now() + durationMs;

  async function retryOnAnyServer(sendRequest) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const serverUrls = getServerUrls();
      try {
        return await sendRequest(serverUrls[randomInt(serverUrls.length)]);
      } catch (error) {
        if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
        report.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  async function callApi(buyer, method, path, body?) {
    const headers = { 'idempotency-key': randomUUID() };
    const response = await retryOnAnyServer(async (url) => {
      const result = await createApiClient(context, url, buyer).sendRequest(method, path, body, headers);
      if (result.status >= 500) throw new Error(`${method} ${path} responded ${result.status}`);
      return result;
    });
    if (response.status >= 300) throw new Error(`${method} ${path} was refused: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  async function runBuyer(buyer) {
    while (Date.now() < endTimeMs) {
      const lines = products
        .filter((_, index) => index === 0 || randomInt(2))
        .map(({ id }) => ({ productId: id, qty: randomInt(1, 4) }));
      const cart = await callApi(buyer, 'PATCH', '/cart', { lines });
      const paymentMode = randomInt(2) ? 'online' : 'credit';
      const order = await callApi(buyer, 'POST', '/orders', {
        addressId: buyer.addressId,
        paymentMode,
        ...getCartExpectation(cart),
      });
      report.acknowledgedOrderIds.push(order.id);

      if (paymentMode === 'online') {
        const { paymentId } = await callApi(buyer, 'POST', `/orders/${order.id}/payments`);
        await retryOnAnyServer((url) => gateways.capturePayment(url, paymentId));
      }
      // A cancellation queues a refund job.
      if (randomInt(3) === 0) await callApi(buyer, 'POST', `/sub-orders/${order.subOrders[0].id}/cancel`);
    }
  }

  return Promise.all(buyers.map(runBuyer)).then(() => report);
}
