import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { DOCUMENTED_OPERATIONS, OPERATION_ENTRIES, sendRequest } from '../security/api-operations';
import { createBuyer, createSeller } from '../support/companies';
import { startTestServer } from '../support/test-server';

const EXTRA_RECORD_COUNT = 4;

const server = await startTestServer();
const { context, callAs } = server;

async function countQueries(operation, request) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await sendRequest(server, operation, request, request.owner);
  // The socket adapter sends heartbeats on its own connections.
  const queryCount = querySpy.mock.calls.filter(([query]) => !/pg_notify|socket_io/.test(query.text ?? query)).length;
  querySpy.mockRestore();
  return queryCount;
}

test.each(DOCUMENTED_OPERATIONS.filter(({ operationId }) => /^(list|count|export)/.test(operationId)))(
  'GET $path runs no more queries for more records',
  async (operation) => {
    const parties = { context, callAs, buyer: await createBuyer(context), seller: await createSeller(context) };
    const [, arrangeRequest] = OPERATION_ENTRIES[operation.operationId];
    const request = { owner: parties.buyer, ...(await arrangeRequest(parties)) };
    const initialQueryCount = await countQueries(operation, request);

    for (let index = 0; index < EXTRA_RECORD_COUNT; index += 1) await arrangeRequest(parties);

    expect(initialQueryCount).toBeGreaterThan(0);
    expect(await countQueries(operation, request)).toBe(initialQueryCount);
  },
);
