import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  role?: 'button' | 'link';
  'aria-label'?: string;
}

/** An inline action such as "Change". Negative margins keep its full touch target from adding height to a row. */
export function TextButton({ label, onPress, color = 'primary', ...ariaProps }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.target} {...ariaProps}>
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
