import { isRfqOpen } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Group } from '../../../components/Group';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import type { Schema } from '../../../services/api/types';
import { isLongList } from '../lines/isLongList';
import { RfqItemList } from '../lines/RfqItemList';
import { ComparisonLabel } from './ComparisonLabel';
import { ComparisonTable } from './ComparisonTable';
import { QuoteBreakdown } from './QuoteBreakdown';
import { RfqHeading } from './RfqHeading';
import { SellerNames } from './SellerNames';
import { useColumnScroll } from './useColumnScroll';
import { useComparisonColumns } from './useComparisonColumns';
import { useComparisonRows } from './useComparisonRows';
import { WithdrawRfqButton } from './WithdrawRfqButton';

/** The seller names are pinned while the top of the screen is further than this from both ends of the table. */
const PINNING_INSET = 96;
const ITEM_VIEWS = ['prices', 'details'] as const;

interface RfqContentProps {
  rfq: Schema<'Rfq'>;
  /** Undefined when the RFQ has no quote. */
  selectedQuote: Schema<'ComparedQuote'> | undefined;
  onSelectQuote: (quoteId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** A short RFQ compares its unit prices above the totals. A long one compares them in the item list, at the end. */
export function RfqContent({ rfq, selectedQuote, onSelectQuote, onRefresh }: RfqContentProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const columns = useComparisonColumns(rfq.quotes, selectedQuote?.id, onSelectQuote);
  const columnScroll = useColumnScroll(columns.length, columns[0]?.width ?? 0);
  const { getItemRow, termRows } = useComparisonRows(rfq);
  const [itemView, setItemView] = useState<(typeof ITEM_VIEWS)[number]>('prices');
  const [tableLayout, setTableLayout] = useState({ y: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [areNamesPinned, setAreNamesPinned] = useState(false);

  const tableProps = { columns, offset: columnScroll.offset };
  const isLong = isLongList(rfq.items.length);
  const hasItemViews = isLong && selectedQuote !== undefined;
  const isComparingInList = hasItemViews && itemView === 'prices';

  function updatePinning(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = event.nativeEvent.contentOffset;
    const isInTable = y > tableLayout.y + PINNING_INSET && y < tableLayout.y + tableLayout.height - PINNING_INSET;
    setAreNamesPinned(isInTable || (isComparingInList && y > headerHeight));
  }

  const withdrawButton = isRfqOpen(rfq.status) && <WithdrawRfqButton rfqId={rfq.id} />;

  const header = (
    <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
      <RfqHeading rfq={rfq} />
      {selectedQuote && (
        <>
          <ComparisonLabel quoteCount={columns.length} scroll={columnScroll} />
          <View onLayout={(event) => setTableLayout(event.nativeEvent.layout)}>
            <Group>
              <ComparisonTable
                {...tableProps}
                rows={isLong ? termRows : [...rfq.items.map(getItemRow), ...termRows]}
                hasSellerRow
              />
            </Group>
          </View>
          <QuoteBreakdown quote={selectedQuote} deliveryStateCode={rfq.stateCode} />
        </>
      )}
      {isLong && withdrawButton}
      <SectionLabel title={t('itemCount', { count: rfq.items.length })} />
      {hasItemViews && (
        <View style={styles.views}>
          <SegmentedControl
            options={ITEM_VIEWS.map((value) => ({ value, label: t(`detail.itemViews.${value}`) }))}
            value={itemView}
            onChange={setItemView}
          />
        </View>
      )}
    </View>
  );

  const renderPriceRow = (item: Schema<'RfqItem'>, index: number) => (
    <ComparisonTable {...tableProps} rows={[getItemRow(item, index)]} />
  );

  return (
    <GestureDetector gesture={columnScroll.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <RfqItemList
          items={rfq.items}
          quoteLines={selectedQuote?.lines}
          renderRow={isComparingInList ? renderPriceRow : undefined}
          header={
            <>
              {header}
              {isComparingInList && <SellerNames {...tableProps} />}
            </>
          }
          footer={!isLong && withdrawButton}
          onScroll={updatePinning}
          onRefresh={onRefresh}
        />
        {areNamesPinned && <SellerNames {...tableProps} isPinned />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  views: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
