import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { getLatestSocket } from '../../../test/mocks/socketIoClient';
import { renderComponent, renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { NotificationsButton } from '../../components/NotificationsButton';
import { usePendingLinkStore } from '../../navigation/deepLinks';
import { NotificationsScreen } from './NotificationsScreen';

const QUOTE = {
  id: 'n1',
  type: 'quote.sent',
  title: 'New quote',
  body: 'Yamunika Tooling quoted ₹4,500.',
  target: { kind: 'rfq', id: 'rfq-1' },
  isRead: false,
  createdAt: '2026-03-04T06:00:00Z',
};
const SHIPMENT = {
  ...QUOTE,
  id: 'n2',
  type: 'suborder.shipped',
  title: 'Shipped',
  target: { kind: 'order', id: 'order-1' },
};

function stubNotifications(initialItems) {
  const api = createApiStub();
  let items = initialItems;
  api.get('/notifications', () => ({
    items,
    nextCursor: null,
    unreadCount: items.filter((item) => !item.isRead).length,
  }));
  api.post('/notifications/read', ({ body }) => {
    items = items.map((item) => ({ ...item, isRead: item.isRead || (body.ids?.includes(item.id) ?? true) }));
  });
  return api;
}

test('pressing a notification opens its record', async () => {
  await renderScreen(NotificationsScreen, { api: stubNotifications([QUOTE]) });

  await userEvent.press(await screen.findByRole('button', { name: /New quote/ }));

  expect(usePendingLinkStore.getState().url).toBe('dhuri://rfqs/rfq-1');
});

test('pressing a notification marks only that one as read', async () => {
  await renderScreen(NotificationsScreen, { api: stubNotifications([QUOTE, SHIPMENT]) });

  await userEvent.press(await screen.findByRole('button', { name: /^Unread, New quote/ }));

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread/ })).toHaveAccessibleName(/Shipped/);
});

test('marks all as read', async () => {
  await renderScreen(NotificationsScreen, { api: stubNotifications([QUOTE, SHIPMENT]) });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread/ }).length).toBe(0));
});

test('restores the unread count and says so when marking all fails', async () => {
  const api = stubNotifications([QUOTE, SHIPMENT]);
  api.post('/notifications/read', createErrorResponse(429, 'rate_limited'));
  await renderScreen(NotificationsScreen, { api });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test("a seller's empty list leads to the inbox", async () => {
  const { getCurrentRoute } = await renderScreen(NotificationsScreen, { api: stubNotifications([]), user: SELLER });

  await userEvent.press(await screen.findByRole('button', { name: 'Open inbox' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Inbox' } });
});

test("requests the text in the app's language", async () => {
  const { api } = await renderScreen(NotificationsScreen, { api: stubNotifications([QUOTE]), language: 'hi' });

  await screen.findByText('New quote');

  expect(api.getRequests('GET', '/notifications')[0].query).toEqual({ language: 'hi' });
});

test('the header button counts a notification that arrives over the socket', async () => {
  const { api } = await renderComponent(<NotificationsButton />, { api: stubNotifications([QUOTE]) });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  api.get('/notifications', { items: [SHIPMENT, QUOTE], nextCursor: null, unreadCount: 2 });

  act(() => void getLatestSocket().emit('notification.created'));

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});
