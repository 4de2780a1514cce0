import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BADGE_SIZE = 18;
const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must include `count`, which screen readers do not read from the badge. */
  label: string;
  onPress: () => void;
  count?: number;
  color?: ColorName;
  /** Uses the colours for the brand gradient. */
  isOnBrand?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  count = 0,
  color = 'text',
  isOnBrand = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isOnBrand ? 'textInverse' : color} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: isOnBrand ? colors.accent : colors.primary }]}>
          <AppText variant="badge" color={isOnBrand ? 'text' : 'textInverse'} allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: spacing.xs / 2,
    right: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
