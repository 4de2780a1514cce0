import { isRfqOpen } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CartButton } from '../../components/CartButton';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useRfqs } from '../../hooks/useRfqs';
import type { Schema } from '../../services/api/types';
import { RfqRow } from './RfqRow';
import { RfqStatusPill } from './RfqStatusPill';

const FILTERS = ['all', 'open', 'accepted', 'ended'] as const;

function BuyerRfqRow({ rfq }: { rfq: Schema<'RfqSummary'> }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const captionParts = [rfq.reference, t('neededBy', { date: formatDate(rfq.neededBy) })];
  // The pill of an open RFQ already shows the count.
  if (!isRfqOpen(rfq.status) && rfq.quoteCount > 0) captionParts.push(t('quoteCount', { count: rfq.quoteCount }));

  return (
    <RfqRow
      rfq={rfq}
      status={<RfqStatusPill rfq={rfq} quoteCount={rfq.quoteCount} />}
      caption={captionParts.join(' · ')}
      captionIcon="calendar-outline"
      onPress={() => navigation.navigate('Rfq', { rfqId: rfq.id })}
    />
  );
}

/** The buyer's Quotes tab. */
export function RfqListScreen(): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useRfqs(filter === 'all' ? undefined : filter);
  const hasItems = Boolean(query.data?.pages[0]?.items.length);
  const createAction = {
    label: t('list.create'),
    icon: 'add',
    onPress: () => navigation.navigate('RfqCreate'),
  } as const;

  return (
    <Screen
      header={<Header title={t('common:tabs.Quotes')} actions={<CartButton />} />}
      footer={
        (hasItems || !query.data) && <Button variant={query.isLoadingError ? 'tinted' : 'primary'} {...createAction} />
      }
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <View style={styles.filters}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        renderItem={({ item }) => <BuyerRfqRow rfq={item} />}
        skeleton={<ListSkeleton imageSize={0} />}
        empty={
          <EmptyState
            image="chuck"
            title={t(`list.empty.${filter}`)}
            message={t('list.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
