import { useField, useFormikContext } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/form/FormFields';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useDeliveryPincode } from '../../../context/DeliveryPincodeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePincodeDetails } from '../../../hooks/usePincode';
import { useStateOptions } from '../../../hooks/useStateOptions';
import { getNeededByRange, type RfqValues } from './rfqForm';

/** Required while it is mounted. */
function StateField(): ReactElement {
  const { t } = useTranslation(['rfqs', 'common']);
  const options = useStateOptions();
  const [{ value }, { error, touched }, { setValue }] = useField<string>({
    name: 'stateCode',
    validate: (stateCode) => (stateCode ? undefined : t('common:validation.choice')),
  });

  return (
    <SelectField
      label={t('create.state')}
      hint={t('create.stateHint')}
      options={options}
      value={value}
      error={touched ? error : undefined}
      onChange={setValue}
    />
  );
}

export function DeliveryFields(): ReactElement {
  const { t } = useTranslation('rfqs');
  const { getStateName } = useFormatters();
  const { values, errors, touched, setValues, setFieldTouched } = useFormikContext<RfqValues>();
  const location = usePincodeDetails(values.pincode).data;
  const defaultPincode = useDeliveryPincode().pincode;

  // The default comes from the company's profile, which can load after the form has opened.
  useEffect(() => {
    if (!defaultPincode) return;
    void setValues((current) => (current.pincode === '' ? { ...current, pincode: defaultPincode } : current));
  }, [defaultPincode, setValues]);

  return (
    <>
      <FormDateField
        name="neededBy"
        label={t('create.neededBy')}
        hint={t('create.neededByHint')}
        {...getNeededByRange()}
      />
      <TextField
        label={t('create.pincode')}
        value={values.pincode}
        error={touched.pincode ? errors.pincode : undefined}
        success={location ? `${location.district}, ${getStateName(location.stateCode)}` : undefined}
        onChangeText={(pincode) => setValues({ ...values, pincode, stateCode: '' })}
        onBlur={() => setFieldTouched('pincode')}
        inputMode="numeric"
        autoComplete="postal-code"
        returnKeyType="done"
      />
      {location === null && <StateField />}
    </>
  );
}
