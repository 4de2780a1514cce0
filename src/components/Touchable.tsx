import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` suits full-width rows, and `fade` everything else. */
  feedback?: 'fade' | 'highlight';
}

/** A Pressable that shows its pressed state and defaults to the button role. */
export function Touchable({ style, feedback = 'fade', ...pressableProps }: TouchableProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles[feedback]]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  fade: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.imageFill },
});
