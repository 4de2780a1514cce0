import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 52;

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Replaces `icon`, for a thumbnail or an avatar. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  /** Replaces the chevron that a pressable row has. Null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />)}
      <View style={styles.texts}>
        <AppText variant={subtitle ? 'strong' : 'bodyMedium'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" color="textSecondary">
          {value}
        </AppText>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" color="textSecondary" size={sizes.iconMedium} /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
});
