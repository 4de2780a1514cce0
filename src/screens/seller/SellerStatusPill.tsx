import type { SubOrderStatus } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { Tone } from '../../constants/theme';

const TONES: Record<SubOrderStatus, Tone> = {
  placed: 'pending',
  accepted: 'pending',
  shipped: 'info',
  in_transit: 'info',
  delivered: 'success',
  rejected: 'danger',
  cancelled: 'danger',
};

/** Names a sub-order's status by what the seller must do next. */
export function SellerStatusPill({ status, hasDot }: { status: SubOrderStatus; hasDot?: boolean }): ReactElement {
  const { t } = useTranslation('seller');
  return <StatusPill label={t(`status.${status}`)} tone={TONES[status]} hasDot={hasDot} />;
}
