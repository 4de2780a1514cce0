import { getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { LineList } from '../../components/shipment/LineList';
import { useOrder } from '../../hooks/useOrders';
import type { RouteProps } from '../../navigation/types';
import { ProductLine } from './ProductLine';

export function ShipmentLinesScreen({ route }: RouteProps<'ShipmentLines'>): ReactElement {
  const { t } = useTranslation('orders');
  const { orderId, subOrderId } = route.params;
  const query = useOrder(orderId);
  const subOrder = query.data?.subOrders.find(({ id }) => id === subOrderId);
  const subtitle = query.data && subOrder && `${query.data.reference} · ${getTradeName(subOrder.seller.legalName)}`;

  return (
    <Screen
      header={<Header title={t('lines.title')} subtitle={subtitle} />}
      background="surface"
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query}>
        {() => subOrder && <LineList lines={subOrder.lines} renderLine={(line) => <ProductLine line={line} />} />}
      </QueryContent>
    </Screen>
  );
}
