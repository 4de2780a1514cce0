import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses figures of equal width, for columns of amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      style={[typography[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
