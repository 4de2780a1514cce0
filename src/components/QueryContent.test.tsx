import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../test/render';
import { ApiError } from '../services/api/ApiError';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

const SERVER_ERROR = new ApiError(500, { code: 'internal_error', message: 'The database does not respond' });

function renderQuery(query, options?) {
  return renderComponent(
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={{ error: null, ...query }}>{(text: string) => <Text>{text}</Text>}</QueryContent>
    </Screen>,
    options,
  );
}

test('shows a skeleton until the data arrives', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: SERVER_ERROR, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalled();
});

test('keeps cached data on screen when a refetch fails', async () => {
  await renderQuery({ data: 'DH-10482', error: SERVER_ERROR });

  expect(screen.getByText('DH-10482')).toBeOnTheScreen();
});

test('says offline how old the cached data is', async () => {
  await renderQuery({ data: 'DH-10482', dataUpdatedAt: Date.parse('2020-03-04T03:42:00Z') }, { isOffline: true });

  expect(screen.getByText('You are offline. Showing what was saved on 4 Mar 2020, 9:12 am.')).toBeOnTheScreen();
});

test('says offline that uncached data is not saved', async () => {
  await renderQuery({ error: SERVER_ERROR }, { isOffline: true });

  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
});

test('a record that does not exist leads back', async () => {
  const { getCurrentRoute } = await renderQuery({
    error: new ApiError(404, { code: 'not_found', message: 'No order' }),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Go back' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});
