import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { renderComponent } from '../../test/render';
import { Sheet } from './Sheet';

function OpenSheet({ hasUnsavedText = false }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Reject order" hasUnsavedText={hasUnsavedText}>
      {null}
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

test('the hardware back button closes the sheet and leaves the screen open', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<OpenSheet />);
  const [, handleBack] = addEventListener.mock.calls.at(-1);

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Reject order')).toBeNull();
});

test('stays open when the user keeps editing unsaved text', async () => {
  await renderComponent(<OpenSheet hasUnsavedText />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByText('Reject order')).toBeOnTheScreen();
});
