import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSignOut } from '../../hooks/useSignOut';

/** Sign-out and deletion, for users who do not have the Account tab yet. It sits at the bottom of its parent. */
export function AccountExitActions(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const signOut = useSignOut();

  return (
    <View style={styles.row}>
      <TextButton label={t('signOut')} color="textSecondary" onPress={signOut} />
      <TextButton label={t('deleteData')} color="textSecondary" onPress={() => navigation.navigate('DeleteData')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: 'auto',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
