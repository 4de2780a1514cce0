import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';
import type { ColumnScroll } from './useColumnScroll';

/** The comparison's title. When the columns overflow, its arrows move them for users who cannot drag. */
export function ComparisonLabel({ scroll }: { scroll: ColumnScroll }): ReactElement {
  const { t } = useTranslation('rfqs');
  const { hasPreviousColumns, hasNextColumns, scrollByPage } = scroll;

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <SectionLabel title={t('comparison.title')} />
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
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1 },
});
