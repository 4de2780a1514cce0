import { formatRupees, getTierUnitPaise, getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/Group';
import { SectionLabel } from '../../../components/SectionLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { ProductLinkRow } from '../ProductLinkRow';
import { describeDelivery } from '../productText';

interface OtherSellersProps {
  products: Schema<'ProductSummary'>[];
  /** The offers are priced at this quantity, so that they compare with the price above. */
  qty: number;
}

export function OtherSellers({ products, qty }: OtherSellersProps): ReactElement | null {
  const { t } = useTranslation('catalog');
  const formatters = useFormatters();
  if (products.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('product.otherSellers')} />
      <Group hasDividers>
        {products.map((product) => {
          const availability = product.stock === 0 ? t('stock.none') : describeDelivery(product, t, formatters);
          return (
            <ProductLinkRow
              key={product.id}
              product={product}
              title={`${product.brand} · ${formatRupees(getTierUnitPaise(product.priceTiers, qty))}`}
              subtitle={[getTradeName(product.seller.name), availability].filter(Boolean).join(' · ')}
            />
          );
        })}
      </Group>
    </>
  );
}
