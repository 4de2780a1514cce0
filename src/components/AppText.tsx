import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fontWeights, typography, type ColorName, type TextVariant } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses figures of equal width, for columns of amounts. */
  isTabular?: boolean;
}

/** Leaves room for the vowel signs above and below a letter, which a phone clips at the line box. */
const MIN_DEVANAGARI_LINE_SCALE = 1.4;
const DEVANAGARI_LETTER = /[\u0900-\u097F]/;

function hasDevanagari(children: ReactNode): boolean {
  return [children].flat().some((child) => typeof child === 'string' && DEVANAGARI_LETTER.test(child));
}

/**
 * Inter has no Devanagari, and a fallback font ignores the weight of an Inter font file, so the system font is used.
 * Letter spacing would break the line that joins the letters of a word.
 */
function getDevanagariStyle(variant: TextVariant): TextStyle {
  // The section label's small size relies on capital letters, which Devanagari does not have.
  const { fontFamily, fontSize, lineHeight } = typography[variant === 'sectionLabel' ? 'smallStrong' : variant];
  return {
    fontFamily: 'System',
    fontWeight: fontWeights[fontFamily],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * MIN_DEVANAGARI_LINE_SCALE)),
    letterSpacing: 0,
  };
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
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        hasDevanagari(textProps.children) && getDevanagariStyle(variant),
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
