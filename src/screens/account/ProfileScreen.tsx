import { formatPhone, MAX_NAME_LENGTH } from '@dhuri/domain';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { PendingFormScreen } from '../../components/form/PendingFormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Header } from '../../components/Header';
import { showToast } from '../../components/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMe, type Me } from '../../hooks/useMe';
import { useUpdateName } from '../../hooks/useUpdateName';
import { createTextSchema } from '../../utils/fieldSchemas';

const validationSchema = object({ name: createTextSchema({ maxLength: MAX_NAME_LENGTH }) });

function ProfileForm({ user, header }: { user: Me['user']; header: ReactElement }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage('account');
  const updateName = useUpdateName();

  const form = useFormik({
    initialValues: { name: user.name ?? '' },
    validationSchema,
    onSubmit: async ({ name }, { setStatus }) => {
      try {
        await updateName.mutateAsync(name);
        showToast({ message: t('profile.saved') });
        if (navigation.isFocused()) navigation.goBack();
      } catch (error) {
        setStatus(getErrorMessage(error));
      }
    },
  });

  return (
    <FormScreen
      form={form}
      header={header}
      footer={<SubmitButton label={t('common:actions.save')} />}
      offlineMessage={t('profile.offline')}
    >
      <FormTextField
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Field label={t('mobileNumber')} hint={t('profile.phoneHint')}>
        <AppText variant="heading">{formatPhone(user.phone)}</AppText>
      </Field>
    </FormScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = useMe();
  const header = <Header title={t('profile.title')} />;

  if (!query.data) return <PendingFormScreen query={query} header={header} />;
  return <ProfileForm user={query.data.user} header={header} />;
}
