import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** Replaces the title and fills the width, for a search field. */
  children?: ReactNode;
  /** A row under the title, for filter chips. */
  bottom?: ReactNode;
  /** Replaces the default action of the back button, which every screen except a stack's first has. */
  onBack?: () => void;
}

function useHasPreviousScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
}

export function Header({ title, subtitle, actions, children, bottom, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasBackButton = useHasPreviousScreen();
  const sideStyle = children ? styles.compactSide : styles.side;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={sideStyle}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack ?? navigation.goBack} />
          )}
        </View>
        {children ? (
          <View style={styles.content}>{children}</View>
        ) : (
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" align="center" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        )}
        <View style={[sideStyle, styles.actions]}>{actions}</View>
      </View>
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface, borderBottomWidth: sizes.border, borderBottomColor: colors.hairline },
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  compactSide: { flexDirection: 'row', minWidth: spacing.sm },
  actions: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
  content: { flex: 1 },
});
