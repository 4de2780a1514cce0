import { resolveLink } from './resolveLink';

test.each([
  ['buyer', 'dhuri://products/p-1', 'Product', { productId: 'p-1' }],
  ['buyer', 'dhuri://orders/o-1?source=sms', 'Order', { orderId: 'o-1' }],
  ['buyer', 'dhuri://rfqs/r-1', 'Rfq', { rfqId: 'r-1' }],
  ['buyer', 'exp://192.168.1.2:8081/--/tickets/t-1', 'Ticket', { ticketId: 't-1' }],
  ['seller', 'dhuri://rfqs/r-1', 'SellerRfq', { rfqId: 'r-1' }],
  ['seller', 'dhuri://seller-orders/s-1', 'SellerOrder', { subOrderId: 's-1' }],
] as const)('for a %s, %s opens %s', (role, url, name, params) => {
  expect(resolveLink(url, role)).toEqual({ name, params });
});

test("ignores a link to another role's screen", () => {
  expect(resolveLink('dhuri://seller-orders/s-1', 'buyer')).toBeNull();
});

test.each(['dhuri://', 'dhuri://orders/', 'dhuri://payment-return'])('ignores %s, which names no record', (url) => {
  expect(resolveLink(url, 'buyer')).toBeNull();
});
