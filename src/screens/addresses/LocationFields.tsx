import { parsePincode } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/form/AddressFields';
import { FormSelectField } from '../../components/form/FormFields';
import { DetectPincodeButton } from '../../components/pincode/DetectPincodeButton';
import { PincodeMap } from '../../components/pincode/PincodeMap';
import { useFormatters } from '../../hooks/useFormatters';
import { useDetectPincode, usePincodeDetails } from '../../hooks/usePincode';
import { useStateOptions } from '../../hooks/useStateOptions';
import type { DeliveryAddressValues } from './addressForm';

/** The street, pin code, city and state of the enclosing form. The map is last, so that its arrival moves no field. */
export function LocationFields(): ReactElement {
  const { t } = useTranslation('addresses');
  const { getStateName } = useFormatters();
  const { values, setFieldValue } = useFormikContext<DeliveryAddressValues>();
  const stateOptions = useStateOptions();
  const detection = useDetectPincode();
  const location = usePincodeDetails(values.pincode).data;
  const pincode = parsePincode(values.pincode);
  const listedStateCode = location?.stateCode;

  // The state decides the tax, so each new pin code resets it. A saved address keeps the state that the user chose.
  const statePincodeRef = useRef(pincode);
  useEffect(() => {
    if (pincode === null || pincode === statePincodeRef.current) return;
    void setFieldValue('stateCode', listedStateCode ?? '');
    statePincodeRef.current = listedStateCode ? pincode : null;
  }, [pincode, listedStateCode, setFieldValue]);

  function getStateHint(): string {
    if (location === null) return t('form.unlistedPincode');
    if (!listedStateCode || listedStateCode === values.stateCode) return t('form.stateHint');
    return t('form.stateMismatch', { pincode, state: getStateName(listedStateCode) });
  }

  return (
    <>
      <DetectPincodeButton detection={detection} onDetect={(detected) => setFieldValue('pincode', detected)} />
      <AddressFields line1Label={t('form.line1')} />
      <FormSelectField name="stateCode" label={t('form.state')} hint={getStateHint()} options={stateOptions} />
      <PincodeMap location={location} />
    </>
  );
}
