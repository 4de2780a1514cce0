import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';

export function RefundNotice({ refund, title }: { refund: Schema<'Refund'>; title?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatters();
  const { status, amountPaise, paidAt, createdAt } = refund;

  return (
    <Notice
      tone={status === 'paid' ? 'success' : 'info'}
      icon={status === 'paid' ? 'checkmark-circle' : 'time-outline'}
      title={title}
      message={t(`refund.status.${status}`, {
        amount: formatRupees(amountPaise),
        date: formatDate(paidAt ?? createdAt),
      })}
    />
  );
}
