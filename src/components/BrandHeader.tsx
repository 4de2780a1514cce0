import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { BrandGradient } from './BrandGradient';

/** The gradient header of a role's first screen. It extends under the status bar, whose icons it turns light. */
export function BrandHeader({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }, style]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.sm },
});
