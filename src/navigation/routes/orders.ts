import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Order: { orderId: string };
    ReportProblem: { subOrderId: string };
  }
}

export const ordersRoutes: AreaRoutes = {
  buyer: {},
};
