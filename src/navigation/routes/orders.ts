import { ClaimScreen } from '../../screens/orders/ClaimScreen';
import { OrderScreen } from '../../screens/orders/OrderScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { ReportProblemScreen } from '../../screens/orders/ReportProblemScreen';
import { ShipmentLinesScreen } from '../../screens/orders/ShipmentLinesScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Order: { orderId: string };
    ShipmentLines: { orderId: string; subOrderId: string };
    ReportProblem: { orderId: string; subOrderId: string };
    Claim: { claimId: string };
  }
}

export const ordersRoutes: AreaRoutes = {
  tabs: { Orders: OrdersScreen },
  buyer: {
    Order: OrderScreen,
    ShipmentLines: ShipmentLinesScreen,
    ReportProblem: ReportProblemScreen,
    Claim: ClaimScreen,
  },
  seller: { Claim: ClaimScreen },
};
