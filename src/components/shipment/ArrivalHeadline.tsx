import { toIstDate } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { AppText } from '../AppText';

type Arrival = Pick<Schema<'SubOrder'>, 'status' | 'eta' | 'deliveredAt'>;

const COLORS = {
  expected: 'success',
  overdue: 'pending',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'danger',
} satisfies Record<string, ColorName>;

function getArrivalState({ status, eta }: Arrival): keyof typeof COLORS {
  if (status === 'delivered' || status === 'rejected' || status === 'cancelled') return status;
  return toIstDate(new Date()) > eta ? 'overdue' : 'expected';
}

export function ArrivalHeadline({ subOrder }: { subOrder: Arrival }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatWeekdayDate } = useFormatters();
  const state = getArrivalState(subOrder);

  return (
    <AppText aria-live="polite" variant="heading" color={COLORS[state]}>
      {t(`arrival.${state}`, { date: formatWeekdayDate(subOrder.deliveredAt ?? subOrder.eta) })}
    </AppText>
  );
}
