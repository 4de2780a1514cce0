import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Cart: undefined;
    Checkout: { addressId: string };
  }
}

export const cartRoutes: AreaRoutes = {
  tabs: {},
  buyer: {},
};
