import { MAX_NAME_LENGTH } from '@dhuri/domain';
import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Header } from '../../components/Header';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCreateCompany } from '../../hooks/useOnboarding';
import { usePersistedDraft } from '../../hooks/usePersistedDraft';
import type { RouteProps } from '../../navigation/types';
import { createTextSchema } from '../../utils/fieldSchemas';
import { CompanyFields } from './CompanyFields';
import { companySchema, toCompanyDetails, type CompanyValues } from './companyForm';
import { STEP_COUNT, StepIntro } from './StepIntro';

interface SetupValues extends CompanyValues {
  userName: string;
}

const EMPTY_VALUES: SetupValues = { userName: '', legalName: '', gstin: '', line1: '', pincode: '', city: '' };

const validationSchema = companySchema.shape({ userName: createTextSchema({ maxLength: MAX_NAME_LENGTH }) });

export function CompanySetupScreen({ route }: RouteProps<'CompanySetup'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage('auth');
  const createCompany = useCreateCompany();
  const { initialDraft, saveDraft, clearDraft } = usePersistedDraft<SetupValues>('companySetup');

  const form = useFormik({
    initialValues: initialDraft ?? EMPTY_VALUES,
    validationSchema,
    onSubmit: async (values, { setStatus }) => {
      try {
        await createCompany.mutateAsync({ kind: role, userName: values.userName, ...toCompanyDetails(values) });
        clearDraft();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });

  useEffect(() => saveDraft(form.values), [saveDraft, form.values]);

  return (
    <FormScreen
      form={form}
      isDraftSaved
      header={<Header title={t('company.header')} subtitle={t('step', { step: 2, stepCount: STEP_COUNT })} />}
      footer={<SubmitButton label={t(`company.${role}.submit`)} />}
      offlineMessage={t('company.offline')}
    >
      <StepIntro step={2} title={t(`company.${role}.title`)} subtitle={t(`company.${role}.subtitle`)} />
      <FormTextField
        name="userName"
        label={t('company.userName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <CompanyFields />
    </FormScreen>
  );
}
