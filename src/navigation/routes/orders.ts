import { ClaimScreen } from '../../screens/orders/ClaimScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReportProblemScreen } from '../../screens/orders/ReportProblemScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Order: { orderId: string };
    ReportProblem: { orderId: string; subOrderId: string };
    Claim: { claimId: string };
  }
}

export const ordersRoutes: AreaRoutes = {
  tabs: { Orders: OrdersScreen },
  buyer: { Order: OrderScreen, ReportProblem: ReportProblemScreen, Claim: ClaimScreen },
  seller: { Claim: ClaimScreen },
};
