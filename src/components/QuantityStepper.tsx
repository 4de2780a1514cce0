import { MAX_QUANTITY, parseWholeNumber } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../constants/theme';
import { AppText } from './AppText';
import { BareTextInput } from './form/BareTextInput';
import { IconButton } from './IconButton';

interface QuantityStepperProps {
  value: number;
  /** Receives integers from 1 to `max`: on each step, and on each keystroke that leaves such a number. */
  onChange: (qty: number) => void;
  max?: number;
  /** Called when the user steps or types past `max`. */
  onExceedMax?: () => void;
  /** Turns the minus button into a remove button at quantity 1. */
  onRemove?: () => void;
  /** Names the input for screen readers on a screen with several steppers. */
  itemName?: string;
}

export function QuantityStepper({
  value,
  onChange,
  max = MAX_QUANTITY,
  onExceedMax,
  onRemove,
  itemName,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();

  // Holds text that is not a quantity, such as the empty string between deleting one number and typing the next.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const text = invalidText ?? String(value);

  function changeQuantity(requestedQty: number): void {
    const qty = Math.max(1, Math.min(requestedQty, max));
    setInvalidText(null);
    if (qty !== value) onChange(qty);
    if (requestedQty > max) onExceedMax?.();
  }

  function changeText(typedText: string): void {
    const qty = parseWholeNumber(typedText);
    if (qty) changeQuantity(qty);
    else setInvalidText(typedText);
  }

  return (
    <View style={styles.stepper}>
      {onRemove && value <= 1 ? (
        <IconButton icon="trash-outline" color="primary" label={t('stepper.remove')} onPress={onRemove} />
      ) : (
        <IconButton
          icon="remove-outline"
          color="primary"
          label={t('stepper.decrease')}
          isDisabled={value <= 1}
          onPress={() => changeQuantity(value - 1)}
        />
      )}
      <View style={styles.field}>
        {/* An input does not grow with its text, so invisible digits of the same count set the width. */}
        <AppText aria-hidden variant="button" style={styles.sizer}>
          {'0'.repeat(text.length)}
        </AppText>
        <BareTextInput
          aria-label={itemName ? t('stepper.quantityOf', { name: itemName }) : t('stepper.quantity')}
          value={text}
          onChangeText={changeText}
          onBlur={() => setInvalidText(null)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus

          style={styles.input}
        />
      </View>
      <IconButton
        icon="add-outline"
        color="primary"
        label={t('stepper.increase')}
        isDisabled={value >= max && !onExceedMax}
        onPress={() => changeQuantity(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  field: { minWidth: sizes.touchTarget, flexShrink: 1 },
  sizer: { opacity: 0, paddingHorizontal: spacing.xs / 2 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontFamily: typography.strong.fontFamily,
    textAlign: 'center',
  },
});
