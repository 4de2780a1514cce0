import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="smallStrong" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.input },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
