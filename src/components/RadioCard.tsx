import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RadioMark } from './RadioMark';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Content under the subtitle, such as the reason why the option is disabled. */
  children?: ReactNode;
}

export function RadioCard({
  title,
  subtitle,
  icon,
  isSelected,
  isDisabled = false,
  onPress,
  children,
}: RadioCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={styles.texts}>
        <AppText variant="strong" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {icon && <Icon name={icon} color={isSelected ? 'primary' : 'textSecondary'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg - sizes.border,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.lg - sizes.borderSelected,
    borderWidth: sizes.borderSelected,
    borderColor: colors.primary,
  },
  disabled: { borderColor: colors.hairline, backgroundColor: colors.imageFill },
  texts: { flex: 1, gap: spacing.xs },
});
