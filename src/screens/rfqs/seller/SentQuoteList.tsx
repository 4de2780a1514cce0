import { formatRupees } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSentQuotes } from '../../../hooks/useSellerRfqs';
import type { Schema } from '../../../services/api/types';
import { RfqRow } from '../RfqRow';
import { QuoteStatusPill } from './QuoteStatusPill';

function SentQuoteRow({ quote }: { quote: Schema<'SentQuote'> }): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { rfq, status, price } = quote;
  const dateText =
    status === 'sent'
      ? t('sent.validUntil', { date: formatDate(quote.validUntil) })
      : t('sent.sentOn', { date: formatDate(quote.sentAt) });

  return (
    <RfqRow
      rfq={rfq}
      status={<QuoteStatusPill status={status} rfqStatus={rfq.status} />}
      caption={`${rfq.reference} · ${dateText}`}
      captionIcon="calendar-outline"
      amount={price ? formatRupees(price.totalPaise) : undefined}
      onPress={() => navigation.navigate('SellerRfq', { rfqId: rfq.id })}
    />
  );
}

interface SentQuoteListProps {
  onShowOpenRfqs: () => void;
  onRefresh: () => Promise<unknown>;
}

export function SentQuoteList({ onShowOpenRfqs, onRefresh }: SentQuoteListProps): ReactElement {
  const { t } = useTranslation('quotes');
  return (
    <PagedList
      query={useSentQuotes()}
      onRefresh={onRefresh}
      renderItem={({ item }) => <SentQuoteRow quote={item} />}
      skeleton={<ListSkeleton imageSize={0} />}
      empty={
        <EmptyState
          image="caliper"
          title={t('sent.emptyTitle')}
          message={t('sent.emptyMessage')}
          action={{ label: t('sent.showOpenRfqs'), onPress: onShowOpenRfqs }}
        />
      }
    />
  );
}
