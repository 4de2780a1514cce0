import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { createRfq } from '../../../test/fixtures/rfqs';
import { RfqListScreen } from './RfqListScreen';

function renderList() {
  const api = createApiStub();
  const rfq = createRfq({ status: 'quoted', quoteCount: 3, itemCount: 2 });
  api.get('/rfqs', ({ query }) => ({ items: query.stage === 'accepted' ? [] : [rfq], nextCursor: null }));
  return renderScreen(RfqListScreen, { api });
}

test('a row shows the quote count and the first item', async () => {
  await renderList();

  expect(await screen.findByText('3 quotes')).toBeOnTheScreen();
  expect(screen.getByText('50 × HSS reamer 12 mm and 1 more')).toBeOnTheScreen();
});

test('a filter without requests shows its empty state', async () => {
  await renderList();

  await userEvent.press(await screen.findByRole('tab', { name: 'Accepted' }));

  expect(await screen.findByText('No accepted quotes yet')).toBeOnTheScreen();
});
