import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 34;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `radio` and `checkbox` report `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  ...ariaProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...ariaProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
        <AppText variant="smallMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
