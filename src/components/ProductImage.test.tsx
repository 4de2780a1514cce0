import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/render';
import { ProductImage } from './ProductImage';

test('loads a failed image again when the connection returns', async () => {
  const { device } = await renderComponent(<ProductImage url="/images/drill.webp" label="Drill" />, {
    isOffline: true,
  });
  fireEvent(screen.getByLabelText('Drill'), 'error', { nativeEvent: { error: 'The request failed' } });
  expect(screen.queryByLabelText('Drill')).toBeNull();

  act(() => device.setConnected(true));

  expect(await screen.findByLabelText('Drill')).toBeOnTheScreen();
});
