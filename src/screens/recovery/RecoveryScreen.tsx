import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../constants/theme';

/** Replaces the whole app after a render error, so it must not depend on any provider. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('system');

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="dark" />
      <EmptyState
        image="cone"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
});
