import type { CategoryId } from '@dhuri/domain';
import { CatalogScreen } from '../../screens/catalog/browse/CatalogScreen';
import { BuyAgainScreen } from '../../screens/catalog/buyAgain/BuyAgainScreen';
import { ProductGalleryScreen } from '../../screens/catalog/product/ProductGalleryScreen';
import { ProductScreen } from '../../screens/catalog/product/ProductScreen';
import { createSearchTab, SEARCH_SCREENS } from '../createSearchTab';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    ProductResults: {
      q?: string;
      categoryId?: CategoryId;
      productType?: string;
      sellerId?: string;
      sellerName?: string;
      brand?: string;
    };
    Search: { q?: string } | undefined;
    Product: { productId: string };
    ProductGallery: { productId: string; imageIndex?: number };
    BuyAgain: { orderId?: string } | undefined;
  }
}

export const catalogRoutes: AreaRoutes = {
  tabs: { Catalog: createSearchTab(CatalogScreen) },
  buyer: {
    ...SEARCH_SCREENS,
    Product: ProductScreen,
    ProductGallery: ProductGalleryScreen,
    BuyAgain: BuyAgainScreen,
  },
};
