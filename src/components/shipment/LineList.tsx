import { formatRupees, formatRupeesExact } from '@dhuri/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProductImage } from '../ProductImage';

const INITIAL_LINE_COUNT = 5;
const ADDED_LINE_COUNT = 25;

export type OrderLine = Schema<'OrderLine'>;

export function LineSummary({ line }: { line: OrderLine }): ReactElement {
  const { formatQuantity } = useFormatters();
  return (
    <View style={styles.line}>
      <ProductImage url={line.thumbnailUrl} />
      <View style={styles.texts}>
        <AppText variant="smallStrong">{line.name}</AppText>
        <View style={styles.amounts}>
          <AppText variant="small" color="textSecondary">
            {`${formatQuantity(line.qty, line.unit)} × ${formatRupees(line.unitPaise)}`}
          </AppText>
          <AppText variant="smallStrong" isTabular>
            {formatRupeesExact(line.qty * line.unitPaise)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/** Renders a sub-order's lines a batch at a time, because it can have 200. */
export function LineList({
  lines,
  renderLine,
}: {
  lines: OrderLine[];
  renderLine: (line: OrderLine) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('orders');
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);

  return (
    <>
      {lines.slice(0, visibleCount).map((line, index) => (
        <View key={index} style={styles.item}>
          {renderLine(line)}
        </View>
      ))}
      {visibleCount < lines.length && (
        <Button
          variant="plain"
          size="small"
          label={t('showMoreItems', { count: lines.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + ADDED_LINE_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
