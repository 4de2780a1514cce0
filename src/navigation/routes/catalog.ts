import type { CategoryId } from '@dhuri/domain';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    ProductResults: { q?: string; categoryId?: CategoryId; productType?: string; sellerId?: string; brand?: string };
    Search: { q?: string } | undefined;
    Product: { productId: string };
    ProductGallery: { productId: string; imageIndex?: number };
    BuyAgain: { orderId?: string } | undefined;
  }
}

export const catalogRoutes: AreaRoutes = {
  tabs: {},
  buyer: {},
};
