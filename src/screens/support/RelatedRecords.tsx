import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ProductImage } from '../../components/ProductImage';
import { sizes } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrder } from '../../hooks/useOrders';
import { useProduct } from '../../hooks/useProducts';
import { bindMeasurements } from '../../utils/bindMeasurements';

export function RelatedOrderRow({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('support');
  const { formatDate } = useFormatters();
  const order = useOrder(orderId).data;

  return (
    <ListRow
      leading={<IconCircle icon="cube-outline" />}
      title={order ? t('order', { reference: order.reference }) : t('create.relatedOrder')}
      subtitle={order && `${formatDate(order.createdAt)} · ${formatRupees(order.totalPaise)}`}
    />
  );
}

export function RelatedProductRow({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation('support');
  const product = useProduct(productId).data;

  return (
    <ListRow
      leading={<ProductImage url={product?.thumbnailUrl ?? null} size={sizes.thumbnail} />}
      title={product ? bindMeasurements(product.name) : t('create.relatedProduct')}
      subtitle={product?.brand}
    />
  );
}
