import { renderNotification } from '../../server/src/modules/notifications/notification-text';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { captureContent, captureState } from '../support/screenshots';

const HOUR_MS = 60 * 60_000;
const LONG_NAME = 'Shree Venkateshwara Precision Carbide Tools and Industrial Engineering Supplies Private Limited';
const BUYER_TYPES = [
  'quote.sent',
  'suborder.shipped',
  'invoice.uploaded',
  'suborder.delivered',
  'refund.paid',
  'suborder.rejected',
  'ticket.replied',
];
const SELLER_TYPES = ['order.placed', 'rfq.created', 'quote.accepted', 'claim.opened', 'quote.lost'];
const REFERENCE_PREFIXES = { rfq: 'RQ-204', quote: 'RQ-204', ticket: 'SR-300' };

function serveNotifications(page, types) {
  return page.route(/\/notifications\?/, (route) => {
    const language = new URL(route.request().url()).searchParams.get('language');
    const items = types.map((type, index) => {
      const target = { kind: 'order', id: String(index) };
      const content = {
        type,
        target,
        reference: `${REFERENCE_PREFIXES[type.split('.')[0]] ?? 'DH-1048'}${index}`,
        companyName: index === 3 ? LONG_NAME : 'Yamunika Tooling',
        amountPaise: 531_000,
      };
      const createdAt = new Date(Date.now() - index * index * 4 * HOUR_MS).toISOString();
      return {
        id: String(index),
        type,
        target,
        ...renderNotification(content, language),
        isRead: index >= 2,
        createdAt,
      };
    });
    return route.fulfill({
      json: { items, nextCursor: null, unreadCount: 2 },
      headers: { 'access-control-allow-origin': '*' },
    });
  });
}

const openNotifications = (page) => page.getByRole('button', { name: /^Notifications/ }).click();

test("a buyer's notifications, online and offline", async ({ page, server, openApp }) => {
  await serveNotifications(page, BUYER_TYPES);
  await openApp(await server.signUp());
  await openNotifications(page);
  await expect(page.getByText('2 unread')).toBeVisible();
  await captureContent(page, 'notifications-list');

  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureState(page, 'notifications-list-offline');
});

test("a seller's alerts", async ({ page, server, openApp }) => {
  await serveNotifications(page, SELLER_TYPES);
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await page.getByRole('tab', { name: /^Alerts/ }).click();
  await expect(page.getByText('2 unread')).toBeVisible();
  await captureContent(page, 'notifications-alerts');
});

test('notifications that load slowly, fail and are empty', async ({ page, server, openApp }) => {
  const stopFailing = await failRequests(page, '/notifications');
  const releaseRequests = await stallRequests(page, '/notifications');
  await openApp(await server.signUp());
  await openNotifications(page);
  await expect(page.getByText('The connection is slow.').last()).toBeVisible();
  await captureState(page, 'notifications-list-loading-slow');

  releaseRequests();
  await expect(page.getByText('This did not load')).toBeVisible();
  await captureState(page, 'notifications-list-error');

  await stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureState(page, 'notifications-list-empty');
});

test('the recovery screen after a render error', async ({ page, server, openApp }) => {
  const stopEditing = await editResponses(page, '/notifications', (body) => ({ ...body, items: [null] }));
  await openApp(await server.signUp());
  await openNotifications(page);
  await expect(page.getByText('Dhuri ran into a problem')).toBeVisible();
  await captureContent(page, 'system-recovery');

  await stopEditing();
  await page.getByRole('button', { name: 'Restart Dhuri' }).click();
  await openNotifications(page);
  await expect(page.getByText('Nothing new')).toBeVisible();
});
