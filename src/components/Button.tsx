import { use, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities, radii, sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';

interface VariantColors {
  text: ColorName;
  fill?: ColorName;
  pressedFill: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'textInverse', fill: 'primary', pressedFill: 'primaryPressed' },
  tinted: { text: 'primary', fill: 'primaryTint', pressedFill: 'infoFill' },
  outline: { text: 'text', fill: 'surface', pressedFill: 'imageFill', border: 'inputBorder' },
  plain: { text: 'primary', pressedFill: 'primaryTint' },
  danger: { text: 'danger', fill: 'dangerFill', pressedFill: 'imageFill' },
} satisfies Record<string, VariantColors>;

const SMALL_HEIGHT = 36;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, when several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { text, fill, pressedFill, border }: VariantColors = VARIANTS[variant];
  const isInRow = use(IsInButtonRowContext);

  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isInRow && styles.targetInRow, isDisabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.body,
            styles[size],
            isInRow && styles.bodyInRow,
            { backgroundColor: pressed ? colors[pressedFill] : fill && colors[fill] },
            border && { borderWidth: sizes.border, borderColor: colors[border] },
          ]}
        >
          <View style={[styles.content, isLoading && styles.hidden]}>
            {icon && <Icon name={icon} color={text} size={sizes.iconMedium} />}
            <AppText variant={size === 'small' ? 'strong' : 'button'} color={text} align="center" style={styles.label}>
              {label}
            </AppText>
          </View>
          {isLoading && <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  targetInRow: { flex: 1 },
  bodyInRow: { flexGrow: 1 },
  body: { justifyContent: 'center', paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.control, borderRadius: radii.card },
  small: { minHeight: SMALL_HEIGHT, borderRadius: radii.input },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
