import { expect, test } from 'vitest';
import { createBuyer, createColleague, createSeller, createUser } from '../support/companies';
import { startTestServer } from '../support/test-server';
import { arrangeValidRequest, DOCUMENTED_OPERATIONS, OPERATION_ENTRIES, sendRequest } from './api-operations';
import { PUBLIC, SERVED } from './operations/policies';

const PRIVATE_DATA = 'private data';

const server = await startTestServer();
const { context, callAs } = server;

async function createFormerColleague(owner, endAccess) {
  const colleague = owner.companyId ? await createColleague(context, owner) : await createUser(context);
  await endAccess(colleague);
  return colleague;
}

const getPolicy = ({ operationId }) => OPERATION_ENTRIES[operationId]?.[0];
const requestDeletion = (user) => callAs(user).post('/me/deletion-request');

async function createOutsiders(owner) {
  const removeMember = (user) => callAs(owner).delete(`/team/members/${user.userId}`);
  return {
    anonymous: undefined,
    removedUser: await createFormerColleague(owner, owner.companyId ? removeMember : requestDeletion),
    deletedUser: await createFormerColleague(owner, requestDeletion),
    otherBuyer: await createBuyer(context),
    otherSeller: await createSeller(context, { categories: ['safety'] }),
    unverifiedSeller: await createSeller(context, { verification: 'pending' }),
  };
}

function revealsText({ body }, privateText) {
  return privateText !== undefined && (Buffer.isBuffer(body) ? body : JSON.stringify(body)).includes(privateText);
}

function classifyResponse(response, privateText) {
  if (revealsText(response, privateText)) return PRIVATE_DATA;
  return response.status < 300 ? SERVED : response.status;
}

test('every operation in openapi.json has an entry', () => {
  expect(Object.keys(OPERATION_ENTRIES).sort()).toEqual(
    DOCUMENTED_OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

test.each(DOCUMENTED_OPERATIONS)('$method $path serves its owner', async (operation) => {
  const request = await arrangeValidRequest(server, operation);

  const response = await sendRequest(
    server,
    operation,
    request,
    getPolicy(operation) === PUBLIC ? undefined : request.owner,
  );

  expect(classifyResponse(response, request.privateText)).toBe(request.privateText ? PRIVATE_DATA : SERVED);
});

test.each(DOCUMENTED_OPERATIONS.filter((operation) => getPolicy(operation) !== PUBLIC))(
  '$method $path gives outsiders nothing of the owner',
  async (operation) => {
    const request = await arrangeValidRequest(server, operation);

    const outcomes = {};
    for (const [name, outsider] of Object.entries(await createOutsiders(request.owner))) {
      outcomes[name] = classifyResponse(await sendRequest(server, operation, request, outsider), request.privateText);
    }

    expect(outcomes).toEqual(getPolicy(operation));
  },
);
