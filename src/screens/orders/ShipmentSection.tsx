import { formatRupees, isSubOrderActive } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { ArrivalHeadline } from '../../components/shipment/ArrivalHeadline';
import { ClaimRow } from '../../components/shipment/ClaimRow';
import { TrackingNumber } from '../../components/shipment/TrackingNumber';
import { TrackingTimeline } from '../../components/shipment/TrackingTimeline';
import { spacing } from '../../constants/theme';
import type { Schema } from '../../services/api/types';
import { RefundNotice } from './RefundNotice';
import { ShipmentActions } from './ShipmentActions';
import { ShipmentItems } from './ShipmentItems';
import { ShipmentSummary } from './ShipmentSummary';

interface ShipmentSectionProps {
  order: Schema<'Order'>;
  subOrder: Schema<'SubOrder'>;
  /** Counts from 1. */
  position: number;
}

export function ShipmentSection({ order, subOrder, position }: ShipmentSectionProps): ReactElement {
  const { t } = useTranslation('orders');
  const shipmentCount = order.subOrders.length;
  const isConfirmed = order.confirmedAt !== null;
  const title = shipmentCount > 1 ? t('shipment.numbered', { position, total: shipmentCount }) : t('shipment.single');

  return (
    <View role="group" aria-label={title}>
      <SectionLabel title={title} />
      <Group hasDividers>
        <View style={styles.body}>
          <ShipmentSummary subOrder={subOrder} />
          {isConfirmed && (
            <>
              <ArrivalHeadline subOrder={subOrder} />
              <TrackingTimeline events={subOrder.events} />
              <TrackingNumber courier={subOrder.courier} awb={subOrder.awb} />
              {subOrder.creditReleasedPaise > 0 && (
                <Notice
                  tone="success"
                  message={t('refund.creditReleased', { amount: formatRupees(subOrder.creditReleasedPaise) })}
                />
              )}
              {subOrder.refunds.map((refund) => (
                <RefundNotice key={refund.id} refund={refund} />
              ))}
              {(isSubOrderActive(subOrder.status) || subOrder.invoice) && (
                <ShipmentActions orderId={order.id} subOrder={subOrder} />
              )}
            </>
          )}
        </View>
        {subOrder.claims.map((claim) => (
          <ClaimRow key={claim.id} claim={claim} />
        ))}
        <ShipmentItems order={order} subOrder={subOrder} />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
});
