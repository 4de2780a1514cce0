import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createApiStub } from '../../../../test/apiStub';
import { createMe } from '../../../../test/me';
import { renderComponent } from '../../../../test/render';
import { createRfq, getDateAfterDays } from '../../../../test/fixtures/rfqs';
import { SELLER } from '../../../../test/session';
import { OpenRfqList } from './OpenRfqList';

function renderList(overrides?) {
  const api = createApiStub();
  api.get('/seller/rfqs', { items: [createRfq(overrides)], nextCursor: null, totalCount: 1 });
  return renderComponent(<OpenRfqList onRefresh={jest.fn()} />, { api, user: SELLER, routes: ['QuoteForm'] });
}

test.each([
  ['New', {}],
  ['Closes tomorrow', { neededBy: getDateAfterDays(1) }],
  ['Outside your area', { isDeliverable: false }],
])('flags an RFQ as %s', async (expectedFlag, overrides) => {
  await renderList(overrides);

  expect(await screen.findByText(expectedFlag)).toBeOnTheScreen();
});

test("a row's button opens the quote form", async () => {
  const { getCurrentRoute } = await renderList();

  await userEvent.press(await screen.findByRole('button', { name: 'Send quote for Reamers for pump job' }));

  expect(getCurrentRoute()).toEqual({ name: 'QuoteForm', params: { rfqId: 'rfq-1' } });
});

test('a seller without categories can ask support to set them', async () => {
  const api = createApiStub();
  api.get('/me', createMe({ kind: 'seller', categories: [] }));
  api.get('/seller/rfqs', { items: [], nextCursor: null, totalCount: 0 });
  const options = { api, user: SELLER, routes: ['TicketCreate'] };
  const { getCurrentRoute } = await renderComponent(<OpenRfqList onRefresh={jest.fn()} />, options);

  await pressButton('Tell us what you supply');

  expect(getCurrentRoute().name).toBe('TicketCreate');
});
