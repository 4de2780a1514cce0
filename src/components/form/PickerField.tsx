import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, getFieldBoxStyle, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows a chosen value and opens a picker when pressed. */
export function PickerField({ valueText, placeholder, icon, onPress, ...fieldProps }: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={getFieldBoxStyle({ isInvalid: Boolean(fieldProps.error) })}
      >
        <AppText color={valueText ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} color="textSecondary" size={sizes.iconMedium} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
