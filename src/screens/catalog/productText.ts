import type { TFunction } from 'i18next';
import type { Schema } from '../../services/api/types';
import type { Formatters } from '../../utils/formatters';

type ProductSummary = Schema<'ProductSummary'>;

const ROW_SPEC_COUNT = 2;

export function getProductTitle({ brand, name }: Pick<ProductSummary, 'brand' | 'name'>): string {
  return name.toLowerCase().includes(brand.toLowerCase()) ? name : `${brand} ${name}`;
}

/** The most decisive specifications that the name does not already state. */
export function listKeySpecs({ name, specs }: Pick<ProductSummary, 'name' | 'specs'>): ProductSummary['specs'] {
  return specs.filter((spec) => !name.toLowerCase().includes(spec.value.toLowerCase())).slice(0, ROW_SPEC_COUNT);
}

/** Returns null when there is no estimate, because the pin code is unknown or the product is out of stock. */
export function describeDelivery(
  { delivery, stock }: ProductSummary,
  t: TFunction<'catalog'>,
  formatters: Formatters,
): string | null {
  if (!delivery || stock === 0) return null;
  return delivery.isDeliverable
    ? t('delivery.by', { date: formatters.formatWeekdayDate(delivery.eta) })
    : t('delivery.unavailableShort');
}
