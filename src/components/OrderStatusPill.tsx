import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../constants/theme';
import type { OrderSummary } from '../hooks/useOrders';
import { StatusPill } from './StatusPill';

const STATUS_TONES: Record<OrderSummary['status'], Tone> = {
  payment_pending: 'pending',
  placed: 'info',
  partially_shipped: 'info',
  completed: 'success',
  cancelled: 'danger',
};

interface OrderStatusPillProps {
  order: Pick<OrderSummary, 'status' | 'isFullyShipped'>;
  hasDot?: boolean;
}

export function OrderStatusPill({ order: { status, isFullyShipped }, hasDot }: OrderStatusPillProps): ReactElement {
  const { t } = useTranslation('cart');
  const labelKey = status === 'partially_shipped' && isFullyShipped ? 'shipped' : status;
  return <StatusPill label={t(`orderStatus.${labelKey}`)} tone={STATUS_TONES[status]} hasDot={hasDot} />;
}
