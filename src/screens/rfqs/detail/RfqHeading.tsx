import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { DetailHeader } from '../../../components/DetailHeader';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { formatDestination } from '../formatDestination';
import { RfqStatusPill } from '../RfqStatusPill';

type Rfq = Schema<'Rfq'>;

function useStatusMessage({ status, award, categoryId }: Rfq): string | undefined {
  const { t } = useTranslation('rfqs');
  const { formatDateTime, getCategoryName } = useFormatters();

  if (award?.status === 'orderable') {
    // The deadline is exclusive: midnight reads better as 11:59 pm on the day before.
    return t('detail.notices.orderable', { deadline: formatDateTime(Date.parse(award.orderDeadline) - 1) });
  }
  if (award?.status === 'lapsed') return t('detail.notices.lapsed');
  if (status === 'open') return t('detail.notices.open', { category: getCategoryName(categoryId) });
  if (status === 'closed' || status === 'expired') return t(`detail.notices.${status}`);
  return undefined;
}

export function RfqHeading({ rfq }: { rfq: Rfq }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { formatWeekdayDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusMessage = useStatusMessage(rfq);
  const attachmentCount = rfq.attachments.length;

  return (
    <>
      <DetailHeader
        status={<RfqStatusPill rfq={rfq} quoteCount={rfq.quotes.length} hasDot />}
        title={rfq.title}
        subtitle={`${t('neededBy', { date: formatWeekdayDate(rfq.neededBy) })} · ${formatDestination(rfq)}`}
        action={
          attachmentCount > 0 && (
            <TextButton label={t('attachmentCount', { count: attachmentCount })} onPress={() => setIsSheetOpen(true)} />
          )
        }
      >
        {statusMessage && (
          <Notice
            tone={rfq.status === 'open' || rfq.award?.status === 'orderable' ? 'info' : 'neutral'}
            message={statusMessage}
          />
        )}
      </DetailHeader>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('attachments')}>
        <AttachmentList attachments={rfq.attachments} />
      </Sheet>
    </>
  );
}
