import { getTierUnitPaise } from '@dhuri/domain';
import type { Schema } from '../../../services/api/types';

type ReorderStatus =
  | { isAvailable: false; reason: 'discontinued' | 'outOfStock' | 'undeliverable' }
  | {
      isAvailable: true;
      product: Schema<'ProductSummary'>;
      /** The last quantity, or the stock if that is lower. */
      defaultQty: number;
      /** Compared at the last quantity, so that a change of tier is not reported as a change of price. */
      priceChangePaise: number;
    };

export function getReorderStatus({ product, lastPurchase }: Schema<'ReorderItem'>): ReorderStatus {
  if (!product) return { isAvailable: false, reason: 'discontinued' };
  if (product.stock === 0) return { isAvailable: false, reason: 'outOfStock' };
  if (product.delivery?.isDeliverable === false) return { isAvailable: false, reason: 'undeliverable' };
  return {
    isAvailable: true,
    product,
    defaultQty: Math.min(lastPurchase.qty, product.stock),
    priceChangePaise: getTierUnitPaise(product.priceTiers, lastPurchase.qty) - lastPurchase.unitPaise,
  };
}
