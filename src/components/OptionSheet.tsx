import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { RadioMark } from './RadioMark';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A sheet with one choice among `options`. Choosing closes it. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet isFullBleed {...sheetProps}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          feedback="highlight"
          onPress={() => selectOption(option)}
          style={styles.option}
        >
          <RadioMark isSelected={option.value === value} />
          <AppText variant={option.value === value ? 'strong' : 'body'} style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
