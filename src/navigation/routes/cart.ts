import { CartScreen } from '../../screens/cart/CartScreen';
import { CheckoutScreen } from '../../screens/cart/CheckoutScreen';
import { OrdersScreen } from '../../screens/cart/OrdersScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Cart: undefined;
    Checkout: undefined;
  }
}

export const cartRoutes: AreaRoutes = {
  tabs: { Orders: OrdersScreen },
  buyer: { Cart: CartScreen, Checkout: CheckoutScreen },
};
