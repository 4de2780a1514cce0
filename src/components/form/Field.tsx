import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const LABEL_GAP = 6;

/** The views of the fields that show an error. The form screen scrolls to the topmost one. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** True inside a row of fields, which shows their errors at its full width. */
export const IsInFieldRowContext = createContext(false);

export interface FieldProps extends FieldMessageProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A label, a control and its message. */
export function Field({ label, style, children, ...messageProps }: FieldProps & { children: ReactNode }): ReactElement {
  const invalidFields = use(InvalidFieldsContext);
  const isInRow = use(IsInFieldRowContext);
  const viewRef = useRef<View>(null);
  const isInvalid = Boolean(messageProps.error);

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [isInvalid, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, isInRow && styles.inRow, style]}>
      <AppText variant="smallMedium">{label}</AppText>
      {children}
      {!isInRow && <FieldMessage {...messageProps} />}
    </View>
  );
}

/** Returns the style of a control's box. A thicker border takes its width from the padding, so the text stays still. */
export function getFieldBoxStyle(state: { isInvalid: boolean; isFocused?: boolean }): StyleProp<ViewStyle> {
  return [styles.box, state.isFocused && styles.emphasized, state.isInvalid && [styles.emphasized, styles.invalid]];
}

const styles = StyleSheet.create({
  field: { gap: LABEL_GAP },
  inRow: { flex: 1 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.borderSelected - sizes.border,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  emphasized: {
    paddingHorizontal: spacing.md + sizes.border - sizes.borderSelected,
    paddingVertical: 0,
    borderWidth: sizes.borderSelected,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
});
