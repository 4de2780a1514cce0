import { formatPhone } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { formatAddress } from '../../utils/formatAddress';

export function OrderDetails({ order }: { order: Schema<'Order'> }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const { deliveryAddress: address, buyer, contactName, contactPhone } = order;
  const contact = [contactName, contactPhone && formatPhone(contactPhone)].filter(Boolean).join(' · ');
  const placedBy = order.isPlacedByDeleted ? t('details.deletedUser') : order.placedByName;

  return (
    <>
      <SectionLabel title={t('details.title')} />
      <Group hasDividers>
        <ListRow
          icon="location-outline"
          title={t('details.deliverTo', { label: address.label })}
          subtitle={[formatAddress(address), contact].filter(Boolean).join('\n')}
        />
        <ListRow icon="receipt-outline" title={buyer.legalName} subtitle={`GSTIN ${buyer.gstin}`} />
        {placedBy && (
          <ListRow
            icon="person-outline"
            title={t('details.placedBy', { name: placedBy })}
            subtitle={formatDateTime(order.createdAt)}
          />
        )}
        {order.paymentRef && (
          <ListRow icon="card-outline" title={t('details.paymentRef')} subtitle={order.paymentRef} />
        )}
      </Group>
      <GroupGap />
      <Group>
        <ListRow
          icon="headset-outline"
          title={t('details.getHelp')}
          onPress={() => navigation.navigate('TicketCreate', { topic: 'order_issue', orderId: order.id })}
        />
      </Group>
    </>
  );
}
