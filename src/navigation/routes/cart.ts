import { CartScreen } from '../../screens/cart/CartScreen';
import { CheckoutScreen } from '../../screens/cart/CheckoutScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Cart: undefined;
    Checkout: undefined;
  }
}

export const cartRoutes: AreaRoutes = {
  buyer: { Cart: CartScreen, Checkout: CheckoutScreen },
};
