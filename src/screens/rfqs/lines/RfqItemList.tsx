import { formatRupees, type Unit } from '@dhuri/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { VirtualList, type VirtualListProps } from '../../../components/VirtualList';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { useDescribeItem } from './useDescribeItem';

type Item = Schema<'RfqItem'>;
type QuoteLine = Schema<'Quote'>['lines'][number];

function LinePrice({ line, unit }: { line: QuoteLine; unit: Unit }): ReactElement {
  const { getUnitName } = useFormatters();
  return (
    <View style={styles.price}>
      <AppText variant="strong" isTabular>
        {formatRupees(line.unitPaise)}
        <AppText variant="caption" color="textSecondary">{` / ${getUnitName(unit)}`}</AppText>
      </AppText>
      <AppText variant="caption" color="textSecondary">{`GST ${line.gstRatePct}%`}</AppText>
      <AppText variant="caption" color="textSecondary">{`HSN ${line.hsn}`}</AppText>
    </View>
  );
}

const ItemRow = memo(function ItemRow({ item, line }: { item: Item; line: QuoteLine | undefined }): ReactElement {
  const describeItem = useDescribeItem();
  return (
    <View style={styles.row}>
      <ListRow
        title={item.desc}
        subtitle={describeItem(item)}
        trailing={line && <LinePrice line={line} unit={item.unit} />}
      />
    </View>
  );
});

interface RfqItemListProps extends Pick<VirtualListProps<Item>, 'onRefresh' | 'onScroll'> {
  items: Item[];
  /** Adds each item's quoted unit price, GST rate and HSN. */
  quoteLines?: QuoteLine[];
  /** Replaces the default row. */
  renderRow?: (item: Item, index: number) => ReactElement;
  header: ReactNode;
  footer: ReactNode;
}

/** A screen's scrolling content: the virtualised items of an RFQ between `header` and `footer`. */
export function RfqItemList({
  items,
  quoteLines,
  renderRow,
  header,
  footer,
  ...listProps
}: RfqItemListProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <VirtualList
      data={items}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item, index }) => renderRow?.(item, index) ?? <ItemRow item={item} line={quoteLines?.[index]} />}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={
        <>
          <Divider />
          {footer}
        </>
      }
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface, borderTopWidth: sizes.border, borderTopColor: colors.hairline },
  price: { alignItems: 'flex-end' },
});
