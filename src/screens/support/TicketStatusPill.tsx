import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/StatusPill';
import type { Schema } from '../../services/api/types';

interface TicketStatusPillProps {
  status: Schema<'Ticket'>['status'];
  lastSender: Schema<'TicketMessage'>['from'] | undefined;
}

export function TicketStatusPill({ status, lastSender }: TicketStatusPillProps): ReactElement {
  const { t } = useTranslation('support');
  if (status === 'closed') return <StatusPill tone="neutral" label={t('status.closed')} />;
  if (lastSender === 'support') return <StatusPill tone="success" label={t('status.replied')} hasDot />;
  return <StatusPill tone="pending" label={t('status.waiting')} hasDot />;
}
