import { useAppNavigation } from './useAppNavigation';
import { usePrefetchProduct } from './useProducts';

/** Returns a function that opens a product. Its request starts before the screen transition does. */
export function useOpenProduct(): (productId: string) => void {
  const navigation = useAppNavigation();
  const prefetchProduct = usePrefetchProduct();
  return (productId) => {
    prefetchProduct(productId);
    navigation.push('Product', { productId });
  };
}
