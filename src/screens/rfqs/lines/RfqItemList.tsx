import { formatRupees, type Unit } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schema } from '../../../services/api/types';
import { RevealLinesButton } from './RevealLinesButton';
import { useDescribeItem } from './useDescribeItem';
import { useRevealedLines } from './useRevealedLines';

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

interface RfqItemListProps {
  items: Schema<'RfqItem'>[];
  /** Adds each item's quoted unit price, GST rate and HSN. */
  quoteLines?: QuoteLine[];
}

export function RfqItemList({ items, quoteLines }: RfqItemListProps): ReactElement {
  const { t } = useTranslation('rfqs');
  const describeItem = useDescribeItem();
  const lines = useRevealedLines(items.length);

  return (
    <>
      <SectionLabel title={t('itemCount', { count: items.length })} />
      <Group hasDividers>
        {items.slice(0, lines.revealedCount).map((item, index) => {
          const line = quoteLines?.[index];
          return (
            <ListRow
              key={index}
              title={item.desc}
              subtitle={describeItem(item)}
              trailing={line && <LinePrice line={line} unit={item.unit} />}
            />
          );
        })}
        {lines.hiddenCount > 0 && <RevealLinesButton lines={lines} />}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
});
