import {
  E_WAY_BILL_THRESHOLD_PAISE,
  formatRupees,
  formatRupeesExact,
  getTradeName,
  isSubOrderOpen,
  needsEWayBill,
} from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { Divider } from '../../components/Divider';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { ClaimRow } from '../../components/shipment/ClaimRow';
import { LinePreview } from '../../components/shipment/LinePreview';
import { TrackingNumber } from '../../components/shipment/TrackingNumber';
import { TrackingTimeline } from '../../components/shipment/TrackingTimeline';
import { DetailSkeleton } from '../../components/Skeleton';
import { TotalsBreakdown } from '../../components/TotalsBreakdown';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSellerOrder, type SellerOrder } from '../../hooks/useSellerOrders';
import type { RouteProps } from '../../navigation/types';
import { InvoiceLine } from './InvoiceLine';
import { InvoiceSection } from './InvoiceSection';
import { PartyDetails } from './PartyDetails';
import { SellerOrderActions } from './SellerOrderActions';
import { SellerOrderSheets, type SellerOrderSheet } from './SellerOrderSheets';
import { SellerStatusPill } from './SellerStatusPill';

function SellerOrderContent({ order }: { order: SellerOrder }): ReactElement {
  const { t } = useTranslation('seller');
  const { formatWeekdayDate } = useFormatters();
  const navigation = useAppNavigation();
  const isUnshipped = order.status === 'placed' || order.status === 'accepted';
  const tracking = (
    <>
      <SectionLabel title={t('order.tracking')} />
      <Group isPadded>
        <TrackingTimeline events={order.events} />
        <TrackingNumber courier={order.courier} awb={order.awb} />
      </Group>
    </>
  );

  return (
    <>
      <DetailHeader
        status={<SellerStatusPill status={order.status} hasDot />}
        amount={formatRupeesExact(order.totalPaise)}
        subtitle={`${getTradeName(order.buyer.legalName)} · ${t(`order.paymentMode.${order.paymentMode}`)}`}
        action={
          isSubOrderOpen(order.status) && (
            <AppText variant="smallStrong">{t('order.deliverBy', { date: formatWeekdayDate(order.eta) })}</AppText>
          )
        }
      >
        {isUnshipped && needsEWayBill(order.totalPaise) && (
          <Notice
            tone="pending"
            title={t('order.eWayBill.title')}
            message={t('order.eWayBill.message', { amount: formatRupees(E_WAY_BILL_THRESHOLD_PAISE) })}
          />
        )}
      </DetailHeader>
      {order.claims.length > 0 && (
        <>
          <SectionLabel title={t('order.claims')} />
          <Group hasDividers>
            {order.claims.map((claim) => (
              <ClaimRow key={claim.id} claim={claim} />
            ))}
          </Group>
        </>
      )}
      <InvoiceSection order={order} />
      {!isUnshipped && tracking}
      <SectionLabel title={t('order.items', { count: order.lines.length })} />
      <Group isPadded>
        <LinePreview
          lines={order.lines}
          renderLine={(line) => <InvoiceLine line={line} order={order} />}
          onSeeAll={() => navigation.navigate('SellerOrderLines', { subOrderId: order.id })}
        />
        <Divider />
        <TotalsBreakdown totals={order} lines={order.lines} deliveryStateCode={order.deliveryAddress.stateCode} />
      </Group>
      <PartyDetails order={order} />
      {isUnshipped && tracking}
    </>
  );
}

export function SellerOrderScreen({ route }: RouteProps<'SellerOrder'>): ReactElement {
  const { t } = useTranslation(['seller', 'orders']);
  const { formatFullDate } = useFormatters();
  const query = useSellerOrder(route.params.subOrderId);
  const [openSheet, setOpenSheet] = useState<SellerOrderSheet | null>(null);
  const order = query.data;

  return (
    <Screen
      header={
        <Header
          title={order ? t('orders:title', { reference: order.reference }) : t('orders:untitled')}
          subtitle={order && t('orders:placedOn', { date: formatFullDate(order.orderedAt) })}
        />
      }
      footer={order && isSubOrderOpen(order.status) && <SellerOrderActions order={order} onOpenSheet={setOpenSheet} />}
      dataUpdatedAt={query.dataUpdatedAt}
      offlineMessage={order && isSubOrderOpen(order.status) ? t('order.offline') : undefined}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(loadedOrder) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <SellerOrderContent order={loadedOrder} />
            </ScrollContent>
            <SellerOrderSheets order={loadedOrder} openSheet={openSheet} onClose={() => setOpenSheet(null)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
