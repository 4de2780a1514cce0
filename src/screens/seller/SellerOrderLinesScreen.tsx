import { getTradeName } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { LineList } from '../../components/shipment/LineList';
import { useSellerOrder } from '../../hooks/useSellerOrders';
import type { RouteProps } from '../../navigation/types';
import { InvoiceLine } from './InvoiceLine';

export function SellerOrderLinesScreen({ route }: RouteProps<'SellerOrderLines'>): ReactElement {
  const { t } = useTranslation('orders');
  const query = useSellerOrder(route.params.subOrderId);
  const subtitle = query.data && `${query.data.reference} · ${getTradeName(query.data.buyer.legalName)}`;

  return (
    <Screen
      header={<Header title={t('lines.title')} subtitle={subtitle} />}
      background="surface"
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query}>
        {(order) => <LineList lines={order.lines} renderLine={(line) => <InvoiceLine line={line} order={order} />} />}
      </QueryContent>
    </Screen>
  );
}
