import { parseGstin } from '@dhuri/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/form/AddressFields';
import { FormTextField } from '../../components/form/FormFields';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePincodeDetails } from '../../hooks/usePincode';
import type { CompanyValues } from './companyForm';

export function CompanyFields(): ReactElement {
  const { t } = useTranslation('auth');
  const { getStateName } = useFormatters();
  const { values } = useFormikContext<CompanyValues>();
  const gstin = parseGstin(values.gstin);
  const pincodeStateCode = usePincodeDetails(values.pincode).data?.stateCode;

  return (
    <>
      <FormTextField
        name="legalName"
        label={t('company.legalName')}
        placeholder={t('company.legalNamePlaceholder')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <FormTextField
        name="gstin"
        label={t('company.gstin')}
        hint={t('company.gstinHint')}
        success={
          gstin.ok
            ? t('company.registeredIn', { state: getStateName(gstin.stateCode), stateCode: gstin.stateCode })
            : undefined
        }
        suffix={gstin.ok && <Icon name="checkmark-circle" color="success" />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
      />
      <AddressFields line1Label={t('company.address')} />
      {gstin.ok && pincodeStateCode && pincodeStateCode !== gstin.stateCode && (
        <Notice
          tone="pending"
          message={t('company.otherState', {
            pincodeState: getStateName(pincodeStateCode),
            gstinState: getStateName(gstin.stateCode),
          })}
        />
      )}
    </>
  );
}
