import type { CategoryId } from '@dhuri/domain';
import { CatalogScreen } from '../../screens/catalog/browse/CatalogScreen';
import { SearchScreen } from '../../screens/catalog/browse/SearchScreen';
import { BuyAgainScreen } from '../../screens/catalog/buyAgain/BuyAgainScreen';
import { ProductGalleryScreen } from '../../screens/catalog/product/ProductGalleryScreen';
import { ProductScreen } from '../../screens/catalog/product/ProductScreen';
import { ProductResultsScreen } from '../../screens/catalog/results/ProductResultsScreen';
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
  tabs: { Catalog: CatalogScreen },
  buyer: {
    Search: SearchScreen,
    ProductResults: ProductResultsScreen,
    Product: ProductScreen,
    ProductGallery: ProductGalleryScreen,
    BuyAgain: BuyAgainScreen,
  },
};
