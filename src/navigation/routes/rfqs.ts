import type { CategoryId, Unit } from '@dhuri/domain';
import { RfqCreateScreen } from '../../screens/rfqs/create/RfqCreateScreen';
import { RfqScreen } from '../../screens/rfqs/detail/RfqScreen';
import { RfqListScreen } from '../../screens/rfqs/RfqListScreen';
import { QuoteFormScreen } from '../../screens/rfqs/seller/QuoteFormScreen';
import { SellerRfqScreen } from '../../screens/rfqs/seller/SellerRfqScreen';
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
  tabs: { Quotes: RfqListScreen },
  buyer: { RfqCreate: RfqCreateScreen, Rfq: RfqScreen },
  seller: { SellerRfq: SellerRfqScreen, QuoteForm: QuoteFormScreen },
};
