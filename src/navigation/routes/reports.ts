import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Invoices: undefined;
  }
}

export const reportsRoutes: AreaRoutes = {
  buyer: {},
};
