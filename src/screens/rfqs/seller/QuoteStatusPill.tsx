import type { QuoteStatus, RfqStatus } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/StatusPill';
import type { Tone } from '../../../constants/theme';

const TONES: Record<QuoteStatus, Tone> = { sent: 'info', accepted: 'success', lost: 'neutral', expired: 'neutral' };

interface QuoteStatusPillProps {
  status: QuoteStatus;
  rfqStatus: RfqStatus;
  hasDot?: boolean;
}

export function QuoteStatusPill({ status, rfqStatus, hasDot }: QuoteStatusPillProps): ReactElement {
  const { t } = useTranslation(['quotes', 'rfqs']);
  const label = rfqStatus === 'closed' ? t('rfqs:status.closed') : t(`status.${status}`);
  return <StatusPill label={label} tone={TONES[status]} hasDot={hasDot} />;
}
