import { expect, test } from 'vitest';
import { createUser } from '../support/companies';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const client = callAs(await createUser(context));

test.each([
  ['110001', 'New Delhi', '07'],
  ['411026', 'Pune', '27'],
  ['194101', 'Leh', '38'],
])('%s is in %s, state %s', async (pincode, district, stateCode) => {
  expect((await client.get(`/pincodes/${pincode}`)).body).toMatchObject({ district, stateCode });
});

test('a pin code that starts with 0 is invalid', async () => {
  expect((await client.get('/pincodes/012345')).body.error.details.fields).toEqual([
    { path: 'pincode', message: 'must be 6 digits and must not start with 0' },
  ]);
});

test('an unlisted pin code is not found', async () => {
  expect((await client.get('/pincodes/999998')).status).toBe(404);
});

test('finds the pin code of Connaught Place from its position', async () => {
  expect((await client.get('/nearest-pincode?lat=28.6315&lng=77.2167')).body.pincode).toBe('110001');
});

test('finds no pin code for a position outside India', async () => {
  expect((await client.get('/nearest-pincode?lat=51.5&lng=-0.12')).status).toBe(404);
});
