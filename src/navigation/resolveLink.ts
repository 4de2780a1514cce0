import type { RouteName, RouteParams } from './types';

type LinkTarget = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];
type TargetsByResource = Partial<Record<string, (id: string) => LinkTarget>>;

/** Matches the end of the path, so that the `exp://host/--/` prefix of a development build also works. */
const LINK_PATTERN = /\/([a-z-]+)\/([\w-]+)\/?(?:[?#]|$)/;

const SHARED_TARGETS: TargetsByResource = {
  tickets: (ticketId) => ({ name: 'Ticket', params: { ticketId } }),
  company: () => ({ name: 'Company', params: undefined }),
};

const TARGETS: Record<'buyer' | 'seller', TargetsByResource> = {
  buyer: {
    ...SHARED_TARGETS,
    products: (productId) => ({ name: 'Product', params: { productId } }),
    orders: (orderId) => ({ name: 'Order', params: { orderId } }),
    rfqs: (rfqId) => ({ name: 'Rfq', params: { rfqId } }),
    credit: () => ({ name: 'CreditStatement', params: undefined }),
  },
  seller: {
    ...SHARED_TARGETS,
    'seller-orders': (subOrderId) => ({ name: 'SellerOrder', params: { subOrderId } }),
    rfqs: (rfqId) => ({ name: 'SellerRfq', params: { rfqId } }),
  },
};

export function isRecordLink(url: string): boolean {
  return resolveLink(url, 'buyer') !== null || resolveLink(url, 'seller') !== null;
}

/** Returns the route that `url` opens for `role`, or null when the role has no such screen. */
export function resolveLink(url: string, role: 'buyer' | 'seller'): LinkTarget | null {
  const [, resource, id] = LINK_PATTERN.exec(url) ?? [];
  return (resource && id && TARGETS[role][resource]?.(id)) || null;
}
