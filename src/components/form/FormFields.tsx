import { getIn, useField, useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { DateField, type DateFieldProps } from './DateField';
import { IsInFieldRowContext } from './Field';
import { FieldMessage } from './FieldMessage';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** The props of a control whose value and error come from the enclosing formik form. */
type BoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'> & { name: string };

/** Returns a field's value and setters, and its error once the user has left the field or submitted the form. */
function useBoundField<Value>(name: string) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);
  return { value, error: touched ? error : undefined, setValue, setTouched };
}

export function FormTextField({ name, ...fieldProps }: BoundProps<TextFieldProps>): ReactElement {
  const { value, error, setValue, setTouched } = useBoundField<string>(name);
  // An empty field is reported on submit only, so moving through the form does not fill it with errors.
  const markTouched = () => value !== '' && setTouched(true);
  return <TextField value={value} error={error} onChangeText={setValue} onBlur={markTouched} {...fieldProps} />;
}

export function FormSelectField<Value extends string | number>({
  name,
  ...fieldProps
}: BoundProps<SelectFieldProps<Value>>): ReactElement {
  const { value, error, setValue } = useBoundField<Value>(name);
  return <SelectField value={value} error={error} onChange={setValue} {...fieldProps} />;
}

export function FormDateField({ name, ...fieldProps }: BoundProps<DateFieldProps>): ReactElement {
  const { value, error, setValue } = useBoundField<string>(name);
  return <DateField value={value} error={error} onChange={setValue} {...fieldProps} />;
}

interface FormFieldRowProps {
  /** The names of the fields in `children`. */
  names: readonly string[];
  children: ReactNode;
}

/** Places fields side by side, with their errors under the whole row. */
export function FormFieldRow({ names, children }: FormFieldRowProps): ReactElement {
  const { errors, touched } = useFormikContext();
  const messages = new Set<string | undefined>(
    names.filter((name) => getIn(touched, name)).map((name) => getIn(errors, name)),
  );

  return (
    <View style={styles.container}>
      <IsInFieldRowContext value>
        <View style={styles.row}>{children}</View>
      </IsInFieldRowContext>
      {[...messages].map((message) => message && <FieldMessage key={message} error={message} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
