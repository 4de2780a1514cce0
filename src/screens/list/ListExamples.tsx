import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, sizes, spacing } from '../../constants/theme';

const EXAMPLES = [
  { source: 'chat', icon: 'chatbubble-outline' },
  { source: 'spreadsheet', icon: 'grid-outline' },
  { source: 'trade', icon: 'language-outline' },
] as const;

export function ListExamples(): ReactElement {
  const { t } = useTranslation('list');
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="sectionLabel" color="textSecondary">
        {t('examples.title')}
      </AppText>
      {EXAMPLES.map(({ source, icon }) => (
        <View key={source} accessible style={styles.row}>
          <Icon name={icon} color="primary" size={sizes.iconMedium} />
          <View style={styles.texts}>
            <AppText variant="smallStrong">{t(`examples.${source}.line`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`examples.${source}.caption`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.imageFill },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
