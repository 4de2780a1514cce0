import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    SellerOrder: { subOrderId: string };
  }
}

export const sellerRoutes: AreaRoutes = {
  tabs: {},
  seller: {},
};
