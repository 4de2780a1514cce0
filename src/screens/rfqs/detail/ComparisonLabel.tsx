import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';
import type { ColumnScroll } from './useColumnScroll';

/** The comparison's title. When the columns overflow, its arrows move them for users who cannot drag. */
export function ComparisonLabel({ quoteCount, scroll }: { quoteCount: number; scroll: ColumnScroll }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { hasPreviousColumns, hasNextColumns, scrollByPage } = scroll;

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <SectionLabel title={t('comparison.title', { count: quoteCount })} />
      </View>
      {(hasPreviousColumns || hasNextColumns) && (
        <>
          <IconButton
            icon="chevron-back"
            label={t('comparison.previous')}
            isDisabled={!hasPreviousColumns}
            onPress={() => scrollByPage(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('comparison.next')}
            isDisabled={!hasNextColumns}
            onPress={() => scrollByPage(1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: spacing.xs },
  title: { flex: 1 },
});
