import type { RfqStatus } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { Tone } from '../../constants/theme';
import type { Schema } from '../../services/api/types';

type Award = Schema<'RfqAward'>;

const TONES: Record<RfqStatus | Award['status'], Tone> = {
  open: 'neutral',
  quoted: 'info',
  accepted: 'success',
  closed: 'neutral',
  expired: 'neutral',
  orderable: 'pending',
  ordered: 'success',
  lapsed: 'neutral',
};

interface RfqStatusPillProps {
  rfq: { status: RfqStatus; award: Award | null };
  quoteCount: number;
  hasDot?: boolean;
}

export function RfqStatusPill({ rfq, quoteCount, hasDot }: RfqStatusPillProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const status = rfq.award?.status ?? rfq.status;
  const label = status === 'quoted' ? t('quoteCount', { count: quoteCount }) : t(`status.${status}`);
  return <StatusPill label={label} tone={TONES[status]} hasDot={hasDot} />;
}
