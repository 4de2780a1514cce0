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

const DEVANAGARI_LETTER = /[\u0900-\u097F]/;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  // Letter spacing breaks the line that joins the letters of a Devanagari word.
  const isDevanagari = typeof textProps.children === 'string' && DEVANAGARI_LETTER.test(textProps.children);

  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isDevanagari && styles.unspaced,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  unspaced: { letterSpacing: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
