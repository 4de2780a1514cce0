import { formatRupees, formatRupeesExact } from '@dhuri/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schema } from '../../services/api/types';
import { bindMeasurements } from '../../utils/bindMeasurements';
import { AppText } from '../AppText';
import { ProductImage } from '../ProductImage';

export type OrderLine = Schema<'OrderLine'>;

export function LineSummary({ line }: { line: OrderLine }): ReactElement {
  const { formatQuantity } = useFormatters();
  return (
    <View style={styles.line}>
      <ProductImage url={line.thumbnailUrl} />
      <View style={styles.texts}>
        <AppText variant="smallStrong">{bindMeasurements(line.name)}</AppText>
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
