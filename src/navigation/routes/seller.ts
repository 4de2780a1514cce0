import { InboxScreen } from '../../screens/seller/InboxScreen';
import { SellerOrderLinesScreen } from '../../screens/seller/SellerOrderLinesScreen';
import { SellerOrderScreen } from '../../screens/seller/SellerOrderScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    SellerOrder: { subOrderId: string };
    SellerOrderLines: { subOrderId: string };
  }
}

export const sellerRoutes: AreaRoutes = {
  tabs: { Inbox: InboxScreen },
  seller: { SellerOrder: SellerOrderScreen, SellerOrderLines: SellerOrderLinesScreen },
};
