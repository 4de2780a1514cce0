import { countDaysBetween, DAY_MS, toIstDate } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { ListSkeleton } from '../../../components/Skeleton';
import { StatusPill } from '../../../components/StatusPill';
import type { Tone } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMe } from '../../../hooks/useMe';
import { useOpenRfqs } from '../../../hooks/useSellerRfqs';
import type { Schema } from '../../../services/api/types';
import { formatDestination } from '../formatDestination';
import { RfqRow } from '../RfqRow';

const FLAG_TONES = {
  notDeliverable: 'neutral',
  closesToday: 'pending',
  closesTomorrow: 'pending',
  new: 'info',
} as const satisfies Record<string, Tone>;

function getFlag(rfq: Schema<'OpenRfq'>): keyof typeof FLAG_TONES | undefined {
  const now = new Date();
  const remainingDays = countDaysBetween(toIstDate(now), rfq.neededBy);
  if (!rfq.isDeliverable) return 'notDeliverable';
  if (remainingDays === 0) return 'closesToday';
  if (remainingDays === 1) return 'closesTomorrow';
  return now.getTime() - Date.parse(rfq.createdAt) < DAY_MS ? 'new' : undefined;
}

function OpenRfqRow({ rfq }: { rfq: Schema<'OpenRfq'> }): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const flag = getFlag(rfq);
  // No-break spaces make a narrow caption wrap between the destination and the date.
  const neededBy = t('open.neededBy', { date: formatDate(rfq.neededBy) }).replaceAll(' ', '\u00A0');

  return (
    <RfqRow
      rfq={rfq}
      status={flag && <StatusPill label={t(`open.flags.${flag}`)} tone={FLAG_TONES[flag]} />}
      caption={`${formatDestination(rfq)}, ${neededBy}`}
      captionIcon="location-outline"
      action={
        rfq.isDeliverable && (
          <Button
            variant="tinted"
            size="small"
            label={t('send')}
            aria-label={t('open.sendFor', { title: rfq.title })}
            onPress={() => navigation.navigate('QuoteForm', { rfqId: rfq.id })}
          />
        )
      }
      onPress={() => navigation.navigate('SellerRfq', { rfqId: rfq.id })}
    />
  );
}

function NoOpenRfqs(): ReactElement {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const hasNoCategories = useMe().data?.company?.categories.length === 0;

  if (hasNoCategories) {
    const params = { topic: 'technical', message: t('open.noCategories.supportMessage') } as const;
    return (
      <EmptyState
        image="chuck"
        title={t('open.noCategories.title')}
        message={t('open.noCategories.message')}
        action={{ label: t('open.noCategories.action'), onPress: () => navigation.navigate('TicketCreate', params) }}
      />
    );
  }
  return (
    <EmptyState
      image="chuck"
      title={t('open.emptyTitle')}
      message={t('open.emptyMessage')}
      action={{ variant: 'outline', label: t('open.viewCategories'), onPress: () => navigation.navigate('Company') }}
    />
  );
}

export function OpenRfqList({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactElement {
  return (
    <PagedList
      query={useOpenRfqs()}
      onRefresh={onRefresh}
      renderItem={({ item }) => <OpenRfqRow rfq={item} />}
      skeleton={<ListSkeleton imageSize={0} />}
      empty={<NoOpenRfqs />}
    />
  );
}
