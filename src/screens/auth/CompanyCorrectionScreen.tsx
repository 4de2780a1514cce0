import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useResubmitCompany } from '../../hooks/useOnboarding';
import type { RouteProps } from '../../navigation/types';
import { CompanyFields } from './CompanyFields';
import { companySchema, toCompanyDetails } from './companyForm';

export function CompanyCorrectionScreen({ navigation, route }: RouteProps<'CompanyCorrection'>): ReactElement {
  const { legalName, gstin, billingAddress, rejectionReason } = route.params.company;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage('auth');
  const resubmitCompany = useResubmitCompany();

  const form = useFormik({
    initialValues: { legalName, gstin, ...billingAddress },
    validationSchema: companySchema,
    onSubmit: async (values, { setStatus }) => {
      try {
        await resubmitCompany.mutateAsync(toCompanyDetails(values));
        showToast({ message: t('verification.resubmitted') });
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('company.header')} />}
      footer={<SubmitButton label={t('verification.resubmit')} />}
      offlineMessage={t('company.offline')}
    >
      {rejectionReason ? <Notice tone="danger" title={t('verification.reason')} message={rejectionReason} /> : null}
      <CompanyFields />
    </FormScreen>
  );
}
