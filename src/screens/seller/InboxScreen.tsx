import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { useRefreshQueries } from '../../hooks/useRefreshQueries';
import { useSellerOrderCounts, type SellerOrderFilter } from '../../hooks/useSellerOrders';
import { useOpenRfqCount } from '../../hooks/useSellerRfqs';
import { OpenRfqList } from '../rfqs/seller/OpenRfqList';
import { SentQuoteList } from '../rfqs/seller/SentQuoteList';
import { InboxHeader } from './InboxHeader';
import { SellerOrderList } from './SellerOrderList';

type InboxTab = 'rfqs' | 'orders' | 'quotes';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('seller');
  const [tab, setTab] = useState<InboxTab>('rfqs');
  const [filter, setFilter] = useState<SellerOrderFilter>('all');
  const countsQuery = useSellerOrderCounts();
  const openRfqCount = useOpenRfqCount();
  const refreshInbox = useRefreshQueries(['sellerOrders', 'sellerRfqs']);

  function createOption(value: InboxTab, count?: number): { value: InboxTab; label: string } {
    const name = t(`inbox.tabs.${value}`);
    return { value, label: count ? `${name} ${count}` : name };
  }

  function showOrders(orderFilter: SellerOrderFilter): void {
    setTab('orders');
    setFilter(orderFilter);
  }

  return (
    <Screen
      header={<InboxHeader counts={countsQuery.data} onSelectFilter={showOrders} />}
      dataUpdatedAt={countsQuery.dataUpdatedAt}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            createOption('rfqs', openRfqCount),
            createOption('orders', countsQuery.data?.needingAction),
            createOption('quotes'),
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'rfqs' && <OpenRfqList onRefresh={refreshInbox} />}
      {tab === 'orders' && <SellerOrderList filter={filter} onFilterChange={setFilter} onRefresh={refreshInbox} />}
      {tab === 'quotes' && <SentQuoteList onShowOpenRfqs={() => setTab('rfqs')} onRefresh={refreshInbox} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
