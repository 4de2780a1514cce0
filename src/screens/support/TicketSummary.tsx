import { formatWholeNumber, sumValues } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupGap } from '../../components/Divider';
import { Group } from '../../components/Group';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Ticket } from '../../hooks/useTickets';
import { bindMeasurements } from '../../utils/bindMeasurements';

/** The order, product and delivery schedule that a ticket is about. Only a buyer has screens for the first two. */
export function TicketSummary({ ticket: { order, product, schedule } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const navigation = useAppNavigation();
  const isBuyer = useSession().user?.role === 'buyer';
  const { formatWeekdayDate, formatQuantity } = useFormatters();
  const formatQty = (qty: number) => (product ? formatQuantity(qty, product.unit) : formatWholeNumber(qty));

  return (
    <>
      {(order ?? product) && (
        <>
          <GroupGap />
          <Group hasDividers>
            {order && (
              <ListRow
                icon="cube-outline"
                title={t('order', { reference: order.reference })}
                onPress={isBuyer ? () => navigation.navigate('Order', { orderId: order.id }) : undefined}
              />
            )}
            {product && (
              <ListRow
                icon="pricetag-outline"
                title={bindMeasurements(product.name)}
                onPress={isBuyer ? () => navigation.navigate('Product', { productId: product.id }) : undefined}
              />
            )}
          </Group>
        </>
      )}
      {schedule.length > 0 && (
        <>
          <SectionLabel title={t('schedule.title')} />
          <Group hasDividers>
            {schedule.map(({ date, qty }, index) => (
              <KeyValueRow key={index} label={formatWeekdayDate(date)} value={formatQty(qty)} />
            ))}
            {schedule.length > 1 && (
              <KeyValueRow
                label={t('common:totals.total')}
                value={formatQty(sumValues(schedule.map(({ qty }) => qty)))}
              />
            )}
          </Group>
        </>
      )}
    </>
  );
}
