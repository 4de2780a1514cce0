import { formatRupeesExact } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { GroupGap } from '../../components/Divider';
import { Header } from '../../components/Header';
import { OrderStatusPill } from '../../components/OrderStatusPill';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { DetailSkeleton } from '../../components/Skeleton';
import { UnpaidOrderPanel } from '../../components/UnpaidOrderPanel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrder } from '../../hooks/useOrders';
import type { RouteProps } from '../../navigation/types';
import type { Schema } from '../../services/api/types';
import { OrderDetails } from './OrderDetails';
import { RefundNotice } from './RefundNotice';
import { ShipmentSection } from './ShipmentSection';

function OrderSummary({ order }: { order: Schema<'Order'> }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isConfirmed = order.confirmedAt !== null;
  const hasProducts = order.subOrders.some(({ lines }) => lines.some((line) => line.productId !== null));
  const facts = [
    t(`payment.${isConfirmed ? order.paymentMode : 'unpaid'}`),
    order.poNumber && t('poNumber', { poNumber: order.poNumber }),
  ];

  return (
    <DetailHeader
      status={<OrderStatusPill order={order} hasDot />}
      amount={formatRupeesExact(order.totalPaise)}
      subtitle={facts.filter(Boolean).join(' · ')}
      action={
        isConfirmed &&
        hasProducts && (
          <Button
            variant="tinted"
            size="small"
            icon="repeat"
            label={t('buyAgain')}
            onPress={() => navigation.navigate('BuyAgain', { orderId: order.id })}
          />
        )
      }
    >
      {order.refunds.length > 0 &&
        order.refunds.map((refund) => (
          <RefundNotice key={refund.id} refund={refund} title={t('refund.extraPayment')} />
        ))}
    </DetailHeader>
  );
}

export function OrderScreen({ route }: RouteProps<'Order'>): ReactElement {
  const { t } = useTranslation('orders');
  const { formatFullDate } = useFormatters();
  const query = useOrder(route.params.orderId);
  const title = query.data ? t('title', { reference: query.data.reference }) : t('untitled');
  const subtitle = query.data && t('placedOn', { date: formatFullDate(query.data.createdAt) });

  return (
    <Screen header={<Header title={title} subtitle={subtitle} />} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(order) => (
          <ScrollContent onRefresh={query.refetch}>
            <OrderSummary order={order} />
            {order.confirmedAt === null && <GroupGap />}
            <UnpaidOrderPanel order={order} />
            {order.subOrders.map((subOrder, index) => (
              <ShipmentSection key={subOrder.id} order={order} subOrder={subOrder} position={index + 1} />
            ))}
            <OrderDetails order={order} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
