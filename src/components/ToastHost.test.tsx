import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderComponent } from '../../test/render';
import { Button } from './Button';
import { Header } from './Header';
import { Sheet } from './Sheet';
import { showToast } from './toast';

function SortButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Sort" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Sort by">
        {null}
      </Sheet>
    </>
  );
}

test('shows and announces the message', async () => {
  await renderComponent(<></>);

  act(() => showToast({ message: 'Added to cart' }));

  expect(screen.getByText('Added to cart')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added to cart');
});

test('plays the error haptic for a failure', async () => {
  const { device } = await renderComponent(<></>);

  act(() => showToast({ tone: 'danger', message: 'Not saved' }));

  expect(device.haptics.playError).toHaveBeenCalled();
});

test('withdraws its action when the user leaves the screen', async () => {
  await renderComponent(<Header title="Cart" />);
  act(() => showToast({ message: 'Removed from the cart', action: { label: 'Undo', onPress: jest.fn() } }));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('withdraws its action when a sheet opens', async () => {
  await renderComponent(<SortButton />);
  act(() => showToast({ message: 'Added to cart', action: { label: 'View cart', onPress: jest.fn() } }));

  await userEvent.press(screen.getByRole('button', { name: 'Sort' }));

  expect(screen.queryByText('View cart', { includeHiddenElements: true })).toBeNull();
});
