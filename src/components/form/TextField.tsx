import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { BareTextInput } from './BareTextInput';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Text or an element before the input, such as ₹. */
  prefix?: ReactNode;
  /** Text or an element after the input, such as a unit. */
  suffix?: ReactNode;
  /** A fixed height for a multiline input, whose text then scrolls. */
  multilineHeight?: number;
}

function Affix({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? <AppText color="textSecondary">{children}</AppText> : children;
}

/** A labelled input. With `returnKeyType="next"`, the return key focuses the next input. */
export function TextField({
  label,
  error,
  success,
  hint,
  style,
  prefix,
  suffix,
  multilineHeight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: TextInputProps =
    inputProps.returnKeyType === 'next'
      ? { submitBehavior: 'submit', onSubmitEditing: () => KeyboardController.setFocusTo('next') }
      : {};

  return (
    <Field label={label} error={error} success={success} hint={hint} style={style}>
      <View style={getFieldBoxStyle({ isFocused, isInvalid: Boolean(error) })}>
        <Affix>{prefix}</Affix>
        <BareTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && [styles.multiline, { height: multilineHeight }]]}
          {...nextKeyProps}
          {...inputProps}
        />
        <Affix>{suffix}</Affix>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
