import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { VirtualList } from './VirtualList';

const ROWS = Array.from({ length: 200 }, (_, index) => `Row ${index + 1}`);
const renderRow = ({ item }) => <Text>{item}</Text>;

test('rows far below the viewport are not mounted', () => {
  render(<VirtualList data={ROWS} renderItem={renderRow} />);

  expect(screen.getByText('Row 1')).toBeOnTheScreen();
  expect(screen.queryByText('Row 200')).toBeNull();
});

test('pulling the list calls onRefresh', async () => {
  const onRefresh = jest.fn(async () => undefined);
  render(<VirtualList data={ROWS} renderItem={renderRow} onRefresh={onRefresh} />);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
