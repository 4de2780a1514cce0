import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { PasteListScreen } from './PasteListScreen';

const renderPasteList = (options = {}) => renderScreen(PasteListScreen, { routes: ['PasteListReview'], ...options });
async function typeList(text) {
  const input = await screen.findByLabelText('Your list');
  await act(async () => fireEvent.changeText(input, text));
}

test('counts the items and opens the review with the text', async () => {
  const { getCurrentRoute } = await renderPasteList();

  await typeList('Hello sir\n10 pcs end mill 6mm\n\nKAEM-1035\t20');
  await pressButton('Find 2 items');

  expect(getCurrentRoute()).toEqual({
    name: 'PasteListReview',
    params: { text: 'Hello sir\n10 pcs end mill 6mm\n\nKAEM-1035\t20' },
  });
});

test('adds the copied text below what was typed', async () => {
  const { device } = await renderPasteList();
  device.clipboard.readText.mockResolvedValue('hammer x 2');

  await typeList('spanner 13mm x 4');
  await pressButton('Paste what you copied');

  expect(await screen.findByDisplayValue('spanner 13mm x 4\nhammer x 2')).toBeOnTheScreen();
});

test('says so when nothing is copied', async () => {
  await renderPasteList();

  await pressButton('Paste what you copied');

  expect(await screen.findByText('Nothing is copied yet. Copy your list first.')).toBeOnTheScreen();
});

test('asks for an item when the list is empty', async () => {
  await renderPasteList();

  await pressButton('Find items');

  expect(await screen.findByText('Paste or type at least one item.')).toBeOnTheScreen();
});

test('names the limit for a list of 201 items', async () => {
  await renderPasteList();

  await typeList('hammer x 2\n'.repeat(201));
  await pressButton('Find 201 items');

  expect(await screen.findByText('This list has 201 items. Paste up to 200 at a time.')).toBeOnTheScreen();
});

test('keeps the text across a restart', async () => {
  const { device } = await renderPasteList();
  await typeList('hammer x 2');
  await screen.findByRole('button', { name: 'Find 1 item' });

  screen.unmount();
  await renderPasteList({ device });

  expect(await screen.findByDisplayValue('hammer x 2')).toBeOnTheScreen();
});

test('cannot match offline', async () => {
  await renderPasteList({ isOffline: true });

  expect(await screen.findByRole('button', { name: 'Find items' })).toBeDisabled();
});
