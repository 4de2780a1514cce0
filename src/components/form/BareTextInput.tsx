import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { useDeviceServices } from '../../context/DeviceServicesContext';

export const IsInSheetContext = createContext(false);

/** A borderless input in the app's font. Inside a sheet it moves the sheet above the keyboard. */
export function BareTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { SheetTextInput } = useDeviceServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: iOS misaligns the text of a single-line input that has one.
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
