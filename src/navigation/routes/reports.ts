import { InvoiceMonthScreen } from '../../screens/reports/InvoiceMonthScreen';
import { InvoicesScreen } from '../../screens/reports/InvoicesScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Invoices: undefined;
    /** `month` is YYYY-MM. */
    InvoiceMonth: { month: string };
  }
}

export const reportsRoutes: AreaRoutes = {
  buyer: { Invoices: InvoicesScreen, InvoiceMonth: InvoiceMonthScreen },
};
