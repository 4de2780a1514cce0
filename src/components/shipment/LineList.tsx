import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { VirtualList } from '../VirtualList';
import type { OrderLine } from './LineSummary';

interface LineListProps {
  lines: OrderLine[];
  renderLine: (line: OrderLine) => ReactElement;
}

/** Every line of a sub-order, numbered and virtualised. */
export function LineList({ lines, renderLine }: LineListProps): ReactElement {
  const { t } = useTranslation('orders');
  const bottomInset = useBottomInset();

  return (
    <VirtualList
      data={lines}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary">
            {t('lines.position', { position: index + 1, lineCount: lines.length })}
          </AppText>
          {renderLine(item)}
        </View>
      )}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
