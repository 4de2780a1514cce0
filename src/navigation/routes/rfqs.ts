import type { CategoryId, Unit } from '@dhuri/domain';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    RfqCreate:
      | {
          prefill?: {
            title?: string;
            categoryId?: CategoryId;
            items: { desc: string; spec: string; qty: number; unit: Unit }[];
          };
        }
      | undefined;
    Rfq: { rfqId: string };
    SellerRfq: { rfqId: string };
    QuoteForm: { rfqId: string };
  }
}

export const rfqsRoutes: AreaRoutes = {
  tabs: {},
  buyer: {},
  seller: {},
};
