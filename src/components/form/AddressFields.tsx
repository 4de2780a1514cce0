import { MAX_LINE_TEXT_LENGTH, MAX_NAME_LENGTH } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePincodeDetails } from '../../hooks/usePincode';
import { createTextSchema, pincodeSchema } from '../../utils/fieldSchemas';
import { FormFieldRow, FormTextField } from './FormFields';

export interface AddressValues {
  line1: string;
  pincode: string;
  city: string;
}

export const addressFieldSchemas = {
  line1: createTextSchema({ maxLength: MAX_LINE_TEXT_LENGTH }),
  pincode: pincodeSchema,
  // The row of pin code and city shows one list of errors, so this one names its field.
  city: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredKey: 'validation.city' }),
};

/** The fields of `AddressValues` in the enclosing form. The pin code fills the city, unless the user typed one. */
export function AddressFields({ line1Label }: { line1Label: string }): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<AddressValues>();
  const district = usePincodeDetails(values.pincode).data?.district;
  const filledCityRef = useRef('');

  const fillCity = useEffectEvent((city: string) => {
    if (values.city !== '' && values.city !== filledCityRef.current) return;
    filledCityRef.current = city;
    void setFieldValue('city', city);
  });

  useEffect(() => {
    if (district) fillCity(district);
  }, [district]);

  return (
    <>
      <FormTextField
        name="line1"
        label={line1Label}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <FormFieldRow names={['pincode', 'city']}>
        <FormTextField
          name="pincode"
          label={t('fields.pincode')}
          inputMode="numeric"
          autoComplete="postal-code"
          returnKeyType="next"
        />
        <FormTextField
          name="city"
          label={t('fields.city')}
          textContentType="addressCity"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </FormFieldRow>
    </>
  );
}
